import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createShareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

describe.each([
  { platform: 'ios', expectedRetention: 0 },
  { platform: 'android', expectedRetention: 300_000 },
])('on $platform', ({ platform, expectedRetention }) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test('passes the file URI and its MIME type to the share sheet', async () => {
    Share.open.mockResolvedValue({ success: true });
    await createShareSheet().shareFile('/cache/share/card.png', 'image/png');
    expect(Share.open).toHaveBeenLastCalledWith(
      expect.objectContaining({
        url: 'file:///cache/share/card.png',
        type: 'image/png',
      }),
    );
  });

  test('resolves when the user dismisses the sheet', async () => {
    Share.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true };
    });
    await expect(
      createShareSheet().shareFile('/cache/share/card.png', 'image/png'),
    ).resolves.toBeUndefined();
  });

  test('rejects when the sheet fails to open', async () => {
    Share.open.mockRejectedValue(new Error('not_available'));
    await expect(
      createShareSheet().shareFile('/cache/share/card.png', 'image/png'),
    ).rejects.toThrow('not_available');
  });

  test(`retains a shared file for ${expectedRetention} ms`, () => {
    expect(createShareSheet().fileRetentionMilliseconds).toBe(
      expectedRetention,
    );
  });
});
