import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Row, SwitchRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import type { DayRecords } from './shareCardContent';

export function ShareOptions({ records }: { records: DayRecords }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const settings = useAppStore(state => state.settings);
  const updateSettings = useUpdateSettings();
  const hasMood = records.moodEntries.length > 0;
  const hasSymptoms =
    records.symptomEntries.length > 0 || records.isSymptomFree;
  return (
    <RowGroup>
      <Row label={t('share.phase')} value={t('share.alwaysOn')}>
        <Lock size={16} color={colors.textMuted} />
      </Row>
      <SwitchRow
        label={t('share.mood')}
        description={hasMood ? undefined : t('share.nothingLogged')}
        isOn={settings.shareIncludeMood}
        onChange={shareIncludeMood => updateSettings({ shareIncludeMood })}
      />
      <SwitchRow
        label={t('share.symptoms')}
        description={hasSymptoms ? undefined : t('share.nothingLogged')}
        isOn={settings.shareIncludeSymptoms}
        onChange={shareIncludeSymptoms =>
          updateSettings({ shareIncludeSymptoms })
        }
      />
    </RowGroup>
  );
}
