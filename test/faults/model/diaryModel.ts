import { DEFAULT_SETTINGS } from '../../../src/domain/model';

// The model restates the diary's rules on plain objects and calls none of the app's logic.

const MILLISECONDS_PER_DAY = 86_400_000;

/** Each table is an object, keyed by the id or by the fields that identify a record. */
export function createEmptyModel() {
  return {
    moods: {},
    severities: {},
    symptomFreeDays: {},
    dayNotes: {},
    ratings: {},
    periods: {},
    pauses: {},
    treatments: {},
    reminders: {},
    planText: '',
    settings: { ...DEFAULT_SETTINGS },
  };
}

export function cloneModel(model) {
  return JSON.parse(JSON.stringify(model));
}

export function shiftDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

const formatsByTimeZone = {};

export function readWallClock(clock) {
  const timeZone = clock.getTimeZone();
  // Swedish formats as `YYYY-MM-DD HH:mm`.
  formatsByTimeZone[timeZone] ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const [date, time] = formatsByTimeZone[timeZone]
    .format(clock.getInstant())
    .split(' ');
  return { date, time };
}

export function hasSymptoms(model, date) {
  return Object.keys(model.severities).some(key => key.startsWith(date));
}

/** An open period extends indefinitely, so only the latest one can be open. */
export function isPeriodOverlapping(period, otherPeriods) {
  return otherPeriods.some(
    other =>
      period.startDate <= (other.endDate ?? '9999') &&
      other.startDate <= (period.endDate ?? '9999'),
  );
}

export function isPeriodValid(period, otherPeriods, currentDate) {
  const endDate = period.endDate ?? period.startDate;
  return (
    period.startDate <= endDate &&
    endDate <= currentDate &&
    endDate < shiftDate(period.startDate, 15) &&
    !isPeriodOverlapping(period, otherPeriods)
  );
}

export function describeCycle(periods, id) {
  const startDate = periods[id]?.startDate;
  const [nextStartDate] = Object.values(periods)
    .map(period => period.startDate)
    .filter(date => date > startDate)
    .sort();
  return `${startDate}/${nextStartDate}`;
}

/** A review survives only if its cycle has the same two starts as in the table that the record came from. */
export function dropStaleReviews(periods, getSourcePeriods) {
  return Object.fromEntries(
    Object.entries(periods).map(([id, period]) => [
      id,
      describeCycle(periods, id) === describeCycle(getSourcePeriods(id), id)
        ? period
        : { ...period, cycleReview: null },
    ]),
  );
}

function addMissing(existing, incoming, hasConflict = () => false) {
  const additions = Object.entries(incoming).filter(
    ([key, record]) => !(key in existing) && !hasConflict(record, key),
  );
  return { ...existing, ...Object.fromEntries(additions) };
}

/** Existing records always win. The test stays below the reminder limit. */
export function mergeModels(model, backup) {
  const periods = addMissing(model.periods, backup.periods, period =>
    isPeriodOverlapping(period, Object.values(model.periods)),
  );
  return {
    ...model,
    moods: addMissing(model.moods, backup.moods),
    severities: addMissing(
      model.severities,
      backup.severities,
      (_, key) => key.slice(0, 10) in model.symptomFreeDays,
    ),
    symptomFreeDays: addMissing(
      model.symptomFreeDays,
      backup.symptomFreeDays,
      (_, date) => hasSymptoms(model, date),
    ),
    dayNotes: addMissing(model.dayNotes, backup.dayNotes),
    ratings: addMissing(model.ratings, backup.ratings),
    periods: dropStaleReviews(periods, id =>
      id in model.periods ? model.periods : backup.periods,
    ),
    pauses: addMissing(model.pauses, backup.pauses, pause =>
      Object.values(model.pauses).some(
        other =>
          pause.startDate < (other.endDate ?? '9999') &&
          other.startDate < (pause.endDate ?? '9999'),
      ),
    ),
    treatments: addMissing(model.treatments, backup.treatments),
    reminders: addMissing(model.reminders, backup.reminders, reminder =>
      Object.values(model.reminders).some(
        other =>
          other.time === reminder.time &&
          other.message === reminder.message &&
          JSON.stringify(other.cycleWindow) ===
            JSON.stringify(reminder.cycleWindow),
      ),
    ),
    planText: model.planText || backup.planText,
  };
}

function mapRows(rows, toEntry) {
  return Object.fromEntries(rows.map(toEntry));
}

function getMoodTime({ recordedAt, utcOffsetMinutes }) {
  return new Date(recordedAt + utcOffsetMinutes * 60_000)
    .toISOString()
    .slice(11, 16);
}

/** Converts the app's `diary` to the model's shape, for comparison. */
export function toModel(diary) {
  return {
    moods: mapRows(diary.moodEntries, ({ id, kind, level, note, ...entry }) => [
      id,
      { kind, level, note, date: entry.date, time: getMoodTime(entry) },
    ]),
    severities: mapRows(diary.symptomEntries, ({ date, symptom, severity }) => [
      `${date}/${symptom}`,
      severity,
    ]),
    symptomFreeDays: mapRows(diary.symptomFreeDays, ({ date }) => [date, true]),
    dayNotes: mapRows(diary.dayNotes, ({ date, text }) => [date, text]),
    ratings: mapRows(diary.checkInRatings, ({ date, item, ...rating }) => [
      `${date}/${item}`,
      rating,
    ]),
    periods: mapRows(
      diary.periods,
      ({ id, startDate, endDate, cycleReview }) => [
        id,
        { startDate, endDate, cycleReview },
      ],
    ),
    pauses: mapRows(diary.trackingPauses, ({ id, ...dates }) => [id, dates]),
    treatments: mapRows(diary.treatments, ({ id, ...fields }) => [id, fields]),
    reminders: mapRows(
      diary.reminders,
      ({ id, time, message, enabled, cycleWindow }) => [
        id,
        { time, message, enabled, cycleWindow },
      ],
    ),
    planText: diary.supportPlan.planText,
    settings: diary.settings,
  };
}
