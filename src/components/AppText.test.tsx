import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { ThemeContext } from '../hooks/useTheme';
import { createTheme } from '../theme';
import { AppText } from './AppText';

const theme = createTheme({
  themeColor: 'coral',
  colorScheme: 'light',
  language: 'en',
  fontScale: 1,
});

function readRenderedStyle(props) {
  render(
    <ThemeContext value={theme}>
      <AppText {...props}>Text</AppText>
    </ThemeContext>,
  );
  return StyleSheet.flatten(screen.getByText('Text').props.style);
}

test('text has the line height of its variant', () => {
  expect(readRenderedStyle({ variant: 'caption' }).lineHeight).toBe(
    theme.getTextStyle('caption').lineHeight,
  );
});

test('text with adjustsFontSizeToFit has no line height', () => {
  expect(readRenderedStyle({ adjustsFontSizeToFit: true })).not.toHaveProperty(
    'lineHeight',
  );
});
