import { readFileSync } from 'node:fs';
import { join, posix } from 'node:path';

interface LockedPackage {
  dependencies?: Record<string, string>;
}

export interface ShippedPackage {
  name: string;
  license: string;
  /** Relative to the project root. */
  directory: string;
}

/** Production dependencies declare these, but they only build, debug or type the app. */
const TOOLING_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@jridgewell\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@types\/.*|@jest\/schemas|type-fest)$/,
  /^(babel-plugin-syntax-hermes-parser|hermes-compiler|metro-source-map)$/,
  /^(commander|convert-source-map|semver|tinyglobby|ws|yargs)$/,
  /^(react-devtools-core|react-refresh|sf-symbols-typescript|typeorm)$/,
];

/** Older manifests have a `licenses` array instead of `license`. */
function readLicenseName(directory: string): string {
  const manifest = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8'),
  );
  return manifest.license ?? manifest.licenses[0].type;
}

/** Returns the production dependencies and theirs, without tooling, sorted by name. */
export function listShippedPackages(rootDirectory: string): ShippedPackage[] {
  const lockedPackages: Record<string, LockedPackage> = JSON.parse(
    readFileSync(join(rootDirectory, 'package-lock.json'), 'utf8'),
  ).packages;
  const shippedPackages = new Map<string, ShippedPackage>();

  /** Follows Node's resolution: the nearest node_modules directory wins. */
  function resolveDirectory(name: string, parentDirectory: string): string {
    const directory = posix.join(parentDirectory, 'node_modules', name);
    if (directory in lockedPackages) {
      return directory;
    }
    if (parentDirectory === '.') {
      throw new Error(`package "${name}" is not in package-lock.json`);
    }
    return resolveDirectory(name, posix.dirname(parentDirectory));
  }

  function addDependencies(parentDirectory: string): void {
    const dependencies = lockedPackages[parentDirectory]?.dependencies ?? {};
    for (const name of Object.keys(dependencies)) {
      const isTooling = TOOLING_PATTERNS.some(pattern => pattern.test(name));
      if (!isTooling && !shippedPackages.has(name)) {
        const directory = resolveDirectory(name, parentDirectory);
        const license = readLicenseName(join(rootDirectory, directory));
        shippedPackages.set(name, { name, license, directory });
        addDependencies(directory);
      }
    }
  }

  addDependencies('');
  return [...shippedPackages.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}
