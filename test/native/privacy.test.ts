import { readdirSync } from 'node:fs';
import StreamZip from 'node-stream-zip';
import { dependencies } from '../../package.json';
import {
  ANDROID_MAIN,
  findElements,
  listAttributes,
  parseXml,
  readPlist,
  readText,
  readXml,
  resolvePath,
} from './projectFiles';

const ALLOWED_RELEASE_PERMISSIONS = [
  // Reminders
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'WAKE_LOCK',
  // Haptics
  'VIBRATE',
  // App lock
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  // The photo cropper, up to Android 10
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
].map(name => `android.permission.${name}`);

const mainManifest = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`);
const releaseManifest = readXml('android/app/src/release/AndroidManifest.xml');

function listDependencyFiles(pattern: RegExp): string[] {
  return Object.keys(dependencies)
    .map(name => resolvePath(`node_modules/${name}`))
    .filter(directory => readdirSync(directory).includes('android'))
    .flatMap(directory =>
      readdirSync(`${directory}/android`, { recursive: true })
        .filter(path => pattern.test(path) && !path.startsWith('build/'))
        .map(path => `${directory}/android/${path}`),
    );
}

async function readArchiveManifest(path: string) {
  const archive = new StreamZip.async({ file: path });
  const manifest = await archive.entryData('AndroidManifest.xml');
  await archive.close();
  return parseXml(manifest.toString());
}

/** Applies the manifest merger's rule. Libraries that Gradle downloads are not included. */
async function listReleasePermissions() {
  const manifests = [
    mainManifest,
    releaseManifest,
    ...listDependencyFiles(/AndroidManifest\w*\.xml$/).map(path =>
      parseXml(readText(path).trim()),
    ),
    ...(await Promise.all(
      listDependencyFiles(/\.aar$/).map(readArchiveManifest),
    )),
  ];
  const elements = manifests.flatMap(manifest =>
    findElements(manifest, 'uses-permission'),
  );
  const names = new Set(
    elements.map(element => element.getAttribute('android:name')),
  );
  elements
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .forEach(element => names.delete(element.getAttribute('android:name')));
  return names;
}

describe('Android', () => {
  test('requests only the allowed permissions in a release build', async () => {
    expect(await listReleasePermissions()).toEqual(
      new Set(ALLOWED_RELEASE_PERMISSIONS),
    );
  });

  test('limits the storage permissions to Android 10', () => {
    const maxSdkVersions = findElements(mainManifest, 'uses-permission')
      .filter(element => /STORAGE/.test(element.getAttribute('android:name')))
      .map(element => element.getAttribute('android:maxSdkVersion'));
    expect(maxSdkVersions).toEqual(['29', '29']);
  });

  test('turns off backup', () => {
    const [application] = findElements(mainManifest, 'application');
    expect(application.getAttribute('android:allowBackup')).toBe('false');
    expect(application.getAttribute('android:dataExtractionRules')).toBe(
      '@xml/data_extraction_rules',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes all app data from %s',
    tagName => {
      const rules = readXml(
        `${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`,
      );
      const [section] = findElements(rules, tagName);
      expect(listAttributes(section, 'exclude', 'domain')).toEqual(
        expect.arrayContaining([
          'root',
          'file',
          'database',
          'sharedpref',
          'external',
        ]),
      );
      expect(findElements(section, 'include')).toEqual([]);
    },
  );

  test('exports only the main activity', () => {
    const exportedNames = findElements(mainManifest, '*')
      .filter(element => element.getAttribute('android:exported') === 'true')
      .map(element => element.getAttribute('android:name'));
    expect(exportedNames).toEqual(['.MainActivity']);
  });

  test('keeps the widget off the lock screen', () => {
    const info = readXml(`${ANDROID_MAIN}/res/xml/today_widget_info.xml`);
    expect(info.getAttribute('android:widgetCategory')).toContain(
      'not_keyguard',
    );
  });

  test("patches the widget library to give the widget's image a random name", () => {
    const version = dependencies['react-native-android-widget'];
    expect(
      readText(`patches/react-native-android-widget+${version}.patch`),
    ).toMatch(/^\+\s+String fileName = .*UUID\.randomUUID\(\)/m);
  });

  test('uses the debug key only for debug builds', () => {
    const gradleFile = readText('android/app/build.gradle');
    expect(
      gradleFile.match(/\w+(?= \{\s+signingConfig signingConfigs\.debug)/g),
    ).toEqual(['debug']);
  });
});

describe('iOS', () => {
  const infoPlist = readPlist('ios/Ebbnote/Info.plist');

  test('has a purpose string only for Face ID and the photo picker', () => {
    expect(
      Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
    ).toEqual([
      // The App Store requires it, because the photo picker links the camera API.
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each([
    'UIFileSharingEnabled',
    'LSSupportsOpeningDocumentsInPlace',
    'UIBackgroundModes',
  ])('does not set %s', key => {
    expect(infoPlist).not.toHaveProperty(key);
  });

  describe.each(['Ebbnote', 'EbbnoteWidget'])('target %s', targetName => {
    test('has no entitlement but the App Group', () => {
      const entitlements = readPlist(
        `ios/${targetName}/${targetName}.entitlements`,
      );
      expect(Object.keys(entitlements)).toEqual([
        'com.apple.security.application-groups',
      ]);
    });

    test('declares no tracking and no collected data', () => {
      expect(
        readPlist(`ios/${targetName}/PrivacyInfo.xcprivacy`),
      ).toMatchObject({
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [],
      });
    });
  });
});
