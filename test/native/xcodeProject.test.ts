import { existsSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { LANGUAGES } from '../../src/domain/model';
import {
  listNativeFiles,
  readPlist,
  readText,
  resolvePath,
} from './projectFiles';
import {
  findObject,
  getObject,
  listBuildPhases,
  listBuildSettings,
  listPhaseFiles,
  PROJECT_PATH,
  projectObjects,
} from './xcodeProject';

test('refers only to objects that it defines', () => {
  const ids = readText(PROJECT_PATH).match(/\b[\dA-F]{24}\b/g);
  expect(new Set(ids)).toEqual(new Set(Object.keys(projectObjects)));
});

test('declares every language as a region', () => {
  expect(findObject('PBXProject').knownRegions).toEqual(
    expect.arrayContaining(LANGUAGES),
  );
});

describe.each(['Ebbnote', 'EbbnoteWidget'])('target %s', targetName => {
  const infoPlist = readPlist(`ios/${targetName}/Info.plist`);
  const resources = listPhaseFiles(targetName, 'PBXResourcesBuildPhase');

  test('compiles its own and the shared Swift files', () => {
    expect(listPhaseFiles(targetName, 'PBXSourcesBuildPhase').sort()).toEqual(
      listNativeFiles(
        new RegExp(`^ios/(${targetName}|Shared)/.*\\.swift$`),
      ).sort(),
    );
  });

  test('copies only resources that exist', () => {
    expect(resources.filter(path => !existsSync(resolvePath(path)))).toEqual(
      [],
    );
  });

  test('copies its asset catalog, string catalog and privacy manifest', () => {
    const expectedPaths = readdirSync(resolvePath(`ios/${targetName}`))
      .filter(name => /\.(xcassets|xcstrings|xcprivacy|storyboard)$/.test(name))
      .map(name => `ios/${targetName}/${name}`);
    expect(resources).toEqual(expect.arrayContaining(expectedPaths));
  });

  test('copies the fonts that its Info.plist registers', () => {
    const fontFiles = resources.filter(path => path.endsWith('.ttf'));
    expect(fontFiles.map(path => basename(path))).toEqual(infoPlist.UIAppFonts);
  });

  test('uses its own Info.plist and entitlements in Debug and Release', () => {
    const expectedSettings = {
      INFOPLIST_FILE: `${targetName}/Info.plist`,
      CODE_SIGN_ENTITLEMENTS: `${targetName}/${targetName}.entitlements`,
    };
    expect(listBuildSettings(targetName)).toMatchObject([
      expectedSettings,
      expectedSettings,
    ]);
  });

  test('inherits its version from the project, because the App Store requires equal versions', () => {
    const settingNames = listBuildSettings(targetName).flatMap(Object.keys);
    expect(settingNames).not.toContain('MARKETING_VERSION');
    expect(settingNames).not.toContain('CURRENT_PROJECT_VERSION');
  });

  test('declares every language', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });
});

describe('the widget extension', () => {
  test('is built before the app', () => {
    const { dependencies } = findObject('PBXNativeTarget', 'Ebbnote');
    expect(
      dependencies.map(id => getObject(getObject(id).target).name),
    ).toEqual(['EbbnoteWidget']);
  });

  test('is embedded in the app', () => {
    expect(listPhaseFiles('Ebbnote', 'PBXCopyFilesBuildPhase')).toEqual([
      'ios/EbbnoteWidget.appex',
    ]);
  });

  test('is embedded before the bundle script runs, which avoids a dependency cycle in Xcode', () => {
    const phaseNames = listBuildPhases('Ebbnote').map(phase => phase.name);
    expect(phaseNames.indexOf('Embed Foundation Extensions')).toBeLessThan(
      phaseNames.indexOf('Bundle React Native code and images'),
    );
  });

  test("has a bundle identifier under the app's", () => {
    const getIdentifiers = targetName =>
      listBuildSettings(targetName).map(
        settings => settings.PRODUCT_BUNDLE_IDENTIFIER,
      );
    expect(getIdentifiers('EbbnoteWidget')).toEqual(
      getIdentifiers('Ebbnote').map(id => `${id}.widget`),
    );
  });
});
