export function CycleSettingsScreen() {
  return null;
}
