import { getFileName } from '../fakes/fakeDisk';

const FONT_URLS = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** Registers each bundled font under its file name, which is its PostScript name, as on a phone. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([path, url]) => {
      const family = getFileName(path).replace('.ttf', '');
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );
}
