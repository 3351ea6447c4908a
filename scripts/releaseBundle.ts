import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';
import { PROJECT_DIRECTORY } from './projectDirectory';

const HERMES_BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** hermes-compiler and hermes-engine-cli both ship one directory of executables per platform. */
export function getHermesExecutable(packagePath: string, name: string): string {
  const binaryDirectory = HERMES_BINARY_DIRECTORIES[process.platform];
  if (!binaryDirectory) {
    throw new Error(`${packagePath} has no binary for ${process.platform}`);
  }
  return join(
    PROJECT_DIRECTORY,
    'node_modules',
    packagePath,
    binaryDirectory,
    name,
  );
}

function runCommand(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** The phone builds leave minification to the Hermes compiler. */
export function writeBundle(
  platform: string,
  bundlePath: string,
  { entryFile = 'index.js', isMinified = false } = {},
): void {
  runCommand(process.execPath, [
    join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    `--minify=${isMinified}`,
    `--entry-file=${entryFile}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

export function compileBundle(bundlePath: string, bytecodePath: string): void {
  runCommand(
    getHermesExecutable('hermes-compiler/hermesc', 'hermesc'),
    // As in the phone builds, -output-source-map moves debug data out of the bytecode.
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
}

/** Returns the bundled files, relative to the project directory. */
export function listSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source =>
    relative(PROJECT_DIRECTORY, resolve(PROJECT_DIRECTORY, source))
      .split(sep)
      .join('/'),
  );
}
