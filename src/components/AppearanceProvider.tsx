import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import type { Settings } from '../domain/model';
import { useAccessibilityState } from '../hooks/useAccessibilityState';
import { LocalizationContext } from '../hooks/useLocalization';
import { ThemeContext } from '../hooks/useTheme';
import type { Localization } from '../i18n/localization';
import { createTheme } from '../theme';

interface AppearanceProviderProps extends Pick<
  Settings,
  'themeColor' | 'darkMode'
> {
  localization: Localization;
}

/** Provides the theme and the language. It needs no store, so the recovery screen can use it. */
export function AppearanceProvider({
  themeColor,
  darkMode,
  localization,
  children,
}: PropsWithChildren<AppearanceProviderProps>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = darkMode === 'system' ? systemScheme : darkMode;
  const { fontScale } = useAccessibilityState();
  const { language } = localization;
  const theme = useMemo(
    () => createTheme({ themeColor, colorScheme, language, fontScale }),
    [themeColor, colorScheme, language, fontScale],
  );
  return (
    <I18nextProvider i18n={localization.i18n}>
      <LocalizationContext value={localization}>
        <ThemeContext value={theme}>
          <StatusBar
            barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
          />
          {children}
        </ThemeContext>
      </LocalizationContext>
    </I18nextProvider>
  );
}
