import { createReminder } from '../../../test/support/createRecords';
import { DEFAULT_REMINDER_DRAFT, validateReminder } from './reminderDraft';

const MAX_COUNT_REMINDERS = Array.from({ length: 20 }, (_, index) =>
  createReminder({ id: String(index) }),
);

test.each([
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

test('rejects a 21st reminder', () => {
  expect(validateReminder(DEFAULT_REMINDER_DRAFT, MAX_COUNT_REMINDERS)).toBe(
    'tooManyReminders',
  );
});

test('accepts an edit when the list is full', () => {
  expect(
    validateReminder(MAX_COUNT_REMINDERS[0], MAX_COUNT_REMINDERS),
  ).toBeNull();
});
