export function PeriodsScreen() {
  return null;
}
