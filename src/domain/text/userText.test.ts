import { countCodePoints, isWithinLength, sanitizeText } from './userText';

test('counts a character outside the basic plane once', () => {
  expect(countCodePoints('𠮷a')).toBe(2);
});

test('removes every NUL', () => {
  expect(sanitizeText('a\0b\0c')).toBe('abc');
});

test('trims the ends and keeps inner line breaks', () => {
  expect(sanitizeText(' \none\ntwo ')).toBe('one\ntwo');
});

test('accepts text at the limit', () => {
  expect(isWithinLength('𠮷'.repeat(500), 500)).toBe(true);
});

test('rejects text one code point over the limit', () => {
  expect(isWithinLength('a'.repeat(501), 500)).toBe(false);
});

test('does not count characters that sanitizing removes', () => {
  expect(isWithinLength(' ab\0 ', 2)).toBe(true);
});
