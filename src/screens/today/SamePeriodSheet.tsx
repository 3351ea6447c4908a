import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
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
  const { subject: period, answerSheet, closeSheet } = sheet;
  return (
    period && (
      <BottomSheet
        isVisible={sheet.isVisible}
        title={t('periods.sameSheet.title')}
        message={t('periods.moveSheet.message', {
          date: formatDate(period.startDate, 'dayMonth'),
        })}
        onClose={closeSheet}
      >
        <Button
          label={t('periods.sameSheet.continue')}
          onPress={() => answerSheet(() => onReopen(period))}
        />
        <Button
          variant="secondary"
          label={t('periods.moveSheet.separate')}
          onPress={() => answerSheet(onStartSeparate)}
        />
        <Button
          variant="plain"
          label={t('common.actions.cancel')}
          onPress={closeSheet}
        />
      </BottomSheet>
    )
  );
}
