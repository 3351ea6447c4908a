import { toFilePath, toFileUri } from './fileUri';

test('percent-encodes a path in its URI', () => {
  expect(toFileUri('/cache/my report.pdf')).toBe(
    'file:///cache/my%20report.pdf',
  );
});

test('decodes the path of a URI', () => {
  expect(toFilePath('file:///cache/my%20report.pdf')).toBe(
    '/cache/my report.pdf',
  );
});

test('returns a bare path unchanged', () => {
  expect(toFilePath('/cache/100%.pdf')).toBe('/cache/100%.pdf');
});
