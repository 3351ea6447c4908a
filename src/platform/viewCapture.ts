import type { ComponentRef } from 'react';
import type { View } from 'react-native';

export interface ViewCapture {
  /** Renders `view` to a temporary PNG at the screen's pixel density and returns its path. */
  capturePng(view: ComponentRef<typeof View>): Promise<string>;
}
