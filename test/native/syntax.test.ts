import {
  listNativeFiles,
  parseXml,
  readPlist,
  readText,
  readXml,
} from './projectFiles';
import { listSyntaxErrors, parseSource, readSourceTree } from './sourceTree';

describe('the parsers', () => {
  test.each([
    ['swift', 'struct Entry { let date: }'],
    ['swift', 'func load() { print(1 }'],
    ['kotlin', 'class Entry { fun load( {} }'],
  ] as const)('find the error in the %s source "%s"', (language, source) => {
    expect(listSyntaxErrors(parseSource(language, source))).not.toEqual([]);
  });

  test('reject an unclosed XML element', () => {
    expect(() => parseXml('<dict><key>a</dict>')).toThrow();
  });
});

test.each(listNativeFiles(/\.(swift|kt)$/))('%s has no syntax error', path => {
  expect(listSyntaxErrors(readSourceTree(path))).toEqual([]);
});

test.each(listNativeFiles(/\.(xml|svg|storyboard|xcscheme)$/))(
  '%s is well-formed XML',
  path => {
    expect(() => readXml(path)).not.toThrow();
  },
);

test.each(listNativeFiles(/\.(plist|entitlements|xcprivacy)$/))(
  '%s is a property list',
  path => {
    expect(() => readPlist(path)).not.toThrow();
  },
);

test.each(listNativeFiles(/\.(json|xcstrings)$/))('%s is JSON', path => {
  expect(() => JSON.parse(readText(path))).not.toThrow();
});
