import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccessibilityState } from '../hooks/useAccessibilityState';
import { useAdapters } from '../hooks/useAdapters';
import { useAppStore } from '../hooks/useAppStore';
import { useSpringValue } from '../hooks/useSpringValue';
import { useTheme } from '../hooks/useTheme';
import type { Toast } from '../store/slices/toastSlice';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  radius,
  SCREEN_PADDING,
  spacing,
} from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TOAST_TIMEOUT_MILLISECONDS = 6000;

/** Clears the tab bar with its raised button, and a form's footer. */
const BOTTOM_OFFSET = 88;

function ToastView({ toast }: { toast: Toast }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { accessibility, appLifecycle } = useAdapters();
  const { isScreenReaderEnabled } = useAccessibilityState();
  const insets = useSafeAreaInsets();
  const hideToast = useAppStore(state => state.hideToast);
  const progress = useSpringValue(1, 0);

  useEffect(() => {
    accessibility.announce(toast.message);
    if (toast.tone === 'error') {
      // The keyboard would cover the message.
      Keyboard.dismiss();
    }
    if (!isScreenReaderEnabled) {
      const timer = setTimeout(hideToast, TOAST_TIMEOUT_MILLISECONDS);
      return () => clearTimeout(timer);
    }
  }, [accessibility, hideToast, isScreenReaderEnabled, toast]);

  // Timers stop in the background, so Undo would otherwise still be offered days later.
  useEffect(
    () =>
      appLifecycle.subscribe(state => state === 'background' && hideToast()),
    [appLifecycle, hideToast],
  );

  const ToneIcon = toast.tone === 'error' ? CircleAlert : Check;
  const dismissAction = {
    label: t('common.actions.dismiss'),
    onPress: hideToast,
  };
  const actions = [
    ...(toast.actions ?? []),
    ...(isScreenReaderEnabled ? [dismissAction] : []),
  ];
  const positionStyle =
    toast.position === 'top'
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + BOTTOM_OFFSET };
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [10, 0],
  });

  return (
    <View style={[styles.host, positionStyle]}>
      <Animated.View
        style={[
          styles.toast,
          {
            backgroundColor: colors.text,
            opacity: progress,
            transform: [{ translateY }],
          },
        ]}
      >
        <Touchable role="status" style={styles.summary} onPress={hideToast}>
          <ToneIcon size={18} color={colors.background} />
          <AppText color="background" style={styles.message}>
            {toast.message}
          </AppText>
        </Touchable>
        <View style={styles.actions}>
          {actions.map(action => (
            <Touchable
              key={action.label}
              style={styles.action}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <AppText variant="label" weight="bold" color="background">
                {action.label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </Animated.View>
    </View>
  );
}

/** With a screen reader on, a toast stays until it is dismissed or replaced. */
export function ToastHost() {
  const toast = useAppStore(state => state.toast);
  return toast && <ToastView toast={toast} />;
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  message: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
  },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
