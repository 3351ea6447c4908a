export interface SiblingApp {
  name: string;
  appStoreId: string;
  playPackage: string;
}

export const SERIES_NAME = 'Ebbnote';

/** Other published apps of the series. Settings shows one row for each. */
export const SIBLING_APPS: readonly SiblingApp[] = [];
