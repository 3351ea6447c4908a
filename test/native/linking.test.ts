import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { KOTLIN_DIRECTORY, readText, resolvePath } from './projectFiles';

function runReactNative(...parameters: string[]): string {
  return execFileSync(
    process.execPath,
    [require.resolve('react-native/cli.js'), ...parameters],
    { cwd: resolvePath('.'), encoding: 'utf8', stdio: 'pipe' },
  );
}

describe('autolinking', () => {
  const config = JSON.parse(runReactNative('config'));

  function listUnlinkedLibraries(platform: 'android' | 'ios'): string[] {
    return Object.keys(dependencies).filter(
      name =>
        readdirSync(resolvePath(`node_modules/${name}`)).includes(platform) &&
        !config.dependencies[name]?.platforms[platform],
    );
  }

  test('links every Android library but the iOS widget storage', () => {
    expect(listUnlinkedLibraries('android')).toEqual([
      'react-native-shared-group-preferences',
    ]);
  });

  test('links every iOS library', () => {
    expect(listUnlinkedLibraries('ios')).toEqual([]);
  });

  test('finds the Android app', () => {
    expect(config.project.android).toMatchObject({
      applicationId: 'app.ebbnote',
      mainActivity: '.MainActivity',
    });
  });
});

describe('codegen', () => {
  let outputDirectory: string;

  beforeAll(() => {
    outputDirectory = mkdtempSync(join(tmpdir(), 'ebbnote-codegen-'));
    runReactNative(
      'codegen',
      '--platform',
      'all',
      '--outputPath',
      outputDirectory,
    );
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  test.each([
    [
      'KeyguardModule',
      'abstract boolean isDeviceSecure();',
      'override fun isDeviceSecure(): Boolean',
    ],
    [
      'PrivacyCoverModule',
      'abstract void setEnabled(boolean isEnabled);',
      'override fun setEnabled(isEnabled: Boolean)',
    ],
  ])(
    'generates the superclass that %s imports and implements',
    (moduleName, javaMethod, kotlinMethod) => {
      const moduleSource = readText(`${KOTLIN_DIRECTORY}/${moduleName}.kt`);
      const [, className] = moduleSource.match(/import (\S+Spec)$/m);
      const classPath = `android/app/build/generated/source/codegen/java/${className.replaceAll('.', '/')}.java`;
      expect(
        readText(join(outputDirectory, classPath)).match(/abstract .*\);/g),
      ).toEqual([javaMethod]);
      expect(moduleSource).toContain(kotlinMethod);
    },
  );

  test('generates the dependency provider that AppDelegate uses', () => {
    expect(
      readdirSync(
        join(outputDirectory, 'build/generated/ios/ReactAppDependencyProvider'),
      ),
    ).toContain('RCTAppDependencyProvider.h');
  });
});

test('resolves the core of Notifee only from its directory in node_modules', () => {
  const [, repositoryPath] = readText('android/build.gradle').match(
    /exclusiveContent \{[^}]*"\$rootDir\/(.+)"/,
  );
  expect(
    readText(`android/${repositoryPath}/app/notifee/core/maven-metadata.xml`),
  ).toContain('<groupId>app.notifee</groupId>');
});
