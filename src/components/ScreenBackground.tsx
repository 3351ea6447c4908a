import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';

export const BackgroundPhotoContext = createContext<string | null>(null);

export function ScreenBackground() {
  const { colors } = useTheme();
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    />
  );
}
