import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import Languages from 'lucide-react-native/icons/languages';
import { StyleSheet, View } from 'react-native';
import { LinkRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DARK_MODES } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { spacing } from '../../theme';
import { ThemeColorPicker } from './ThemeColorPicker';

export function AppearanceSection() {
  const { t, language } = useLocalization();
  const navigation = useNavigation();
  const settings = useAppStore(state => state.settings);
  const hasPhoto = useAppStore(state => state.backgroundPhotoUri !== null);
  const updateSettings = useUpdateSettings();
  return (
    <RowGroup title={t('settings.sections.appearance')}>
      <View style={styles.theme}>
        <ThemeColorPicker
          value={settings.themeColor}
          onChange={themeColor => updateSettings({ themeColor })}
        />
        <SegmentedControl
          label={t('settings.darkMode')}
          segments={DARK_MODES.map(value => ({
            value,
            label: t(`settings.darkModes.${value}`),
          }))}
          value={settings.darkMode}
          onChange={darkMode => updateSettings({ darkMode })}
        />
      </View>
      <LinkRow
        icon={ImageIcon}
        label={t('settings.photo.title')}
        value={hasPhoto ? t('settings.photo.set') : t('settings.photo.none')}
        onPress={() => navigation.navigate('BackgroundPhoto')}
      />
      <LinkRow
        icon={Languages}
        label={t('settings.language.title')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('Language')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  theme: { gap: spacing.sm, paddingBottom: spacing.lg },
});
