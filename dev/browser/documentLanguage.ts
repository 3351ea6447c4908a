import { DATABASE_FILE_NAME } from '../../src/database/database';
import { createSettingsRepository } from '../../src/database/repositories/settingsRepository';
import { selectLanguage } from '../../src/i18n/languages';
import type { FakeAdapters } from '../fakes/fakeAdapters';

/** The browser chooses between Japanese, Korean and Chinese glyphs by the `lang` attribute. */
export function updateDocumentLanguage({
  deviceLocale,
  sqlDriver,
}: FakeAdapters): void {
  const connection = sqlDriver.getOpenConnection(DATABASE_FILE_NAME);
  const settings = connection && createSettingsRepository(connection).read();
  const language =
    settings?.language ??
    selectLanguage(deviceLocale.getPreferences().languageTags);
  // An assignment restyles the whole page, even if the value is unchanged.
  if (document.documentElement.lang !== language) {
    document.documentElement.lang = language;
  }
}
