import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import {
  findLongInterval,
  isTrackingPaused,
  type LongInterval,
} from '../domain/cycle';
import type { PeriodRecord } from '../domain/model';
import { useCycleHistory } from '../hooks/useCycleHistory';
import { useLocalization } from '../hooks/useLocalization';
import { usePeriodWrites } from '../hooks/usePeriodWrites';
import { useSheet, type SheetState } from '../hooks/useSheet';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { CyclePrompt } from './CyclePrompt';

function LongCycleSheet({
  subject,
  isVisible,
  closeSheet,
  answerSheet,
}: SheetState<LongInterval<PeriodRecord>>) {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const { reviewCycle } = usePeriodWrites();
  if (!subject) {
    return null;
  }

  const { period, length, suggestedStartDate: startDate } = subject;
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('periods.longCycle.title')}
      message={t('periods.longCycle.message', {
        date: formatDate(period.startDate, 'dayMonth'),
        count: length,
      })}
      onClose={closeSheet}
    >
      <Button
        label={t('periods.longCycle.add')}
        onPress={() =>
          answerSheet(() => navigation.navigate('PeriodEditor', { startDate }))
        }
      />
      <Button
        variant="secondary"
        label={t('periods.longCycle.exclude')}
        onPress={() => answerSheet(() => reviewCycle(period.id, 'excluded'))}
      />
      <Button
        variant="secondary"
        label={t('periods.longCycle.keep')}
        onPress={() => answerSheet(() => reviewCycle(period.id, 'kept'))}
      />
      <Button
        variant="plain"
        label={t('common.actions.notNow')}
        onPress={closeSheet}
      />
    </BottomSheet>
  );
}

/** Asks whether a period went unlogged in an unusually long cycle. Shows nothing without one. */
export function LongCyclePrompt() {
  const { t } = useLocalization();
  const { periods, options, currentDate } = useCycleHistory();
  const sheet = useSheet<LongInterval<PeriodRecord>>();
  const interval = useMemo(
    () => findLongInterval(periods, options),
    [options, periods],
  );
  return (
    <>
      {interval && !isTrackingPaused(currentDate, options) && (
        <CyclePrompt
          message={t('periods.longCycle.prompt', { count: interval.length })}
          actionLabel={t('periods.longCycle.review')}
          onPress={() => sheet.openSheet(interval)}
        />
      )}
      <LongCycleSheet {...sheet} />
    </>
  );
}
