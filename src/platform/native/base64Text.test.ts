import { decodeBase64Text, encodeBase64Text } from './base64Text';

const TEXTS = ['', 'März 日記 🌊', '100% %41 %u0041 a+b', '\uFEFFa\r\n\0'];

test.each(TEXTS)('encodes %j as UTF-8', text => {
  expect(encodeBase64Text(text)).toBe(Buffer.from(text).toString('base64'));
});

test.each(TEXTS)('decodes %j from UTF-8', text => {
  expect(decodeBase64Text(Buffer.from(text).toString('base64'))).toBe(text);
});

test('rejects bytes that are not UTF-8', () => {
  const base64 = Buffer.from('März', 'latin1').toString('base64');
  expect(() => decodeBase64Text(base64)).toThrow(URIError);
});
