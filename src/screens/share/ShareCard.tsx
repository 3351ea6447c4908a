import { useMemo, type ComponentRef, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { OpaqueSurface } from '../../components/ScreenBackground';
import { Wordmark } from '../../components/Wordmark';
import { useLocalization } from '../../hooks/useLocalization';
import { ThemeContext, useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import { ShareCardBackground } from './ShareCardBackground';
import type { ShareCardContent } from './shareCardContent';
import { ShareCardDetails } from './ShareCardDetails';
import { ShareCardPhase } from './ShareCardPhase';
import { CARD_DESIGN_WIDTH, createShareCardTheme } from './shareCardTheme';

const MIN_CARD_HEIGHT = 360;
const RING_SIZE = 208;
const RING_SIZE_WITHOUT_DETAILS = 240;

interface ShareCardProps {
  content: ShareCardContent;
  /** In points. The whole layout scales with it, and the height grows with the content. */
  width: number;
  ref?: Ref<ComponentRef<typeof View>>;
}

/** An opaque rectangle: messaging apps fill transparent corners with black. */
export function ShareCard({ content, width, ref }: ShareCardProps) {
  const { t, formatDate } = useLocalization();
  const appTheme = useTheme();
  const zoom = width / CARD_DESIGN_WIDTH;
  const theme = useMemo(
    () => createShareCardTheme(appTheme, zoom),
    [appTheme, zoom],
  );
  const hasDetails =
    content.mood !== null ||
    content.symptoms.length > 0 ||
    content.isSymptomFree;
  const cardStyle = {
    width,
    minHeight: MIN_CARD_HEIGHT * zoom,
    gap: spacing.sm * zoom,
    padding: spacing.xl * zoom,
    backgroundColor: theme.colors.accentSoft,
  };
  return (
    <ThemeContext value={theme}>
      <OpaqueSurface>
        <View ref={ref} collapsable={false} style={cardStyle}>
          <ShareCardBackground />
          <View style={styles.header}>
            <Wordmark />
            <AppText variant="footnote" weight="medium">
              {formatDate(content.date, 'dayMonth')}
            </AppText>
          </View>
          <ShareCardPhase
            status={content.status}
            ringSize={
              (hasDetails ? RING_SIZE : RING_SIZE_WITHOUT_DETAILS) * zoom
            }
          />
          {content.status.phase === 'ovulation' && (
            <AppText variant="caption" align="center">
              {t('cycle.ovulationEstimate')}
            </AppText>
          )}
          {hasDetails && <ShareCardDetails content={content} zoom={zoom} />}
        </View>
      </OpaqueSurface>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
