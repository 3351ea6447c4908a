import { useTheme } from '../hooks/useTheme';
import { createTheme, type TextVariant } from '../theme';
import { AppText } from './AppText';

/** Keeps its Latin typeface in every language. */
export function Wordmark({ variant = 'title' }: { variant?: TextVariant }) {
  const theme = useTheme();
  const style = createTheme({ ...theme, language: 'en' }).getTextStyle(
    variant,
    'bold',
  );
  return (
    <AppText style={style}>
      ebb
      <AppText color="accentStrong" style={style}>
        note
      </AppText>
    </AppText>
  );
}
