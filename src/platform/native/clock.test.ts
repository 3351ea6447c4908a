import { getTimeZone } from 'react-native-localize';
import { describeEachPlatform } from '../../../test/support/platforms';
import { readClock } from '../clock';
import { createClock } from './clock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

afterEach(() => jest.useRealTimers());

describeEachPlatform(() => {
  test('follows a change of the system time zone without a restart', () => {
    jest.useFakeTimers({ now: Date.parse('2027-03-21T20:00:00Z') });
    const clock = createClock();
    getTimeZone.mockReturnValue('Europe/Berlin');
    expect(readClock(clock)).toMatchObject({
      date: '2027-03-21',
      time: '21:00',
    });
    getTimeZone.mockReturnValue('Asia/Tokyo');
    expect(readClock(clock)).toMatchObject({
      date: '2027-03-22',
      time: '05:00',
    });
  });
});
