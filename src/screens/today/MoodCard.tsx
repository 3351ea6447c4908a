import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MoodPicker } from '../../components/MoodPicker';
import { TextLink } from '../../components/TextLink';
import { getEntryTime, getLatestEntry } from '../../domain/entries';
import { getMoodName } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import { useDayRecords } from '../../hooks/useDayRecords';
import { useLocalization } from '../../hooks/useLocalization';
import { useQuickMood } from './useQuickMood';

function LatestMoodLink() {
  const { t, formatTime } = useLocalization();
  const navigation = useNavigation();
  const currentDate = useAppStore(state => state.currentDate);
  const entry = getLatestEntry(useDayRecords('moodEntries', currentDate));

  return (
    entry && (
      <TextLink
        label={t('today.latestMood', {
          mood: t(`common.moods.${getMoodName(entry)}`),
          time: formatTime(getEntryTime(entry)),
        })}
        onPress={() => navigation.navigate('MoodEditor', { entryId: entry.id })}
      />
    )
  );
}

export function MoodCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logMood = useQuickMood();
  return (
    <Card title={t('today.moodQuestion')} accessory={<LatestMoodLink />}>
      <MoodPicker onPress={logMood} />
      <TextLink
        label={t('today.lowLink')}
        onPress={() => navigation.navigate('CheckIn', { focus: 'lowMood' })}
      />
    </Card>
  );
}
