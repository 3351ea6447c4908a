import { useNavigation } from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import { LinkRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { CycleStatus } from '../../domain/cycle';
import { useCycleStatus } from '../../hooks/useCycleStatus';
import { useLocalization } from '../../hooks/useLocalization';
import { getCountdownText } from '../../i18n/cycleText';
import type { Localization } from '../../i18n/localization';

function describePrediction(
  status: CycleStatus,
  localization: Localization,
): string {
  const { t, formatDate } = localization;
  const [nextStart] = status.predictedStarts;
  // A start that is due or late is not labelled as the next period.
  if (nextStart && (status.daysUntilPeriod ?? 0) > 0) {
    return t('calendar.periods.next', {
      cycleLength: status.avgCycleLength,
      date: formatDate(nextStart, 'dayMonth'),
    });
  }
  return status.periodCount === 0 && status.noPredictionReason !== 'paused'
    ? t('calendar.periods.none')
    : getCountdownText(status, localization).sentence;
}

export function PeriodsRow() {
  const navigation = useNavigation();
  const localization = useLocalization();
  const status = useCycleStatus();
  return (
    <RowGroup>
      <LinkRow
        icon={Droplets}
        label={localization.t('calendar.periods.title')}
        description={describePrediction(status, localization)}
        onPress={() => navigation.navigate('Periods')}
      />
    </RowGroup>
  );
}
