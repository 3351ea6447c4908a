import {
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, spacing } from '../theme';
import { ScreenBackground } from './ScreenBackground';

export interface ScreenBodyProps {
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls itself. Give the list `useScreenContentStyle()`. */
  isScrollable?: boolean;
}

interface ScreenFrameProps extends ScreenBodyProps {
  header?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
}

/** The content container style of a screen's scroll view or list. */
export function useScreenContentStyle() {
  const insets = useSafeAreaInsets();
  return [
    styles.column,
    styles.content,
    { paddingBottom: insets.bottom + spacing.xxxl },
  ];
}

/** Background, safe area, keyboard avoidance and the capped content column. It needs no navigator. */
export function ScreenFrame({
  header,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}: PropsWithChildren<ScreenFrameProps>) {
  const insets = useSafeAreaInsets();
  const contentStyle = useScreenContentStyle();
  const defaultScrollRef = useRef<ScrollView>(null);
  const focusedInputProps = useScrollToFocusedInput(
    scrollRef ?? defaultScrollRef,
  );
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={styles.fill}>
      <ScreenBackground />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, whose inset the footer already has.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, safeAreaStyle]}
      >
        {header && <View style={[styles.column, styles.header]}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            {...focusedInputProps}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            // A screen without controls must still scroll with a hardware keyboard.
            tabIndex={0}
            contentContainerStyle={contentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View
            style={[
              styles.column,
              styles.footer,
              { paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
  },
  header: { paddingVertical: spacing.sm },
  content: { flexGrow: 1, gap: 14, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});
