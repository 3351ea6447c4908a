export interface Haptics {
  /** Plays one light cue. */
  playCue(): void;
}
