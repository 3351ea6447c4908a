import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import catalog from './licenseCatalog.json';
import { LicenseRow } from './LicenseRow';

const SECTIONS = ['fonts', 'libraries'] as const;

export function LicensesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.licenses.title')}>
      <AppText color="textMuted">{t('settings.licenses.introduction')}</AppText>
      {SECTIONS.map(section => (
        <RowGroup key={section} title={t(`settings.licenses.${section}`)}>
          {catalog[section].map(({ textIndex, ...entry }) => (
            <LicenseRow
              key={entry.name}
              terms={textIndex === null ? undefined : catalog.texts[textIndex]}
              {...entry}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
