export function MoodEditorScreen() {
  return null;
}
