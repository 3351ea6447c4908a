import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { LanguageTheme } from '../../components/LanguageTheme';
import { ChoiceRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { LANGUAGES } from '../../domain/model';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppStore } from '../../hooks/useAppStore';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { LANGUAGE_NAMES, selectLanguage } from '../../i18n/languages';
import { readDevicePreferences } from '../../platform/deviceLocale';

export function LanguageScreen() {
  const { t } = useTranslation();
  const { deviceLocale } = useAdapters();
  const override = useAppStore(state => state.settings.language);
  const updateSettings = useUpdateSettings();
  const deviceLanguage = selectLanguage(
    readDevicePreferences(deviceLocale).languageTags,
  );
  return (
    <Screen title={t('settings.language.title')}>
      <RowGroup>
        <ChoiceRow
          label={t('settings.language.device')}
          value={LANGUAGE_NAMES[deviceLanguage]}
          isSelected={override === null}
          onPress={() => updateSettings({ language: null })}
        />
      </RowGroup>
      <RowGroup>
        {LANGUAGES.map(language => (
          <LanguageTheme key={language} language={language}>
            <ChoiceRow
              label={LANGUAGE_NAMES[language]}
              accessibilityLanguage={language}
              isSelected={override === language}
              onPress={() => updateSettings({ language })}
            />
          </LanguageTheme>
        ))}
      </RowGroup>
      <AppText variant="footnote" color="textMuted" align="center">
        {t('settings.language.machineTranslated')}
      </AppText>
    </Screen>
  );
}
