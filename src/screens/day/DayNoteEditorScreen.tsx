export function DayNoteEditorScreen() {
  return null;
}
