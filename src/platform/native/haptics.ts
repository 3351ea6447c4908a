import { Presets } from 'react-native-pulsar';
import type { Haptics } from '../haptics';

export function createHaptics(): Haptics {
  return {
    playCue() {
      try {
        Presets.System.impactLight();
      } catch {
        // The cue accompanies an action, which must not fail with it.
      }
    },
  };
}
