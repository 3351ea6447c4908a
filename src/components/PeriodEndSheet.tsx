import { useState } from 'react';
import {
  canStayOpen,
  getAveragePeriodLength,
  suggestEndDate,
} from '../domain/cycle';
import type { LocalDate } from '../domain/date';
import { useAppStore } from '../hooks/useAppStore';
import { useLocalization } from '../hooks/useLocalization';
import type { PeriodEndRequest } from '../hooks/usePeriodActions';
import { usePeriodWrites } from '../hooks/usePeriodWrites';
import type { SheetState } from '../hooks/useSheet';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { DateField } from './DateTimeField';
import { InlineError } from './InlineError';

interface EndChoicesProps {
  request: PeriodEndRequest;
  isActive: boolean;
  onSaved(): void;
}

function EndChoices({ request, isActive, onSaved }: EndChoicesProps) {
  const { openPeriod, nextPeriod } = request;
  const { t, formatDate } = useLocalization();
  const periods = useAppStore(state => state.periods);
  const currentDate = useAppStore(state => state.currentDate);
  const { savePeriods } = usePeriodWrites();
  const nextPeriods = nextPeriod ? [nextPeriod] : [];
  const knownPeriods = [...periods, ...nextPeriods];
  const [suggestedDate] = useState(() =>
    suggestEndDate(openPeriod.startDate, knownPeriods, currentDate),
  );
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  function saveEnd(endDate: LocalDate): void {
    if (!isActive) {
      return;
    }
    const error = savePeriods([{ ...openPeriod, endDate }, ...nextPeriods], {
      message: nextPeriod
        ? t('periods.toasts.saved', { count: 2 })
        : t('periods.toasts.ended'),
      canChangeDay: true,
    });
    setErrorMessage(error?.message);
    if (!error) {
      onSaved();
    }
  }

  if (pickedDate !== null) {
    return (
      <>
        <DateField
          label={t('periods.editor.end')}
          value={pickedDate}
          minimumDate={openPeriod.startDate}
          maximumDate={currentDate}
          error={errorMessage}
          onChange={setPickedDate}
        />
        <Button
          label={t('common.actions.save')}
          onPress={() => saveEnd(pickedDate)}
        />
      </>
    );
  }
  return (
    <>
      <InlineError message={errorMessage} />
      <Button
        label={t('periods.endSheet.endedOn', {
          date: formatDate(suggestedDate, 'dayMonth'),
        })}
        onPress={() => saveEnd(suggestedDate)}
      />
      {canStayOpen(openPeriod.startDate, knownPeriods, currentDate) && (
        <Button
          variant="secondary"
          label={t('periods.endSheet.endedToday')}
          onPress={() => saveEnd(currentDate)}
        />
      )}
      <Button
        variant="secondary"
        label={t('periods.endSheet.pickDay')}
        onPress={() => setPickedDate(suggestedDate)}
      />
    </>
  );
}

interface PeriodEndSheetProps {
  sheet: SheetState<PeriodEndRequest>;
  onSaved?(): void;
}

/** Asks on which day an open period ended. */
export function PeriodEndSheet({ sheet, onSaved }: PeriodEndSheetProps) {
  const { subject: request, isVisible, closeSheet } = sheet;
  const { t, formatDate } = useLocalization();
  const periods = useAppStore(state => state.periods);
  if (!request) {
    return null;
  }

  const date = formatDate(request.openPeriod.startDate, 'dayMonth');
  const message =
    periods.length > 1
      ? t('periods.endSheet.message', {
          date,
          count: getAveragePeriodLength(periods),
        })
      : t('periods.endSheet.messageWithoutHistory', { date });

  function finishSave(): void {
    closeSheet();
    onSaved?.();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('periods.endSheet.title')}
      message={message}
      onClose={closeSheet}
    >
      <EndChoices request={request} isActive={isVisible} onSaved={finishSave} />
      <Button
        variant="plain"
        label={t('common.actions.notNow')}
        onPress={closeSheet}
      />
    </BottomSheet>
  );
}
