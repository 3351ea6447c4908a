/** react-native-modal reads `InteractionManager` whenever a sheet opens. */
const INTERACTION_MANAGER_WARNING =
  "InteractionManager has been deprecated and will be removed in a future release. Please refactor long tasks into smaller ones, and  use 'requestIdleCallback' instead.";

/** Drops the one library warning that the app cannot avoid. Every other warning is printed. */
export function filterKnownWarnings(): void {
  const printWarning = console.warn;
  console.warn = (...parameters) => {
    if (parameters[0] !== INTERACTION_MANAGER_WARNING) {
      printWarning(...parameters);
    }
  };
}
