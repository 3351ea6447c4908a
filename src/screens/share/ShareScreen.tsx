import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../hooks/useTheme';
import { radius, SCREEN_PADDING } from '../../theme';
import { getCaptureWidth } from './captureWidth';
import { ShareCard } from './ShareCard';
import { CARD_DESIGN_WIDTH } from './shareCardTheme';
import { ShareNotice } from './ShareNotice';
import { ShareOptions } from './ShareOptions';
import { useShareCard } from './useShareCard';

const PREVIEW_BORDER_WIDTH = 1;

export function ShareScreen() {
  const { t } = useTranslation();
  const { colors, hasLargeText } = useTheme();
  const { width, scale } = useWindowDimensions();
  const { records, content, captureRef, isSharing, shareCard } = useShareCard();
  const previewWidth = Math.min(
    CARD_DESIGN_WIDTH,
    width - 2 * (SCREEN_PADDING + PREVIEW_BORDER_WIDTH),
  );
  const captureWidth = getCaptureWidth(scale);
  const footer = (
    <>
      {!hasLargeText && <ShareNotice />}
      <Button
        label={t('share.action')}
        icon={ShareIcon}
        isBusy={isSharing}
        onPress={shareCard}
      />
    </>
  );
  return (
    <Screen title={t('share.title')} footer={footer}>
      <View style={[styles.preview, { borderColor: colors.border }]}>
        <ShareCard content={content} width={previewWidth} />
      </View>
      {hasLargeText && <ShareNotice />}
      <ShareOptions records={records} />
      {/* Scaling a capture of the preview would blur it, so a full-size copy is laid out off screen. */}
      <View
        aria-hidden
        style={[styles.offScreen, { left: -(captureWidth + width) }]}
      >
        <ShareCard ref={captureRef} content={content} width={captureWidth} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: PREVIEW_BORDER_WIDTH,
    borderRadius: radius.card,
  },
  // Anchored at the bottom, so that its height never extends the scrollable content.
  offScreen: { position: 'absolute', bottom: 0 },
});
