import { createFormatter } from './formatter';

// Node's Intl does not have the Hermes behavior that these options avoid.

afterEach(() => jest.restoreAllMocks());

test.each([
  [
    'DateTimeFormat',
    formatter => formatter.formatDate('2027-03-21', 'longDate'),
  ],
  ['NumberFormat', formatter => formatter.formatInteger(1)],
])('%s resolves the locale by lookup', (constructorName, formatValue) => {
  const constructor = jest.spyOn(Intl, constructorName);
  formatValue(createFormatter('ja-US', true));
  expect(constructor).toHaveBeenCalledWith(
    'ja-US',
    expect.objectContaining({ localeMatcher: 'lookup' }),
  );
});

test('a 12-hour clock in a 24-hour locale shows noon as 12', () => {
  expect(createFormatter('en-GB', false).formatTime('12:30')).toMatch(/^12:30/);
});

test.each([
  ['weekdayDayMonth', 'Dimanche 21 mars'],
  ['monthYear', 'Mars 2027'],
  ['dayMonth', '21 mars'],
])('the French %s style is "%s"', (style, expectedText) => {
  expect(createFormatter('fr-FR', true).formatDate('2027-03-21', style)).toBe(
    expectedText,
  );
});
