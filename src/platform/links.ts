import type { Unsubscribe } from './unsubscribe';

export const URL_SCHEME = 'ebbnote';
export const TODAY_URL = `${URL_SCHEME}://today`;

export interface Links {
  appStore: 'apple' | 'google';
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Reports deep links that arrive while the app runs. A cold start always opens Today. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
