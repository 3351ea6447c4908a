import { View } from 'react-native';
import type { PagerProps } from '../../src/platform/pager';

/** Mounts every page, as the native pager does, and exposes only the current one. */
export function FakePager({ children, pageIndex }: PagerProps) {
  return children.map((page, index) => (
    <View key={page.key} aria-hidden={index !== pageIndex}>
      {page}
    </View>
  ));
}
