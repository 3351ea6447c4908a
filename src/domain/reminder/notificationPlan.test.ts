import { createReminder } from '../../../test/support/createRecords';
import { toZonedDateTime } from '../date';
import { planNotifications } from './notificationPlan';

const DAILY_REMINDER = createReminder({ id: 'daily', message: '' });

function createCycleReminder(daysBeforePeriod, durationDays, id = 'cycle') {
  return {
    ...DAILY_REMINDER,
    id,
    cycleWindow: { daysBeforePeriod, durationDays },
  };
}

function createPlan(reminders, now, overrides = {}) {
  return planNotifications({
    reminders,
    predictedStart: '2027-03-30',
    defaultMessage: 'Default',
    currentInstant: Date.parse(now),
    timeZone: 'Europe/Berlin',
    ...overrides,
  });
}

function listLocalTimes(plan) {
  return plan.map(({ instant }) => {
    const { date, time } = toZonedDateTime(instant, 'Europe/Berlin');
    return `${date} ${time}`;
  });
}

describe('a daily reminder', () => {
  const getId = (now, overrides?, reminder = DAILY_REMINDER) =>
    createPlan([reminder], now, overrides)[0].id;

  test('uses the default message when its own is empty', () => {
    const [{ message }] = createPlan([DAILY_REMINDER], '2027-03-21T12:00Z');
    expect(message).toBe('Default');
  });

  test('is not planned while disabled', () => {
    const reminder = { ...DAILY_REMINDER, enabled: false };
    expect(createPlan([reminder], '2027-03-21T12:00Z')).toEqual([]);
  });

  test('keeps its id from day to day', () => {
    expect(getId('2027-03-21T12:00Z')).toBe(getId('2027-03-22T22:00Z'));
  });

  test('changes its id at the last delivery before a DST change', () => {
    expect(getId('2027-03-27T21:00+01:00')).not.toBe(
      getId('2027-03-27T20:59+01:00'),
    );
  });

  test('changes its id after travel', () => {
    expect(getId('2027-03-21T12:00Z', { timeZone: 'Asia/Tokyo' })).not.toBe(
      getId('2027-03-21T12:00Z'),
    );
  });

  test('changes its id with its message', () => {
    const edited = { ...DAILY_REMINDER, message: 'Stretch' };
    expect(getId('2027-03-21T12:00Z', {}, edited)).not.toBe(
      getId('2027-03-21T12:00Z'),
    );
  });

  test.each([
    ['20:59', false],
    ['21:00', true],
    ['21:59', true],
    ['22:00', false],
  ])('at %s has isDue %s', (time, expected) => {
    const [{ isDue }] = createPlan(
      [DAILY_REMINDER],
      `2027-03-21T${time}+01:00`,
    );
    expect(isDue).toBe(expected);
  });
});

describe('a cycle reminder', () => {
  test('keeps its wall-clock time across a DST change', () => {
    const plan = createPlan([createCycleReminder(3, 2)], '2027-03-21T12:00Z');
    expect(listLocalTimes(plan)).toEqual([
      '2027-03-27 21:00',
      '2027-03-28 21:00',
    ]);
  });

  test('omits the days that have passed', () => {
    const plan = createPlan([createCycleReminder(3, 3)], '2027-03-29T12:00Z');
    expect(listLocalTimes(plan)).toEqual(['2027-03-29 21:00']);
  });

  test('continues past the predicted start for the rest of its duration', () => {
    const plan = createPlan([createCycleReminder(1, 3)], '2027-03-31T12:00Z');
    expect(listLocalTimes(plan)).toEqual(['2027-03-31 21:00']);
  });

  test('is silent without a prediction', () => {
    expect(
      createPlan([createCycleReminder(3, 2)], '2027-03-21T12:00Z', {
        predictedStart: null,
      }),
    ).toEqual([]);
  });
});

describe('with 19 long cycle reminders and a daily one', () => {
  const cycleReminders = Array.from({ length: 19 }, (_, index) =>
    createCycleReminder(21, 21, `cycle${index}`),
  );
  const plan = createPlan(
    [...cycleReminders, DAILY_REMINDER],
    '2027-03-01T12:00Z',
  );

  test('stays under the iOS limit of 64', () => {
    expect(plan).toHaveLength(60);
  });

  test('keeps the next notification of every reminder', () => {
    expect(new Set(plan.map(({ reminderId }) => reminderId)).size).toBe(20);
  });
});
