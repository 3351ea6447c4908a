import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppStore } from '../../hooks/useAppStore';
import { spacing } from '../../theme';
import { CrisisLines } from '../help/CrisisLines';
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
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const closeHelp = () => setIsHelpOpen(false);
  useAndroidBackButton(isHelpOpen ? closeHelp : BackHandler.exitApp);

  if (isHelpOpen) {
    return (
      <ScreenFrame
        header={
          <AppText role="heading" variant="display">
            {t('help.title')}
          </AppText>
        }
        footer={
          <Button
            variant="secondary"
            label={t('common.actions.back')}
            onPress={closeHelp}
          />
        }
      >
        <CrisisLines />
      </ScreenFrame>
    );
  }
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
          <Button
            variant="plain"
            icon={LifeBuoy}
            label={t('help.title')}
            onPress={() => setIsHelpOpen(true)}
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
