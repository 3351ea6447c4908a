import {
  addDays,
  toInstantAtOffset,
  type LocalDate,
  type LocalTime,
  type Weekday,
} from '../domain/date';

const DATE_STYLES = {
  /** 21 Mar */
  shortDayMonth: { day: 'numeric', month: 'short' },
  /** 21 March */
  dayMonth: { day: 'numeric', month: 'long' },
  /** Sunday, 21 March */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 21 Mar 2027 */
  shortDate: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 21 March 2027 */
  longDate: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Sunday, 21 March 2027 */
  fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** March 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  longWeekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;
type WeekdayStyle = Extract<DateStyle, `${string}Weekday`>;

/** These stand alone as titles, so they start with a capital in French and Spanish too. */
const TITLE_STYLES: readonly DateStyle[] = [
  'weekdayDayMonth',
  'fullDate',
  'monthYear',
  'longWeekday',
];

/**
 * Pass these to every Intl call that takes `localeTag`. On Android, Hermes's default
 * matcher resolves a tag without data of its own, such as ja-US, to the device's locale.
 */
export const LOCALE_OPTIONS = { localeMatcher: 'lookup' } as const;

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';

export interface Formatter {
  formatDate(date: LocalDate, style: DateStyle): string;
  formatWeekday(weekday: Weekday, style: WeekdayStyle): string;
  formatTime(time: LocalTime): string;
  /** Always has one decimal place. */
  formatDecimal(value: number): string;
  formatInteger(value: number): string;
}

/** Intl formats are slow to construct, so each is constructed once, on first use. */
function memoizeByKey<Key, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return key => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

/** Dates and times are already local, so they are formatted as UTC and no zone shifts them. */
export function createFormatter(
  localeTag: string,
  uses24HourClock: boolean,
): Formatter {
  const styles: Record<DateStyle | 'time', Intl.DateTimeFormatOptions> = {
    ...DATE_STYLES,
    // With hour12, Hermes on iOS selects h11 in a 24-hour locale: noon becomes 0:00 PM.
    time: uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  };
  const getDateFormat = memoizeByKey(
    (style: keyof typeof styles) =>
      new Intl.DateTimeFormat(localeTag, {
        ...LOCALE_OPTIONS,
        ...styles[style],
        timeZone: 'UTC',
      }),
  );
  const getNumberFormat = memoizeByKey(
    (digitCount: number) =>
      new Intl.NumberFormat(localeTag, {
        ...LOCALE_OPTIONS,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }),
  );

  function formatDate(date: LocalDate, style: DateStyle): string {
    const text = getDateFormat(style).format(
      toInstantAtOffset({ date, time: '00:00' }, 0),
    );
    return TITLE_STYLES.includes(style)
      ? text.charAt(0).toUpperCase() + text.slice(1)
      : text;
  }

  return {
    formatDate,
    formatWeekday: (weekday, style) =>
      formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
    formatTime: time =>
      getDateFormat('time').format(
        toInstantAtOffset({ date: REFERENCE_SUNDAY, time }, 0),
      ),
    formatDecimal: value => getNumberFormat(1).format(value),
    formatInteger: value => getNumberFormat(0).format(value),
  };
}
