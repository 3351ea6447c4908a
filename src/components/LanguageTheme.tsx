import { useMemo, type PropsWithChildren } from 'react';
import type { Language } from '../domain/model';
import { ThemeContext, useTheme } from '../hooks/useTheme';
import { createTheme } from '../theme';

/** Sets `children` in the typeface and line height of `language`. */
export function LanguageTheme({
  language,
  children,
}: PropsWithChildren<{ language: Language }>) {
  const theme = useTheme();
  const languageTheme = useMemo(
    () => createTheme({ ...theme, language }),
    [language, theme],
  );
  return <ThemeContext value={languageTheme}>{children}</ThemeContext>;
}
