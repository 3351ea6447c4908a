import { LANGUAGES } from '../model';
import { toSearchText } from '../text';

const MIN_ABBREVIATION_LENGTH = 3;
/** Connectives, ordinal suffixes, CJK date units and the Thai era. */
const FILLER_WORDS = [
  'de',
  'del',
  'of',
  'the',
  'st',
  'nd',
  'rd',
  'th',
  'er',
  'º',
  '°',
  'feira',
  '年',
  '月',
  '日',
  '년',
  '월',
  '일',
  'พ.ศ.',
  'ค.ศ.',
];

/** A month from 1 to 12, or null for a word that a date can contain and that adds nothing. */
type WordMeaning = number | null;

let meaningsByWord: Map<string, WordMeaning> | undefined;

function normalizeWord(word: string): string {
  return toSearchText(word).replaceAll('.', '');
}

/** Returns the names of `dates` in every app language: long, short, and each prefix of the long one. */
function listNames(field: 'month' | 'weekday', dates: number[]): string[][] {
  const formats = LANGUAGES.flatMap(language =>
    ['long', 'short'].map(
      style =>
        new Intl.DateTimeFormat(language, { [field]: style, timeZone: 'UTC' }),
    ),
  );
  return dates.map(date =>
    formats.flatMap(format => {
      const name = normalizeWord(format.format(date));
      const prefixes = Array.from(name, (_, index) => name.slice(0, index));
      return [name, ...prefixes.slice(MIN_ABBREVIATION_LENGTH)];
    }),
  );
}

function createWordMeanings(): Map<string, WordMeaning> {
  const weekdayNames = listNames(
    'weekday',
    Array.from({ length: 7 }, (_, index) => Date.UTC(2023, 0, index + 1)),
  );
  const monthNames = listNames(
    'month',
    Array.from({ length: 12 }, (_, index) => Date.UTC(2023, index, 1)),
  );
  const meanings = new Map<string, WordMeaning>();
  [...FILLER_WORDS.map(normalizeWord), ...weekdayNames.flat()].forEach(word =>
    meanings.set(word, null),
  );
  monthNames.forEach((names, index) =>
    names.forEach(name => meanings.set(name, index + 1)),
  );
  // German Excel's abbreviation of März.
  return meanings.set('MRZ', 3);
}

/** Returns undefined for a word that is no part of a date. */
export function getWordMeaning(word: string): WordMeaning | undefined {
  meaningsByWord ??= createWordMeanings();
  return meaningsByWord.get(normalizeWord(word));
}
