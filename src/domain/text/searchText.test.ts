import { toSearchText } from './searchText';

const isMatch = (note, input) =>
  toSearchText(note).includes(toSearchText(input));

test.each([
  ['English case', 'A long WALK', 'walk'],
  ['French accents', 'Très énervée', 'enervee'],
  ['accents in the input only', 'Tres enervee', 'ÉNERVÉE'],
  ['decomposed accents', 'cafe\u0301', 'café'],
  ['German umlauts', 'Übelkeit', 'ubel'],
  ['the sharp s', 'Straße', 'STRASSE'],
  ['the capital sharp s', 'STRAẞE', 'strasse'],
  ['the Spanish tilde', 'Mañana', 'manana'],
  ['the Portuguese cedilla', 'Irritação', 'irritacao'],
  ['the Dutch ligature', 'Pĳn', 'pijn'],
  ['the Turkish dotted capital', 'İyi', 'iyi'],
  ['stacked Vietnamese accents', 'Mệt', 'met'],
  ['Greek accents and the final sigma', 'θυμός', 'ΘΥΜΟΣ'],
  ['Cyrillic case and accents', 'Всё ХОРОШО', 'все хорошо'],
  ['the French ligature', 'Mal au cœur', 'coeur'],
  ['the shape of an apostrophe', 'I didn’t sleep', "didn't"],
  ['full-width letters', 'ＰＭＳ', 'pms'],
  ['half-width katakana', 'ﾀﾞﾙｲ', 'ダルイ'],
])('ignores %s', (_difference, note, input) => {
  expect(isMatch(note, input)).toBe(true);
});

test.each([
  ['Japanese', '今日は頭痛がひどい', '頭痛'],
  ['Korean', '오늘은 두통이 심하다', '두통'],
  ['Chinese', '今天頭很痛', '很痛'],
  ['Thai', 'วันนี้ปวดหัวมาก', 'ปวดหัว'],
  ['Thai with sara am', 'ดื่มน้ำเยอะ', 'น้ำ'],
])('finds a word inside a sentence in %s', (_language, note, input) => {
  expect(isMatch(note, input)).toBe(true);
});

test.each([
  ['Thai tone marks', 'ข้าว', 'ข่าว'],
  ['Thai vowel marks', 'ดี', 'ดู'],
  ['dakuten', 'かぎ', 'かき'],
  ['handakuten', 'パ', 'ハ'],
  ['the final consonant of a Korean syllable', '밤', '바'],
])('keeps %s, which change the word', (_mark, note, input) => {
  expect(isMatch(note, input)).toBe(false);
});
