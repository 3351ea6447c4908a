import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { findLongInterval, isTrackingPaused } from '../domain/cycle';
import { useAppStore } from '../hooks/useAppStore';
import { useCycleOptions } from '../hooks/useCycleOptions';
import { useLocalization } from '../hooks/useLocalization';
import { usePeriodWrites } from '../hooks/usePeriodWrites';
import { Button } from './Button';
import { CyclePrompt } from './CyclePrompt';

/** Asks whether a period went unlogged in an unusually long cycle. Renders nothing without one. */
export function LongCyclePrompt() {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const periods = useAppStore(state => state.periods);
  const currentDate = useAppStore(state => state.currentDate);
  const options = useCycleOptions();
  const { reviewCycle } = usePeriodWrites();
  const interval = useMemo(
    () => findLongInterval(periods, options),
    [options, periods],
  );
  if (!interval || isTrackingPaused(currentDate, options)) {
    return null;
  }

  const { period, length, suggestedStartDate } = interval;
  return (
    <CyclePrompt
      message={t('periods.longCycle.message', {
        date: formatDate(period.startDate, 'dayMonth'),
        count: length,
      })}
    >
      <Button
        shape="pill"
        variant="outline"
        label={t('periods.longCycle.add')}
        onPress={() =>
          navigation.navigate('PeriodEditor', { startDate: suggestedStartDate })
        }
      />
      <Button
        shape="pill"
        variant="outline"
        label={t('periods.longCycle.exclude')}
        onPress={() => reviewCycle(period.id, 'excluded')}
      />
      <Button
        shape="pill"
        variant="outline"
        label={t('periods.longCycle.keep')}
        onPress={() => reviewCycle(period.id, 'kept')}
      />
    </CyclePrompt>
  );
}
