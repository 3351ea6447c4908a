import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface ChartFrameProps {
  /** What a screen reader says in place of the chart. */
  summary: string;
  height: number;
  renderChart(width: number): ReactNode;
}

/** Measures the available width, which gifted-charts needs as a number, and reserves the height until then. */
export function ChartFrame({ summary, height, renderChart }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden style={{ height, pointerEvents: 'none' }}>
        {width > 0 && renderChart(width)}
      </View>
    </View>
  );
}
