import { dependencies } from '../../package.json';
import catalog from '../../src/screens/about/licenseCatalog.json';
import { createLicenseCatalog, parseLicenseFile } from './licenseCatalog';

const libraryNames = catalog.libraries.map(library => library.name);

test('the committed catalog is current (update it with `npm run generate:licenses`)', () => {
  expect(catalog).toEqual(createLicenseCatalog(process.cwd()));
});

test('lists every production dependency', () => {
  expect(libraryNames).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

test('lists a native library under the license of its directory', () => {
  expect(catalog.libraries).toContainEqual(
    expect.objectContaining({ name: 'Hermes', license: 'MIT' }),
  );
});

test.each(['jest', 'metro', 'typeorm'])('leaves out the tool %s', name => {
  expect(libraryNames).not.toContain(name);
});

test('names the license of every library', () => {
  expect(catalog.libraries.filter(library => !library.license)).toEqual([]);
});

test('gives the same terms for files that differ in title, holder and wrapping', () => {
  const first = parseLicenseFile(
    'MIT License\n\nCopyright (c) 2020 A\n\nUse it\nfreely.\n',
  );
  const second = parseLicenseFile('Copyright 2021 B\r\n\r\nUse it freely.');
  expect([first, second]).toEqual([
    { copyright: 'Copyright (c) 2020 A', terms: 'Use it freely.' },
    { copyright: 'Copyright 2021 B', terms: 'Use it freely.' },
  ]);
});
