import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

interface ChartFrameProps {
  /** What a screen reader says in place of the chart. */
  summary: string;
  height: number;
}

/** gifted-charts has no accessibility props, and its scroll view would take the screen's touches. */
export function ChartFrame({
  summary,
  height,
  children,
}: PropsWithChildren<ChartFrameProps>) {
  return (
    <View accessible role="img" aria-label={summary}>
      <View aria-hidden style={{ height, pointerEvents: 'none' }}>
        {children}
      </View>
    </View>
  );
}
