import { mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { compileBundle, listSources, writeBundle } from './releaseBundle';

const OUTPUT_DIRECTORY = join(__dirname, '../artifacts/bundles');
const PLATFORMS = ['android', 'ios'];

const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|benchmarks|scripts)\/|^src\/.*\.test\.tsx?$/;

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
