import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';

const PROJECT_DIRECTORY = join(__dirname, '..');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'artifacts/bundles');
const PLATFORMS = ['android', 'ios'];

const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|benchmarks|scripts)\/|^src\/.*\.test\.tsx?$/;

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function writeBundle(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // The phone builds leave minification to the Hermes compiler.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function compileBundle(bundlePath: string, bytecodePath: string): void {
  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  runCommand(
    join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', compiler),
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
function listSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source =>
    relative(PROJECT_DIRECTORY, resolve(PROJECT_DIRECTORY, source))
      .split(sep)
      .join('/'),
  );
}

function formatFileSize(path: string): string {
  return `${(statSync(path).size / 1e6).toFixed(2)} MB`;
}

function checkBundle(platform: string): void {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  writeBundle(platform, bundlePath);

  const sources = listSources(`${bundlePath}.map`);
  // Guards the next check against a change in the source map's path format.
  if (!sources.includes('src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list src/App.tsx`);
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
    );
  }

  compileBundle(bundlePath, bytecodePath);
  console.log(
    `${platform}: ${sources.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of Hermes bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
PLATFORMS.forEach(checkBundle);
