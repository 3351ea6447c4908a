import { useTranslation } from 'react-i18next';
import { canStayOpen, suggestEndDate } from '../domain/cycle';
import type { LocalDate } from '../domain/date';
import { useAppStore } from '../hooks/useAppStore';
import type { PeriodDraft } from '../store/slices/periodSlice';
import { DateField } from './DateTimeField';
import type { FieldProps } from './Field';
import { InlineError } from './InlineError';
import { SwitchRow } from './Row';

interface PeriodEndFieldProps extends FieldProps {
  draft: PeriodDraft;
  onChange(endDate: LocalDate | null): void;
}

/** An end date, and a "Still going" switch where the period may be open. */
export function PeriodEndField({
  label,
  error,
  draft: { id, startDate, endDate },
  onChange,
}: PeriodEndFieldProps) {
  const { t } = useTranslation();
  const periods = useAppStore(state => state.periods);
  const currentDate = useAppStore(state => state.currentDate);
  const otherPeriods = periods.filter(period => period.id !== id);
  const isStoredOpen = periods.some(
    period => period.id === id && period.endDate === null,
  );
  const hasSwitch =
    endDate === null ||
    isStoredOpen ||
    canStayOpen(startDate, otherPeriods, currentDate);

  function changeIsOpen(isOpen: boolean): void {
    onChange(
      isOpen ? null : suggestEndDate(startDate, otherPeriods, currentDate),
    );
  }

  return (
    <>
      {hasSwitch && (
        <SwitchRow
          label={t('periods.editor.ongoing')}
          isOn={endDate === null}
          onChange={changeIsOpen}
        />
      )}
      {endDate === null ? (
        <InlineError message={error} />
      ) : (
        <DateField
          label={label}
          value={endDate}
          maximumDate={currentDate}
          error={error}
          onChange={onChange}
        />
      )}
    </>
  );
}
