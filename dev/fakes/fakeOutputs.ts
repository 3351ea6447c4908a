import type { Haptics } from '../../src/platform/haptics';
import type { PrivacyCover } from '../../src/platform/privacyCover';
import type { WidgetHost } from '../../src/platform/widgetHost';

export interface FakeHaptics extends Haptics {
  cueCount: number;
}

export interface FakePrivacyCover extends PrivacyCover {
  isEnabled: boolean;
}

export interface FakeWidgetHost extends WidgetHost {
  timelineJson: string | null;
  publishCount: number;
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    cueCount: 0,
    playCue() {
      haptics.cueCount += 1;
    },
  };
  return haptics;
}

export function createFakePrivacyCover(): FakePrivacyCover {
  const cover: FakePrivacyCover = {
    isEnabled: false,
    setEnabled(isEnabled) {
      cover.isEnabled = isEnabled;
    },
  };
  return cover;
}

export function createFakeWidgetHost(): FakeWidgetHost {
  const host: FakeWidgetHost = {
    timelineJson: null,
    publishCount: 0,
    async publishTimeline(timelineJson) {
      host.timelineJson = timelineJson;
      host.publishCount += 1;
    },
    async clearTimeline() {
      host.timelineJson = null;
    },
  };
  return host;
}
