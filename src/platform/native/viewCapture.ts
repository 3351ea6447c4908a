import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../viewCapture';
import { toFilePath } from './fileUri';

export function createViewCapture(): ViewCapture {
  return {
    // No size is passed, because Android would scale the rendered bitmap and blur it.
    capturePng: async view =>
      toFilePath(await captureRef(view, { format: 'png', result: 'tmpfile' })),
  };
}
