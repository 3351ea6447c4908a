import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { IconTile } from '../../components/IconTile';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme';

/** The cropped photo in the shape of a phone screen, or the theme color without one. */
export function BackgroundPreview({ photoUri }: { photoUri: string | null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('settings.photo.preview')}
      style={[
        styles.frame,
        { backgroundColor: colors.accentSoft, borderColor: colors.border },
      ]}
    >
      {photoUri === null ? (
        <IconTile icon={ImagePlus} size={64} backgroundColor={colors.surface} />
      ) : (
        <Image
          aria-hidden
          source={{ uri: photoUri }}
          resizeMode="cover"
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 168,
    height: 340,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 4,
    borderRadius: radius.sheet,
  },
});
