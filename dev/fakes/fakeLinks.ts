import type { Links } from '../../src/platform/links';
import { createEmitter } from './emitter';

export interface FakeLinks extends Links {
  /** While false, `openUrl` rejects, as for a `tel:` link on a tablet. */
  hasUrlHandler: boolean;
  openedUrls: string[];
  systemSettingsOpenCount: number;
  /** Delivers a deep link to the running app. */
  receiveUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const incomingUrls = createEmitter<string>();
  const links: FakeLinks = {
    appStore: 'apple',
    hasUrlHandler: true,
    openedUrls: [],
    systemSettingsOpenCount: 0,
    async openUrl(url) {
      if (!links.hasUrlHandler) {
        throw new Error(`No installed app handles url "${url}"`);
      }
      links.openedUrls.push(url);
    },
    async openSystemSettings() {
      links.systemSettingsOpenCount += 1;
    },
    subscribe: incomingUrls.subscribe,
    receiveUrl: incomingUrls.emit,
  };
  return links;
}
