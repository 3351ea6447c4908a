import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccessibilityState } from '../hooks/useAccessibilityState';
import { useTheme } from '../hooks/useTheme';
import { MAX_CONTENT_WIDTH, radius, SCREEN_PADDING, spacing } from '../theme';
import { AppText } from './AppText';
import { OpaqueSurface } from './ScreenBackground';

/** A sheet has its own window, above the lock screen, so it must not render while the app is locked. */
export const IsLockedContext = createContext(false);

const ANIMATION_MILLISECONDS = 220;

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Stays visible below content that scrolls. */
  footer?: ReactNode;
  onClose(): void;
}

/**
 * Every sheet needs a button that closes it. iOS cannot present a sheet while another
 * one is closing, so a flow with several steps changes the content of one sheet.
 * A sheet covers the toast: show its errors with `InlineError`.
 */
export function BottomSheet({
  isVisible,
  title,
  message,
  footer,
  onClose,
  children,
}: PropsWithChildren<BottomSheetProps>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { isReduceMotionEnabled } = useAccessibilityState();
  const isLocked = useContext(IsLockedContext);
  // react-native-modal treats a duration of 0 as unset.
  const duration = isReduceMotionEnabled ? 1 : ANIMATION_MILLISECONDS;

  const bottomInsetStyle = { paddingBottom: insets.bottom + spacing.xl };

  if (isLocked) {
    return null;
  }
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      // The library's own backdrop is an unnamed button, which TalkBack would focus first.
      customBackdrop={
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={styles.backdrop}
        />
      }
      backdropOpacity={0.45}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      aria-label={title}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.surface,
            marginTop: insets.top + spacing.xxl,
          },
        ]}
      >
        <View style={[styles.grabber, { backgroundColor: colors.border }]} />
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            footer ? styles.aboveFooter : bottomInsetStyle,
          ]}
        >
          <OpaqueSurface>
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="textMuted" align="center" style={styles.message}>
                {message}
              </AppText>
            )}
            {children}
          </OpaqueSurface>
        </ScrollView>
        {footer && (
          <View
            style={[
              styles.content,
              styles.footer,
              { borderColor: colors.border },
              bottomInsetStyle,
            ]}
          >
            <OpaqueSurface>{footer}</OpaqueSurface>
          </View>
        )}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'black' },
  modal: { margin: 0, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  grabber: {
    width: 42,
    height: 4,
    marginVertical: 10,
    alignSelf: 'center',
    borderRadius: radius.pill,
  },
  content: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
  },
  aboveFooter: { paddingBottom: spacing.md },
  footer: { borderTopWidth: 1, paddingTop: spacing.md },
  message: { marginBottom: spacing.xs },
});
