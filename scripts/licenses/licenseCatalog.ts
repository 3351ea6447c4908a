import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { listShippedPackages } from './shippedPackages';

export const CATALOG_PATH = 'src/screens/about/licenseCatalog.json';

const FONT_DIRECTORY = 'src/assets/fonts';
const FONT_LICENSE_SUFFIX = '-OFL.txt';
/** Holds `<SPDX identifier>/<library name>.txt` for code that Gradle or CocoaPods downloads. */
const NATIVE_LICENSE_DIRECTORY = 'scripts/licenses/native';
const LICENSE_FILE_PATTERN = /^licen[sc]e/i;
const COPYRIGHT_PATTERN = /^(Copyright\s|All rights reserved)/;
const TITLE_PATTERN =
  /^[#(\s]*(The )?((MIT|ISC) )?Licen[sc]e( \(MIT\))?[):]*$/i;

/** Separates the copyright notice from the terms, which many packages then have in common. */
export function parseLicenseFile(fileText: string): {
  copyright: string;
  terms: string;
} {
  const lines = fileText.split('\n').map(line => line.trim());
  // Only leading notices move. A later one belongs to the terms that follow it.
  const termsIndex = lines.findIndex(
    line =>
      line !== '' && !TITLE_PATTERN.test(line) && !COPYRIGHT_PATTERN.test(line),
  );
  return {
    copyright: lines
      .slice(0, termsIndex)
      .filter(line => COPYRIGHT_PATTERN.test(line))
      .join('\n'),
    terms: lines
      .slice(termsIndex)
      .join('\n')
      .trim()
      .split(/\n{2,}/)
      .map(paragraph => paragraph.replace(/\s+/g, ' '))
      .join('\n\n'),
  };
}

function findLicenseFile(directory: string): string | null {
  const fileName = readdirSync(directory)
    .sort()
    .find(name => LICENSE_FILE_PATTERN.test(name));
  return fileName ? join(directory, fileName) : null;
}

function listNativeLicenses(rootDirectory: string) {
  const directory = join(rootDirectory, NATIVE_LICENSE_DIRECTORY);
  return readdirSync(directory)
    .sort()
    .flatMap(license =>
      readdirSync(join(directory, license))
        .sort()
        .map(fileName => ({
          name: basename(fileName, '.txt'),
          license,
          path: join(directory, license, fileName),
        })),
    );
}

/** Each entry's `textIndex` points into `texts`, and is null if its package has no license file. */
export function createLicenseCatalog(rootDirectory: string) {
  const texts: string[] = [];

  function createEntry(name: string, license: string, path: string | null) {
    if (path === null) {
      return { name, license, copyright: '', textIndex: null };
    }
    const { copyright, terms } = parseLicenseFile(readFileSync(path, 'utf8'));
    if (!texts.includes(terms)) {
      texts.push(terms);
    }
    return { name, license, copyright, textIndex: texts.indexOf(terms) };
  }

  const fontDirectory = join(rootDirectory, FONT_DIRECTORY);
  const fonts = readdirSync(fontDirectory)
    .sort()
    .filter(fileName => fileName.endsWith(FONT_LICENSE_SUFFIX))
    .map(fileName =>
      createEntry(
        fileName
          .replace(FONT_LICENSE_SUFFIX, '')
          .replace(/([a-z])([A-Z])/g, '$1 $2'),
        'OFL-1.1',
        join(fontDirectory, fileName),
      ),
    );
  const packages = listShippedPackages(rootDirectory).map(
    ({ name, license, directory }) =>
      createEntry(
        name,
        license,
        findLicenseFile(join(rootDirectory, directory)),
      ),
  );
  const nativeLibraries = listNativeLicenses(rootDirectory).map(
    ({ name, license, path }) => createEntry(name, license, path),
  );
  return { fonts, libraries: [...packages, ...nativeLibraries], texts };
}
