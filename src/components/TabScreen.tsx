import { useScrollToTop } from '@react-navigation/native';
import {
  useEffect,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native';
import { useAccessibilityState } from '../hooks/useAccessibilityState';
import { useAppStore } from '../hooks/useAppStore';
import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText } from './AppText';
import { ScreenFrame, type ScreenBodyProps } from './ScreenFrame';

/** Below this width, times the font scale, a long date does not fit beside the actions. */
const MIN_SIDE_BY_SIDE_WIDTH = 380;

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  /** A small line above the title. */
  eyebrow?: string;
  headerActions?: ReactNode;
}

/** Tabs stay mounted for days, so they scroll to the top on a new date and when the selected tab is pressed. */
function useTabScrollRef() {
  const scrollRef = useRef<ScrollView>(null);
  const currentDate = useAppStore(state => state.currentDate);
  const { isReduceMotionEnabled } = useAccessibilityState();
  // Given the scroll view itself, the library would always animate.
  useScrollToTop(
    useMemo(() => {
      const scrollToTop = () =>
        scrollRef.current?.scrollTo({ y: 0, animated: !isReduceMotionEnabled });
      return { current: { scrollToTop } };
    }, [isReduceMotionEnabled]),
  );
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [currentDate]);
  return scrollRef;
}

/** A tab's screen: a large title on the left and its actions on the right. */
export function TabScreen({
  title,
  eyebrow,
  headerActions,
  ...frameProps
}: PropsWithChildren<TabScreenProps>) {
  const scrollRef = useTabScrollRef();
  const { width } = useWindowDimensions();
  const { fontScale } = useTheme();
  const isNarrow = width < MIN_SIDE_BY_SIDE_WIDTH * fontScale;
  const eyebrowText = eyebrow !== undefined && (
    <AppText variant="footnote" color="textMuted">
      {eyebrow}
    </AppText>
  );
  const header = (
    <>
      {isNarrow && eyebrowText}
      <View style={styles.header}>
        <View style={styles.titles}>
          {!isNarrow && eyebrowText}
          <AppText role="heading" variant="display">
            {title}
          </AppText>
        </View>
        <View style={styles.actions}>{headerActions}</View>
      </View>
    </>
  );
  return <ScreenFrame header={header} scrollRef={scrollRef} {...frameProps} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titles: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
});
