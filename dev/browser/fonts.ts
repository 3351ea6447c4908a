import { getFileName } from '../fakes/fakeDisk';

const FONT_URLS = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/**
 * Declares each bundled font under its file name, which is its PostScript name, as on a phone.
 * They go in a style sheet because html2canvas copies style sheets, and not `document.fonts`.
 */
export async function loadFonts(): Promise<void> {
  const style = document.createElement('style');
  style.textContent = Object.entries(FONT_URLS)
    .map(([path, url]) => {
      const family = getFileName(path).replace('.ttf', '');
      return `@font-face { font-family: "${family}"; src: url("${url}"); }`;
    })
    .join('\n');
  document.head.append(style);
  await Promise.all([...document.fonts].map(font => font.load()));
}
