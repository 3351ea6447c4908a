import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView, {
  type PageScrollStateChangedNativeEvent,
  type PagerViewOnPageSelectedEvent,
} from 'react-native-pager-view';
import type { PagerProps } from '../pager';

/** Keep the number of pages constant while it is mounted: iOS rebuilds the pager when it changes. */
export function Pager({ children, pageIndex, onPageChange }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const nativePageIndex = useRef(pageIndex);
  const pendingPageIndex = useRef<number | null>(null);

  useEffect(() => {
    if (pageIndex !== nativePageIndex.current) {
      nativePageIndex.current = pageIndex;
      pendingPageIndex.current = pageIndex;
      // An animation would scroll through pages that have no content.
      pagerRef.current?.setPageWithoutAnimation(pageIndex);
    }
  }, [pageIndex]);

  // The library also reports pages that are set by command. Until the latest
  // command is confirmed, a report is stale and must not undo `pageIndex`.
  function handlePageSelected({ nativeEvent }: PagerViewOnPageSelectedEvent) {
    const { position } = nativeEvent;
    if (position === pendingPageIndex.current) {
      pendingPageIndex.current = null;
    }
    const isSwipe =
      pendingPageIndex.current === null && position !== nativePageIndex.current;
    if (isSwipe) {
      nativePageIndex.current = position;
      onPageChange(position);
    }
  }

  // Two commands that cancel out within a frame are never confirmed.
  function handleScrollStateChange({
    nativeEvent,
  }: PageScrollStateChangedNativeEvent) {
    if (nativeEvent.pageScrollState === 'dragging') {
      pendingPageIndex.current = null;
    }
  }

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialPageIndex}
      onPageSelected={handlePageSelected}
      onPageScrollStateChanged={handleScrollStateChange}
    >
      {children.map(page => (
        <View key={page.key}>{page}</View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
