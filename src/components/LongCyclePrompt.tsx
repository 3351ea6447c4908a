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
import { CyclePrompt } from './CyclePrompt';
import { QuestionSheet } from './QuestionSheet';

function LongCycleSheet({
  sheet,
}: {
  sheet: SheetState<LongInterval<PeriodRecord>>;
}) {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const { reviewCycle } = usePeriodWrites();
  if (!sheet.subject) {
    return null;
  }

  const { period, length, suggestedStartDate: startDate } = sheet.subject;
  return (
    <QuestionSheet
      sheet={sheet}
      title={t('periods.longCycle.title')}
      message={t('periods.longCycle.message', {
        date: formatDate(period.startDate, 'dayMonth'),
        count: length,
      })}
      answers={[
        {
          label: t('periods.longCycle.add'),
          onPress: () => navigation.navigate('PeriodEditor', { startDate }),
        },
        {
          label: t('periods.longCycle.exclude'),
          onPress: () => reviewCycle(period.id, 'excluded'),
        },
        {
          label: t('periods.longCycle.keep'),
          onPress: () => reviewCycle(period.id, 'kept'),
        },
      ]}
      cancelLabel={t('common.actions.notNow')}
    />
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
      <LongCycleSheet sheet={sheet} />
    </>
  );
}
