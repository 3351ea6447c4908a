import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../domain/date';
import { CHECK_IN_ITEMS } from '../domain/model';
import { useAppStore } from '../hooks/useAppStore';
import { useDayRecords } from '../hooks/useDayRecords';
import { LinkRow } from './Row';
import { RowGroup } from './RowGroup';

/** Renders only if the check-in is on or `date` has ratings. */
export function CheckInRow({
  date,
  label,
}: {
  date: LocalDate;
  label: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEnabled = useAppStore(state => state.settings.checkInEnabled);
  const ratedCount = useDayRecords('checkInRatings', date).length;

  if (!isEnabled && ratedCount === 0) {
    return null;
  }
  return (
    <RowGroup>
      <LinkRow
        icon={ClipboardCheck}
        label={label}
        description={
          ratedCount === 0
            ? t('checkIn.notStarted')
            : t('checkIn.progress', {
                ratedCount,
                itemCount: CHECK_IN_ITEMS.length,
              })
        }
        onPress={() => navigation.navigate('CheckIn', { date })}
      />
    </RowGroup>
  );
}
