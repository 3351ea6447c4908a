import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { useAppStore } from '../../hooks/useAppStore';
import { spacing } from '../../theme';
import { CoverScreen } from './CoverScreen';

/** Without this, Android's back button would pop the hidden navigator. */
function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onPress();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [onPress]);
}

export function LockScreen() {
  const { t } = useTranslation();
  const unlockApp = useAppStore(state => state.unlockApp);
  const hasUnlockFailed = useAppStore(state => state.hasUnlockFailed);
  useAndroidBackButton(BackHandler.exitApp);

  return (
    <CoverScreen
      footer={
        <>
          <InlineError message={hasUnlockFailed ? t('lock.failed') : null} />
          <Button
            icon={LockOpen}
            label={t('lock.unlock')}
            onPress={unlockApp}
          />
        </>
      }
    >
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {t('lock.lockedTitle')}
        </AppText>
        <AppText color="textMuted" align="center">
          {t('lock.lockedMessage')}
        </AppText>
      </View>
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
