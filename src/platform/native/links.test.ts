import { Linking } from 'react-native';
import { describeEachPlatform } from '../../../test/support/platforms';
import { TODAY_URL } from '../links';
import { createLinks } from './links';

describeEachPlatform(platform => {
  beforeEach(() => jest.clearAllMocks());

  test('names the app store of the platform', () => {
    expect(createLinks().appStore).toBe(
      { ios: 'apple', android: 'google' }[platform],
    );
  });

  test('rejects when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
    await expect(createLinks().openUrl('tel:988')).rejects.toThrow(
      'No Activity found',
    );
  });

  test('opens the system settings of the app', async () => {
    await createLinks().openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('passes the URL of a deep link to the listener', () => {
    const listener = jest.fn();
    createLinks().subscribe(listener);
    const [, emitUrl] = Linking.addEventListener.mock.calls[0];
    emitUrl({ url: TODAY_URL });
    expect(listener).toHaveBeenCalledWith(TODAY_URL);
  });
});
