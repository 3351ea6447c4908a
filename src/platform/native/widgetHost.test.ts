import { requestWidgetUpdate } from 'react-native-android-widget';
import RNFS from 'react-native-fs';
import SharedGroupPreferences from 'react-native-shared-group-preferences';
import { DEFAULT_SETTINGS } from '../../domain/model';
import { loadLocalization } from '../../i18n/localization';
import { createEmptyTimeline } from '../../services/widget/createWidgetTimeline';
import { createDeviceLocale } from './deviceLocale';
import { createWidgetHost as createIosWidgetHost } from './widgetHost.ios';
// Without the extension, Jest resolves the iOS file.
import { createWidgetHost as createAndroidWidgetHost } from './widgetHost.ts';

jest.mock('react-native-android-widget', () => ({
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-shared-group-preferences', () => ({}));

describe('on Android', () => {
  const TIMELINE_PATH = '/documents/private/widgetTimeline.json';
  let files;

  beforeEach(() => {
    files = new Map();
    Object.assign(RNFS, {
      exists: async path => files.has(path),
      unlink: async path => files.delete(path),
      writeFile: async (path, content, encoding) =>
        files.set(path, Buffer.from(content, encoding).toString()),
      readFile: async (path, encoding) =>
        files.has(path)
          ? Buffer.from(files.get(path)).toString(encoding)
          : Promise.reject(new Error(`ENOENT: ${path}`)),
    });
  });

  async function createTimelineJson(openAppLabel: string) {
    const localization = await loadLocalization(
      DEFAULT_SETTINGS,
      createDeviceLocale().getPreferences(),
    );
    return JSON.stringify({
      ...createEmptyTimeline(DEFAULT_SETTINGS, localization),
      openAppLabel,
    });
  }

  function getDrawnLabel(): string {
    const [{ renderWidget }] = requestWidgetUpdate.mock.lastCall;
    return renderWidget({ width: 160 }).light.props.timeline.openAppLabel;
  }

  test('stores the timeline in the private directory', async () => {
    await createAndroidWidgetHost().publishTimeline('{}');
    expect(files.get(TIMELINE_PATH)).toBe('{}');
  });

  test('redraws the widget with the new timeline', async () => {
    await createAndroidWidgetHost().publishTimeline(
      await createTimelineJson('Stored label'),
    );
    expect(getDrawnLabel()).toBe('Stored label');
  });

  test('removes the file and redraws when it clears', async () => {
    files.set(TIMELINE_PATH, await createTimelineJson('Stored label'));
    await createAndroidWidgetHost().clearTimeline();
    expect(files.size).toBe(0);
    expect(getDrawnLabel()).toBe('Open app');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    Object.assign(RNFS, {
      pathForGroup: async group => `/groups/${group}`,
      mkdir: jest.fn(async () => {}),
    });
    SharedGroupPreferences.setItem = jest.fn(async () => {});
  });

  test('stores the timeline in the App Group', async () => {
    await createIosWidgetHost().publishTimeline('{}');
    expect(SharedGroupPreferences.setItem).toHaveBeenCalledWith(
      'widgetTimeline',
      '{}',
      'group.app.ebbnote',
    );
  });

  test("excludes the App Group's preferences from backup", async () => {
    await createIosWidgetHost().publishTimeline('{}');
    expect(RNFS.mkdir).toHaveBeenCalledWith(
      '/groups/group.app.ebbnote/Library/Preferences',
      { NSURLIsExcludedFromBackupKey: true },
    );
  });

  test('stores nothing if the exclusion fails', async () => {
    RNFS.mkdir.mockRejectedValue(new Error('EACCES'));
    await expect(createIosWidgetHost().publishTimeline('{}')).rejects.toThrow(
      'EACCES',
    );
    expect(SharedGroupPreferences.setItem).not.toHaveBeenCalled();
  });

  test('clears by storing an empty string', async () => {
    await createIosWidgetHost().clearTimeline();
    expect(SharedGroupPreferences.setItem).toHaveBeenCalledWith(
      'widgetTimeline',
      '',
      'group.app.ebbnote',
    );
  });

  test("turns the library's numeric rejection into an error", async () => {
    SharedGroupPreferences.setItem.mockRejectedValue(0);
    await expect(createIosWidgetHost().clearTimeline()).rejects.toThrow(
      'code 0',
    );
  });
});
