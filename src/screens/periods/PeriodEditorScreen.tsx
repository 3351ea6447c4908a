export function PeriodEditorScreen() {
  return null;
}
