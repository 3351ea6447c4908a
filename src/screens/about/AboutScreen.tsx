import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import Languages from 'lucide-react-native/icons/languages';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LinkRow, Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Wordmark } from '../../components/Wordmark';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { APP_VERSION } from './appVersion';

const PRIVACY_STATEMENTS = [
  { name: 'onDevice', icon: Smartphone },
  { name: 'noTracking', icon: ShieldCheck },
  { name: 'sharing', icon: Share },
  { name: 'visibility', icon: Eye },
  { name: 'backups', icon: CloudOff },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.title')}>
      <View style={styles.hero}>
        <Wordmark variant="hero" />
        <AppText align="center" style={styles.tagline}>
          {t('settings.about.tagline')}
        </AppText>
        <AppText variant="footnote" color="textMuted">
          {t('settings.about.version', { version: APP_VERSION })}
        </AppText>
      </View>
      <RowGroup title={t('settings.about.privacyTitle')}>
        {PRIVACY_STATEMENTS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            label={t(`settings.about.privacy.${name}.title`)}
            description={t(`settings.about.privacy.${name}.text`)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('settings.about.limitsTitle')}>
        <Row
          icon={Stethoscope}
          label={t('settings.about.medicalTitle')}
          description={t('settings.about.medicalText')}
        />
        <Row
          icon={Languages}
          label={t('settings.about.translationsTitle')}
          description={t('settings.language.machineTranslated')}
        />
      </RowGroup>
      <RowGroup>
        <LinkRow
          icon={Scale}
          label={t('settings.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  tagline: { maxWidth: 260 },
});
