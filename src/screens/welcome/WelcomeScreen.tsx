import HandHeart from 'lucide-react-native/icons/hand-heart';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Wordmark } from '../../components/Wordmark';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <ScreenFrame
      footer={
        <>
          <Button
            label={t('shell.welcome.start')}
            onPress={() => updateSettings({ privacyNoteDismissed: true })}
          />
          <Button
            variant="plain"
            label={t('shell.welcome.restore')}
            onPress={() => navigation.navigate('Import')}
          />
        </>
      }
    >
      <View style={styles.content}>
        <View style={styles.hero}>
          <AppMark size={64} />
          <Wordmark />
          <AppText role="heading" variant="display" align="center">
            {t('shell.welcome.title')}
          </AppText>
          <AppText color="textMuted" align="center">
            {t('shell.welcome.message')}
          </AppText>
        </View>
        <RowGroup>
          <Row
            icon={ShieldCheck}
            label={t('shell.welcome.deviceTitle')}
            description={t('shell.welcome.deviceMessage')}
          />
          <Row
            icon={HandHeart}
            label={t('shell.welcome.sharingTitle')}
            description={t('shell.welcome.sharingMessage')}
          />
          <Row
            icon={Download}
            label={t('shell.welcome.backupTitle')}
            description={t('shell.welcome.backupMessage')}
          />
        </RowGroup>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingTop: spacing.xl,
  },
  hero: { alignItems: 'center', gap: spacing.md },
});
