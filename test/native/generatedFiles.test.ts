import { readFileSync } from 'node:fs';
import { createIcons } from '../../scripts/nativeAssets/icons';
import {
  createNativeStrings,
  escapeAndroidString,
} from '../../scripts/nativeAssets/nativeStrings';
import { listNativeFiles, readText, resolvePath } from './projectFiles';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

/** PNG bytes can differ between processors, so only text files are compared. */
function listStalePaths(files): string[] {
  return Object.keys(files).filter(
    path => typeof files[path] === 'string' && readText(path) !== files[path],
  );
}

test('has the output of `npm run generate:native-strings`', async () => {
  expect(listStalePaths(await createNativeStrings())).toEqual([]);
});

test('has the output of `npm run generate:icons`', () => {
  expect(listStalePaths(createIcons())).toEqual([]);
});

test.each(listNativeFiles(/AppIcon.*\.png$/))(
  '%s has no alpha channel',
  path => {
    expect(readFileSync(resolvePath(path))[PNG_COLOR_TYPE_OFFSET]).toBe(
      PNG_COLOR_TYPE_RGB,
    );
  },
);

test.each([
  ["l'app", "l\\'app"],
  ['"A" & <B>', '\\"A\\" &amp; &lt;B>'],
  ['@home?', '\\@home?'],
])('escapes %s for an Android string resource', (text, expected) => {
  expect(escapeAndroidString(text)).toBe(expected);
});
