import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MoodEntryRow } from '../../components/MoodEntryRow';
import { DividedList } from '../../components/RowGroup';
import type { LocalDate } from '../../domain/date';
import { useDayRecords } from '../../hooks/useDayRecords';

export function DayMoodsCard({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useDayRecords('moodEntries', date);
  const newestFirst = [...entries].reverse();
  return (
    <Card
      title={t('entries.day.moods')}
      style={{ gap: 0 }}
      accessory={
        <Button
          variant="soft"
          shape="pill"
          icon={Plus}
          label={t('common.actions.add')}
          aria-label={t('entries.day.addMood')}
          onPress={() => navigation.navigate('MoodEditor', { date })}
        />
      }
    >
      {entries.length === 0 && (
        <AppText color="textMuted">{t('entries.day.noMoods')}</AppText>
      )}
      <DividedList>
        {newestFirst.map(entry => (
          <MoodEntryRow
            key={entry.id}
            entry={entry}
            onPress={() =>
              navigation.navigate('MoodEditor', { entryId: entry.id })
            }
          />
        ))}
      </DividedList>
    </Card>
  );
}
