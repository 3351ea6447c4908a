import { createTheme } from '../../theme';
import { createShareCardTheme } from './shareCardTheme';

function createAppTheme(fontScale) {
  return createTheme({
    themeColor: 'coral',
    colorScheme: 'light',
    language: 'en',
    fontScale,
  });
}

test('ignores the system font scale', () => {
  const theme = createShareCardTheme(createAppTheme(2), 1);
  expect(theme.getTextStyle('body')).toEqual(
    createAppTheme(1).getTextStyle('body'),
  );
});

test('zooms display text beyond the cap of the system font scale', () => {
  const theme = createShareCardTheme(createAppTheme(1), 3);
  expect(theme.getTextStyle('hero')).toMatchObject({
    fontSize: 102,
    lineHeight: 114,
  });
});
