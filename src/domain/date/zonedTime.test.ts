import {
  applyUtcOffset,
  isLateNight,
  isLocalTime,
  toInstant,
  toZonedDateTime,
} from '.';

const LOS_ANGELES = 'America/Los_Angeles';
const BERLIN = 'Europe/Berlin';
const TOKYO = 'Asia/Tokyo';
const KIRITIMATI = 'Pacific/Kiritimati';

describe.each([
  [LOS_ANGELES, '2027-03-21', '-07:00'],
  [LOS_ANGELES, '2028-02-29', '-08:00'],
  [BERLIN, '2027-03-21', '+01:00'],
  [BERLIN, '2028-02-29', '+01:00'],
  [TOKYO, '2027-03-21', '+09:00'],
  [TOKYO, '2028-02-29', '+09:00'],
  [KIRITIMATI, '2027-03-21', '+14:00'],
  [KIRITIMATI, '2028-02-29', '+14:00'],
])('in %s on %s', (timeZone, date, offset) => {
  const times = ['00:00', '00:30', '23:30'];

  test.each(times)('the instant of %s has that local date and time', time => {
    const instant = Date.parse(`${date}T${time}${offset}`);
    expect(toZonedDateTime(instant, timeZone)).toMatchObject({ date, time });
  });

  test.each(times)('%s resolves to its instant', time => {
    expect(toInstant({ date, time }, timeZone)).toBe(
      Date.parse(`${date}T${time}${offset}`),
    );
  });
});

describe.each([
  [LOS_ANGELES, '2027-03-14', 23],
  [LOS_ANGELES, '2027-11-07', 25],
  [BERLIN, '2027-03-28', 23],
  [BERLIN, '2027-10-31', 25],
])('in %s on the DST day %s', (timeZone, date, hourCount) => {
  const earlyInstant = toInstant({ date, time: '00:30' }, timeZone);
  const lateInstant = toInstant({ date, time: '23:30' }, timeZone);

  test(`the day has ${hourCount} hours`, () => {
    expect((lateInstant - earlyInstant) / 3_600_000 + 1).toBe(hourCount);
  });

  test('00:30 and 23:30 are on that date', () => {
    const dates = [earlyInstant, lateInstant].map(
      instant => toZonedDateTime(instant, timeZone).date,
    );
    expect(dates).toEqual([date, date]);
  });
});

test.each([
  [LOS_ANGELES, '2027-03-14'],
  [BERLIN, '2027-03-28'],
])('a skipped time in %s moves forward by the gap', (timeZone, date) => {
  const instant = toInstant({ date, time: '02:30' }, timeZone);
  expect(toZonedDateTime(instant, timeZone).time).toBe('03:30');
});

test.each([
  [LOS_ANGELES, '2027-11-07', '01:30', '-07:00'],
  [BERLIN, '2027-10-31', '02:30', '+02:00'],
])(
  'a repeated time in %s resolves to its first occurrence',
  (timeZone, date, time, offset) => {
    expect(toInstant({ date, time }, timeZone)).toBe(
      Date.parse(`${date}T${time}${offset}`),
    );
  },
);

describe('after travel from Kiritimati to Los Angeles', () => {
  const recorded = toZonedDateTime(
    Date.parse('2027-03-22T00:30+14:00'),
    KIRITIMATI,
  );

  test('the same instant is on the previous local date', () => {
    expect(toZonedDateTime(recorded.instant, LOS_ANGELES).date).toBe(
      '2027-03-21',
    );
  });

  test('the stored offset restores the original date and time', () => {
    expect(
      applyUtcOffset(recorded.instant, recorded.utcOffsetMinutes),
    ).toMatchObject({ date: '2027-03-22', time: '00:30' });
  });
});

test.each([
  ['23:59', true],
  ['24:00', false],
  ['9:30', false],
  ['12:60', false],
])('isLocalTime(%j) is %s', (text, expected) => {
  expect(isLocalTime(text)).toBe(expected);
});

test.each([
  ['23:30', false],
  ['00:30', true],
  ['03:59', true],
  ['04:00', false],
])('isLateNight(%j) is %s', (time, expected) => {
  expect(isLateNight(time)).toBe(expected);
});
