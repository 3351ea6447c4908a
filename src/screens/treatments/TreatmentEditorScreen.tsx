export function TreatmentEditorScreen() {
  return null;
}
