import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../domain/date';
import { SYMPTOMS } from '../domain/model';
import { useDaySymptoms } from '../hooks/useDaySymptoms';
import { AppText } from './AppText';
import { Card } from './Card';
import { ChoiceRow } from './Row';
import { SymptomChip } from './SymptomChip';
import { TileGrid } from './TileGrid';

/** Without `date`, it follows the current day. */
export function SymptomsCard({ date }: { date?: LocalDate }) {
  const { t } = useTranslation();
  const {
    entries,
    isSymptomFree,
    isToday,
    stepSymptom,
    clearSymptom,
    setSymptomFree,
  } = useDaySymptoms(date);
  return (
    <Card
      title={t('entries.symptoms.title')}
      accessory={
        <AppText variant="footnote" color="textMuted" style={{ flexShrink: 1 }}>
          {t('entries.symptoms.hint')}
        </AppText>
      }
    >
      <TileGrid minTileWidth={94} maxColumnCount={4}>
        {SYMPTOMS.map(symptom => (
          <SymptomChip
            key={symptom}
            symptom={symptom}
            severity={
              entries.find(entry => entry.symptom === symptom)?.severity ?? null
            }
            onStep={stepSymptom}
            onClear={clearSymptom}
          />
        ))}
      </TileGrid>
      {entries.length === 0 && (
        <ChoiceRow
          role="checkbox"
          label={
            isToday
              ? t('entries.symptoms.noneToday')
              : t('entries.symptoms.noneThatDay')
          }
          description={t('entries.symptoms.noneDescription')}
          isSelected={isSymptomFree}
          onPress={() => setSymptomFree(!isSymptomFree)}
        />
      )}
    </Card>
  );
}
