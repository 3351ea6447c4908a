export function SupportPlanEditorScreen() {
  return null;
}
