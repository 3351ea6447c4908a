import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { ChoiceRow, LinkRow } from '../../components/Row';
import { DividedList } from '../../components/RowGroup';
import type { LocalDate } from '../../domain/date';
import {
  getSpanKind,
  MAX_REPORT_SPAN_COUNT,
  type ReportSpan,
} from '../../domain/report';
import { useLocalization } from '../../hooks/useLocalization';
import {
  describeSpan,
  describeSpanCount,
  getSpanTitle,
} from '../../services/report/reportText';

const PAGE_ROW_COUNT = 8;

interface SpanRowProps {
  availableSpans: readonly ReportSpan[];
  selectedSpans: readonly ReportSpan[];
  onChange(startDates: LocalDate[]): void;
}

export function SpanRow({
  availableSpans,
  selectedSpans,
  onChange,
}: SpanRowProps) {
  const localization = useLocalization();
  const { t } = localization;
  const [isChoosing, setIsChoosing] = useState(false);
  const [draftDates, setDraftDates] = useState<LocalDate[]>([]);
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const kind = getSpanKind(availableSpans);
  const isDraftValid =
    draftDates.length > 0 && draftDates.length <= MAX_REPORT_SPAN_COUNT;

  function openSheet(): void {
    setDraftDates(selectedSpans.map(({ range }) => range.startDate));
    setIsChoosing(true);
  }

  /** Dismissing the sheet keeps a valid choice too. */
  function closeSheet(): void {
    setIsChoosing(false);
    if (isDraftValid) {
      onChange(draftDates);
    }
  }

  function toggleDate(startDate: LocalDate): void {
    setDraftDates(dates =>
      dates.includes(startDate)
        ? dates.filter(date => date !== startDate)
        : [...dates, startDate],
    );
  }

  return (
    <>
      <LinkRow
        icon={CalendarRange}
        label={t(`report.selection.${kind}`)}
        value={describeSpanCount(localization, kind, selectedSpans.length)}
        onPress={openSheet}
      />
      <BottomSheet
        isVisible={isChoosing}
        title={t(`report.selection.${kind}`)}
        message={t(`report.selection.${kind}Message`)}
        onClose={closeSheet}
      >
        <DividedList>
          {availableSpans
            .slice(-rowCount)
            .reverse()
            .map(span => (
              <ChoiceRow
                key={span.range.startDate}
                role="checkbox"
                label={getSpanTitle(localization, span)}
                description={describeSpan(localization, span)}
                isSelected={draftDates.includes(span.range.startDate)}
                onPress={() => toggleDate(span.range.startDate)}
              />
            ))}
        </DividedList>
        {rowCount < availableSpans.length && (
          <Button
            variant="plain"
            label={t('report.selection.showEarlier')}
            onPress={() => setRowCount(count => count + PAGE_ROW_COUNT)}
          />
        )}
        <InlineError
          message={
            isDraftValid
              ? null
              : t('report.selection.invalid', {
                  maxCount: MAX_REPORT_SPAN_COUNT,
                })
          }
        />
        <Button
          label={t('common.actions.done')}
          disabled={!isDraftValid}
          onPress={closeSheet}
        />
      </BottomSheet>
    </>
  );
}
