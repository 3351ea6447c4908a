import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../domain/date';
import { useAdapters } from '../../hooks/useAdapters';
import { useHasBeenFocused } from '../../hooks/useHasBeenFocused';
import { GRID_HEIGHT } from './gridMetrics';
import { MonthGrid } from './MonthGrid';

interface MonthPageProps {
  month: LocalDate;
  isVisible: boolean;
  hasGrid: boolean;
}

const MonthPage = memo(({ month, isVisible, hasGrid }: MonthPageProps) => {
  return (
    hasGrid && (
      <View aria-hidden={!isVisible} style={styles.fullHeight}>
        <MonthGrid month={month} />
      </View>
    )
  );
});

interface MonthPagerProps {
  months: LocalDate[];
  pageIndex: number;
  onSelect(month: LocalDate): void;
}

/**
 * Every month has a page, so that paging never moves or recycles one, and only
 * the visible month and its neighbors have content.
 */
const MonthPages = memo(
  ({
    months,
    pageIndex,
    deferredPageIndex,
    onSelect,
  }: MonthPagerProps & { deferredPageIndex: number | null }) => {
    const { Pager } = useAdapters();
    const isNeighbor = (index: number) =>
      deferredPageIndex !== null && Math.abs(index - deferredPageIndex) <= 1;
    return (
      <View style={styles.fullHeight}>
        <Pager
          pageIndex={pageIndex}
          onPageChange={index => onSelect(months[index]!)}
        >
          {months.map((month, index) => (
            <MonthPage
              key={month}
              month={month}
              isVisible={index === pageIndex}
              hasGrid={index === pageIndex || isNeighbor(index)}
            />
          ))}
        </Pager>
      </View>
    );
  },
);

export function MonthPager(props: MonthPagerProps) {
  // The neighbors render after the frame that shows the month.
  const deferredPageIndex = useDeferredValue(
    useHasBeenFocused() ? props.pageIndex : null,
    null,
  );
  return <MonthPages {...props} deferredPageIndex={deferredPageIndex} />;
}

const styles = StyleSheet.create({ fullHeight: { height: GRID_HEIGHT } });
