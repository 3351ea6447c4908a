import { Presets } from 'react-native-pulsar';
import { describeEachPlatform } from '../../../test/support/platforms';
import { createHaptics } from './haptics';

jest.mock('react-native-pulsar', () => ({
  Presets: { System: { impactLight: jest.fn() } },
}));

describeEachPlatform(() => {
  beforeEach(() => jest.resetAllMocks());

  test('plays one light impact', () => {
    createHaptics().playCue();
    expect(Presets.System.impactLight).toHaveBeenCalledTimes(1);
  });

  test('does not throw when the haptic engine fails', () => {
    Presets.System.impactLight.mockImplementation(() => {
      throw new Error('engine stopped');
    });
    expect(createHaptics().playCue).not.toThrow();
  });
});
