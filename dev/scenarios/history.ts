import { addDays } from '../../src/domain/date';
import type { Diary } from '../../src/domain/model';
import { readClock, type Clock } from '../../src/platform/clock';
import { createDiary } from './createDiary';
import {
  createCycles,
  createPeriod,
  getVariedCycle,
  listLoggedDays,
} from './cycles';
import {
  createCheckInRatings,
  createDayNote,
  createMoodEntries,
  createSymptomEntries,
} from './entries';
import type { Random } from './random';

interface HistorySize {
  pastCycleCount: number;
  /** How many days ago the user turned the daily check-in on. */
  checkInDayCount: number;
}

/** Returns the diary of a user with a premenstrual pattern. Today's check-in is still open. */
export function createHistory(
  clock: Clock,
  random: Random,
  { pastCycleCount, checkInDayCount }: HistorySize,
): Diary {
  const now = readClock(clock);
  const cycles = createCycles(now.date, pastCycleCount, age =>
    getVariedCycle(age, random),
  );
  const days = cycles.flatMap(cycle => listLoggedDays(cycle, now.date, random));
  const pastDays = days.filter(({ date }) => date < now.date);
  const symptomEntries = days.flatMap(day => createSymptomEntries(day, random));
  const symptomDates = new Set(symptomEntries.map(({ date }) => date));
  const checkInStartDate = addDays(now.date, -checkInDayCount);

  return createDiary({
    periods: cycles.map(cycle => createPeriod(cycle, random)),
    moodEntries: days
      .flatMap(day => createMoodEntries(day, random, clock.getTimeZone()))
      .filter(({ recordedAt }) => recordedAt <= now.instant),
    symptomEntries,
    symptomFreeDays: pastDays
      .filter(({ date }) => !symptomDates.has(date) && random.getBoolean(0.8))
      .map(({ date }) => ({ date })),
    dayNotes: pastDays
      .filter(() => random.getBoolean(0.12))
      .map(day => createDayNote(day, random)),
    checkInRatings: pastDays
      .filter(({ date }) => date >= checkInStartDate)
      .flatMap(day => createCheckInRatings(day, random)),
    treatments: [
      {
        id: random.getUuid(),
        name: 'Calcium',
        dose: '600 mg twice a day',
        startDate: addDays(now.date, -51),
        endDate: null,
      },
    ],
    reminders: [
      {
        id: random.getUuid(),
        time: '08:00',
        message: 'Take calcium',
        enabled: true,
        notificationId: null,
        cycleWindow: null,
      },
      {
        id: random.getUuid(),
        time: '21:00',
        message: 'How was today?',
        enabled: true,
        notificationId: null,
        cycleWindow: null,
      },
    ],
    settings: {
      checkInEnabled: true,
      checkInOfferDismissed: true,
      lastExportDate: addDays(now.date, -12),
    },
  });
}
