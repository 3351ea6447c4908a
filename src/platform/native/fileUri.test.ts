import { toFilePath, toFileUri } from './fileUri';

test('decodes a file URI into a path', () => {
  expect(toFilePath('file:///cache/My%20diary.json')).toBe(
    '/cache/My diary.json',
  );
});

test('does not decode a value that is already a path', () => {
  expect(toFilePath('/cache/100%.json')).toBe('/cache/100%.json');
});

test('escapes the characters that would end the path of a URI', () => {
  expect(toFileUri('/files/a #1?.jpg')).toBe('file:///files/a%20%231%3F.jpg');
});
