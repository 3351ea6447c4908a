export interface PrivacyCover {
  /** While enabled, the app switcher shows a cover instead of the diary. */
  setEnabled(isEnabled: boolean): void;
}
