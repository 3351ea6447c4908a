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

  it('links every Android library but the iOS widget storage', () => {
    expect(listUnlinkedLibraries('android')).toEqual([
      'react-native-shared-group-preferences',
    ]);
  });

  it('links every iOS library', () => {
    expect(listUnlinkedLibraries('ios')).toEqual([]);
  });

  it('finds the Android app', () => {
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

  it('generates the superclass that PrivacyCoverModule imports and implements', () => {
    const moduleSource = readText(`${KOTLIN_DIRECTORY}/PrivacyCoverModule.kt`);
    const [, className] = moduleSource.match(/import (\S+Spec)$/m);
    const classPath = `android/app/build/generated/source/codegen/java/${className.replaceAll('.', '/')}.java`;
    expect(
      readText(join(outputDirectory, classPath)).match(/abstract void .*/g),
    ).toEqual(['abstract void setEnabled(boolean isEnabled);']);
    expect(moduleSource).toContain(
      'override fun setEnabled(isEnabled: Boolean)',
    );
  });

  it('generates the dependency provider that AppDelegate uses', () => {
    expect(
      readdirSync(
        join(outputDirectory, 'build/generated/ios/ReactAppDependencyProvider'),
      ),
    ).toContain('RCTAppDependencyProvider.h');
  });
});
