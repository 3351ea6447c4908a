import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../hooks/useTheme';
import type { ReportBlock } from '../../services/report/reportDocument';
import { radius, spacing } from '../../theme';
import { PreviewCell, PreviewGrid } from './PreviewGrid';
import { PreviewTable } from './PreviewTable';

const TEXT_PROPS = {
  heading: { role: 'heading', variant: 'label' },
  lead: { variant: 'heading' },
  paragraph: { variant: 'footnote' },
  footnote: { variant: 'caption', color: 'textMuted' },
} as const;

export const PreviewBlock = memo(({ block }: { block: ReportBlock }) => {
  const { colors, hasLargeText } = useTheme();
  switch (block.type) {
    case 'heading':
    case 'lead':
    case 'paragraph':
    case 'footnote':
      return <AppText {...TEXT_PROPS[block.type]}>{block.text}</AppText>;
    case 'facts':
    case 'list': {
      const isFact = block.type === 'facts';
      const factStyle = [styles.fact, { backgroundColor: colors.surfaceMuted }];
      return (
        <View style={[styles.entries, isFact && !hasLargeText && styles.wrap]}>
          {block.entries.map(({ label, text }, index) => (
            <View key={index} accessible style={isFact && factStyle}>
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
              <AppText variant={isFact ? 'heading' : 'footnote'}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      );
    }
    case 'legend':
      return (
        <View style={[styles.entries, styles.wrap]}>
          {block.entries.map(({ label, cell }) => (
            <View key={label} accessible style={styles.legendEntry}>
              <PreviewCell cell={cell} />
              <AppText variant="caption" color="textMuted" style={styles.label}>
                {label}
              </AppText>
            </View>
          ))}
        </View>
      );
    case 'table':
      return <PreviewTable table={block} />;
    case 'grid':
      return <PreviewGrid grid={block} />;
  }
});

const styles = StyleSheet.create({
  entries: { gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap' },
  fact: {
    flexGrow: 1,
    minWidth: '45%',
    padding: spacing.md,
    borderRadius: radius.tile,
  },
  legendEntry: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
