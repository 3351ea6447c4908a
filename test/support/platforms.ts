import { Platform } from 'react-native';

export type PhonePlatform = 'ios' | 'android';

const PHONE_PLATFORMS: PhonePlatform[] = ['ios', 'android'];

/**
 * Runs the tests that `defineTests` declares with `Platform` reporting `platform`.
 * Modules still resolve as on iOS, and a value read at import time stays the iOS one.
 */
export function describePlatform(
  platform: PhonePlatform,
  defineTests: () => void,
): void {
  describe(`on ${platform}`, () => {
    const { OS, select } = Platform;
    beforeEach(() => {
      Object.assign(Platform, {
        OS: platform,
        select: (options: Record<string, unknown>) =>
          platform in options ? options[platform] : options.default,
      });
    });
    afterEach(() => {
      Object.assign(Platform, { OS, select });
    });
    defineTests();
  });
}

export function describeEachPlatform(
  defineTests: (platform: PhonePlatform) => void,
): void {
  PHONE_PLATFORMS.forEach(platform =>
    describePlatform(platform, () => defineTests(platform)),
  );
}
