import { useNavigation } from '@react-navigation/native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { LinkRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { addDays } from '../../domain/date';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';

export function YesterdayRow() {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const date = useAppStore(state => addDays(state.currentDate, -1));
  return (
    <RowGroup>
      <LinkRow
        icon={MoonStar}
        label={t('today.logYesterday')}
        description={formatDate(date, 'weekdayDayMonth')}
        onPress={() => navigation.navigate('DayDetail', { date })}
      />
    </RowGroup>
  );
}
