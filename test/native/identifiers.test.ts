import { readdirSync } from 'node:fs';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { DEFAULT_SETTINGS, LANGUAGES } from '../../src/domain/model';
import * as widget from '../../src/domain/widget';
import englishCatalog from '../../src/i18n/catalogs/en.json';
import { TODAY_URL, URL_SCHEME } from '../../src/platform/links';
import {
  createColorAdapter,
  createWidgetStyle,
} from '../../src/services/widget/widgetStyle';
import { createTextStyle } from '../../src/theme/typography';
import { ANDROID_WIDGET_NAME } from '../../src/widget/widgetRenderer';
import {
  ANDROID_MAIN,
  findElements,
  KOTLIN_DIRECTORY,
  listAttributes,
  listNativeFiles,
  readPlist,
  readText,
  readXml,
  resolvePath,
} from './projectFiles';
import { readSourceTree } from './sourceTree';
import { PROJECT_PATH } from './xcodeProject';

const manifest = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`);
const infoPlist = readPlist('ios/Ebbnote/Info.plist');
const widgetSource = listNativeFiles(/EbbnoteWidget\/.*\.swift$/)
  .map(readText)
  .join('\n');

/** Reads the source as text, because importing a native adapter needs its native module. */
function readStringConstant(path: string, name: string): string {
  return readText(path).match(new RegExp(`\\b${name} = ['"](.+?)['"]`))[1];
}

describe('the app', () => {
  test('registers the component that both platforms start', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
    expect(readText('ios/Ebbnote/AppDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  test('has the version of package.json on both platforms', () => {
    expect(readText('android/app/build.gradle')).toContain(
      `versionName "${version}"`,
    );
    expect(
      new Set(readText(PROJECT_PATH).match(/(?<=MARKETING_VERSION = )[\d.]+/g)),
    ).toEqual(new Set([version]));
  });

  test('sets the UserDefaults key that the iOS privacy cover reads', () => {
    expect(
      readStringConstant('ios/Ebbnote/PrivacyCover.swift', 'enabledKey'),
    ).toBe(
      readStringConstant(
        'src/platform/native/privacyCover.ios.ts',
        'PRIVACY_COVER_KEY',
      ),
    );
  });

  test('has the drawable that notifications use as their small icon', () => {
    const [iconName] = readText('src/platform/native/notifier.ts').match(
      /\bic_\w+/,
    );
    expect(listNativeFiles(/\/drawable\//)).toContain(
      `${ANDROID_MAIN}/res/drawable/${iconName}.xml`,
    );
  });

  test('has the English purpose strings of the catalog in Info.plist', () => {
    expect(Object.values(englishCatalog.widget.native)).toEqual(
      expect.arrayContaining(
        Object.keys(infoPlist)
          .filter(key => key.endsWith('UsageDescription'))
          .map(key => infoPlist[key]),
      ),
    );
  });
});

describe('the link to Today', () => {
  test('is handled by the Android activity', () => {
    const [activity] = findElements(manifest, 'activity');
    const urls = findElements(activity, 'data').map(
      data =>
        `${data.getAttribute('android:scheme')}://${data.getAttribute('android:host')}`,
    );
    expect(urls).toEqual([TODAY_URL]);
  });

  test('has its scheme registered on iOS', () => {
    expect(infoPlist.CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: [URL_SCHEME] },
    ]);
  });

  test('is opened by the iOS widget', () => {
    expect(widgetSource).toContain(`.widgetURL(URL(string: "${TODAY_URL}"))`);
  });
});

describe('the widget', () => {
  const hostPath = 'src/platform/native/widgetHost.ios.ts';
  const storagePath = 'ios/Shared/WidgetStorage.swift';
  const appGroup = readStringConstant(hostPath, 'APP_GROUP');

  test('has the name of the Android receiver', () => {
    expect(listAttributes(manifest, 'receiver', 'android:name')).toEqual([
      `.${ANDROID_WIDGET_NAME}`,
    ]);
  });

  test('is read on iOS from the App Group and key that the app writes', () => {
    expect(readStringConstant(storagePath, 'appGroup')).toBe(appGroup);
    expect(readStringConstant(storagePath, 'timelineKey')).toBe(
      readStringConstant(hostPath, 'TIMELINE_KEY'),
    );
  });

  test.each(listNativeFiles(/\.entitlements$/))(
    'has its App Group in %s',
    path => {
      expect(Object.values(readPlist(path))).toEqual([[appGroup]]);
    },
  );

  test('has an iOS asset for every icon and color that it names', () => {
    const assetNames = readdirSync(
      resolvePath('ios/EbbnoteWidget/Assets.xcassets'),
    ).map(name => name.split('.')[0]);
    const literalNames = widgetSource.match(
      /(?<=(Color\(|IconView\(name: )")\w+/g,
    );
    expect(assetNames).toEqual(
      expect.arrayContaining([...widget.WIDGET_ICON_NAMES, ...literalNames]),
    );
  });

  test('has an iOS string for every key that it names', () => {
    const { strings } = JSON.parse(
      readText('ios/EbbnoteWidget/Localizable.xcstrings'),
    );
    expect(new Set(widgetSource.match(/\bwidget_\w+/g))).toEqual(
      new Set(Object.keys(strings)),
    );
  });
});

describe('the Swift timeline', () => {
  const swiftTree = readSourceTree('ios/EbbnoteWidget/WidgetTimeline.swift');
  const STRUCT_NAMES = [
    'AdaptiveColor',
    'WidgetStyle',
    'WidgetBadge',
    'WidgetSegment',
    'WidgetEntry',
    'WidgetTimeline',
  ];

  function getSwiftType(schema): string {
    switch (schema.type) {
      case 'nullable':
        return `${getSwiftType(schema.wrapped)}?`;
      case 'array':
        return `[${getSwiftType(schema.item)}]`;
      case 'object':
        return STRUCT_NAMES.find(name => widget[`${name}Schema`] === schema);
      default:
        return {
          string: 'String',
          picklist: 'String',
          number: 'Int',
          literal: 'Int',
        }[schema.type];
    }
  }

  test.each(STRUCT_NAMES)('declares %s with the fields of its schema', name => {
    const declarations = swiftTree
      .find({ rule: { kind: 'class_declaration', regex: `^struct ${name}:` } })
      .findAll({ rule: { kind: 'property_declaration' } })
      .map(node => node.text());
    const expectedDeclarations = Object.entries(widget[`${name}Schema`].entries)
      // The extension draws the text that is derived from the snapshot.
      .filter(([field]) => field !== 'snapshot')
      .map(([field, schema]) => `let ${field}: ${getSwiftType(schema)}`);
    expect(declarations).toEqual(expectedDeclarations);
  });

  test('supports the version that the app writes', () => {
    expect(swiftTree.text()).toContain(
      `supportedVersion = ${widget.WIDGET_TIMELINE_VERSION}\n`,
    );
  });
});

describe('fonts', () => {
  const fontFiles = readdirSync(resolvePath('src/assets/fonts')).filter(name =>
    name.endsWith('.ttf'),
  );
  const toFileNames = families =>
    families.filter(Boolean).map(family => `${family}.ttf`);

  test('exist for every family that the theme names', () => {
    const families = LANGUAGES.flatMap(language =>
      (['regular', 'medium', 'semibold', 'bold'] as const).flatMap(weight => [
        createTextStyle(language, 1, 'body', weight).fontFamily,
        createTextStyle(language, 1, 'title', weight).fontFamily,
      ]),
    );
    expect(new Set(toFileNames(families))).toEqual(new Set(fontFiles));
  });

  test('are all registered in the iOS app', () => {
    expect(infoPlist.UIAppFonts).toEqual(fontFiles);
  });

  test('are registered in the iOS widget if a timeline names them', () => {
    const families = LANGUAGES.flatMap(language => {
      const style = createWidgetStyle(
        createColorAdapter(DEFAULT_SETTINGS),
        language,
      );
      return [style.headlineFont, style.labelFont, style.captionFont];
    });
    expect(
      new Set(readPlist('ios/EbbnoteWidget/Info.plist').UIAppFonts),
    ).toEqual(new Set(toFileNames(families)));
  });

  test('are in an asset directory of the Android app', () => {
    const [, directory] = readText('android/app/build.gradle').match(
      /assets\.srcDir "(.+)"/,
    );
    expect(resolvePath(`android/app/${directory}/fonts`)).toBe(
      resolvePath('src/assets/fonts'),
    );
  });
});
