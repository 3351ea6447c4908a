import { DEFAULT_REMINDER_DRAFT, validateReminder } from './reminderDraft';

const FULL_LIST = Array.from({ length: 20 }, (_, index) => ({
  ...DEFAULT_REMINDER_DRAFT,
  id: String(index),
  notificationId: null,
}));

it.each([
  [{ time: '24:00' }, 'invalidTime'],
  [{ message: '🌙'.repeat(80) }, null],
  [{ message: 'a'.repeat(81) }, 'messageTooLong'],
  [{ cycleWindow: { daysBeforePeriod: 21, durationDays: 1 } }, null],
  [
    { cycleWindow: { daysBeforePeriod: 0, durationDays: 1 } },
    'invalidCycleWindow',
  ],
  [
    { cycleWindow: { daysBeforePeriod: 1, durationDays: 22 } },
    'invalidCycleWindow',
  ],
])('validates %j as %s', (changes, expected) => {
  const draft = { ...DEFAULT_REMINDER_DRAFT, ...changes };
  expect(validateReminder(draft, [])).toBe(expected);
});

it('rejects a 21st reminder', () => {
  expect(validateReminder(DEFAULT_REMINDER_DRAFT, FULL_LIST)).toBe(
    'tooManyReminders',
  );
});

it('accepts an edit when the list is full', () => {
  expect(validateReminder(FULL_LIST[0], FULL_LIST)).toBeNull();
});
