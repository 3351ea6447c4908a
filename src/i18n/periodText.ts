import type { PeriodProblem } from '../domain/cycle';
import { addDays, countDays } from '../domain/date';
import { MAX_PERIOD_LENGTH, type PeriodDates } from '../domain/model';
import { YEAR_FIRST_LANGUAGES } from './languages';
import type { Localization } from './localization';

function getProblemDate(problem: PeriodProblem, { startDate }: PeriodDates) {
  if ('conflictingPeriod' in problem) {
    return problem.conflictingPeriod.startDate;
  }
  return problem.code === 'tooLong'
    ? addDays(startDate, MAX_PERIOD_LENGTH - 1)
    : startDate;
}

/** Says what is wrong with `period` and how to fix it. */
export function getPeriodProblemText(
  problem: PeriodProblem,
  period: PeriodDates,
  { t, formatDate }: Localization,
): string {
  if (problem.code === 'invalidDate') {
    return t('periods.problems.invalidDate');
  }
  return t(`periods.problems.${problem.code}`, {
    date: formatDate(getProblemDate(problem, period), 'dayMonth'),
  });
}

/** "26 Feb – 2 Mar 2027", or "Since 26 Feb 2027" while the period is open. */
export function getPeriodDatesText(
  { startDate, endDate }: PeriodDates,
  { t, formatDate, language }: Localization,
): string {
  if (endDate === null) {
    return t('periods.list.openSince', {
      date: formatDate(startDate, 'shortDate'),
    });
  }
  if (endDate === startDate) {
    return formatDate(startDate, 'shortDate');
  }
  // The year appears once, on the side of the range where the language writes it.
  const isYearFirst = YEAR_FIRST_LANGUAGES.includes(language);
  return t('common.dateRange', {
    start: formatDate(startDate, isYearFirst ? 'shortDate' : 'shortDayMonth'),
    end: formatDate(endDate, isYearFirst ? 'shortDayMonth' : 'shortDate'),
  });
}

/** "5-day period", or "Still open". */
export function getPeriodLengthText(
  { startDate, endDate }: PeriodDates,
  { t }: Localization,
): string {
  return endDate === null
    ? t('periods.list.open')
    : t('periods.list.periodLength', {
        count: countDays({ startDate, endDate }),
      });
}
