import { createContext, useContext, type PropsWithChildren } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme';
import {
  getTextColorOverPhoto,
  PHOTO_SCRIM_OPACITY,
} from '../theme/photoScrim';

/** The URI of the photo that shows behind the subtree, or null. */
export const BackgroundPhotoContext = createContext<string | null>(null);

/** Wraps the content of anything with an opaque fill, whose text keeps its own colors over a photo. */
export function OpaqueSurface({ children }: PropsWithChildren) {
  return (
    <BackgroundPhotoContext value={null}>{children}</BackgroundPhotoContext>
  );
}

/** Returns `colorName`, or a stronger color where the text stands directly on a photo. */
export function useReadableTextColor(colorName: ColorName): ColorName {
  const isOverPhoto = useContext(BackgroundPhotoContext) !== null;
  return isOverPhoto ? getTextColorOverPhoto(colorName) : colorName;
}

/** Fills its parent with the background color, and with the user's photo under a scrim of that color. */
export function ScreenBackground() {
  const { colors, colorScheme } = useTheme();
  const photoUri = useContext(BackgroundPhotoContext);
  const fillStyle = [
    StyleSheet.absoluteFill,
    { backgroundColor: colors.background },
  ];
  return (
    <View aria-hidden style={fillStyle}>
      {photoUri !== null && (
        <>
          <Image
            testID="background-photo"
            source={{ uri: photoUri }}
            resizeMode="cover"
            // Android would fade the photo in on every pushed screen.
            fadeDuration={0}
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
          <View
            style={[fillStyle, { opacity: PHOTO_SCRIM_OPACITY[colorScheme] }]}
          />
        </>
      )}
    </View>
  );
}
