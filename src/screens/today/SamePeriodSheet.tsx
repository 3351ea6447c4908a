import { QuestionSheet } from '../../components/QuestionSheet';
import type { PeriodRecord } from '../../domain/model';
import { useLocalization } from '../../hooks/useLocalization';
import type { SheetState } from '../../hooks/useSheet';

interface SamePeriodSheetProps {
  sheet: SheetState<PeriodRecord>;
  onReopen(period: PeriodRecord): void;
  onStartSeparate(): void;
}

/** A new record for bleeding that resumes would restart the cycle and move the prediction. */
export function SamePeriodSheet({
  sheet,
  onReopen,
  onStartSeparate,
}: SamePeriodSheetProps) {
  const { t, formatDate } = useLocalization();
  const period = sheet.subject;
  return (
    period && (
      <QuestionSheet
        sheet={sheet}
        title={t('periods.sameSheet.title')}
        message={t('periods.moveSheet.message', {
          date: formatDate(period.startDate, 'dayMonth'),
        })}
        answers={[
          {
            label: t('periods.sameSheet.continue'),
            onPress: () => onReopen(period),
          },
          { label: t('periods.moveSheet.separate'), onPress: onStartSeparate },
        ]}
      />
    )
  );
}
