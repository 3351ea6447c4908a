export function TreatmentsScreen() {
  return null;
}
