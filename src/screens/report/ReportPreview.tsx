import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { LanguageTheme } from '../../components/LanguageTheme';
import { useAdapters } from '../../hooks/useAdapters';
import type { ReportDocument } from '../../services/report/reportDocument';
import { spacing } from '../../theme';
import { PreviewBlock } from './PreviewBlock';

/** Shows one part at a time, because a grid has up to a thousand cells. */
export function ReportPreview({
  reportDocument: { language, summary, details },
}: {
  reportDocument: ReportDocument;
}) {
  const { t } = useTranslation();
  const { accessibility } = useAdapters();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const parts = [summary, ...details];
  const partIndex = Math.min(requestedIndex, parts.length - 1);
  const { title, subtitle, blocks } = parts[partIndex]!;

  function showPart(index: number): void {
    setRequestedIndex(index);
    accessibility.announce(parts[index]!.title);
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {t('report.preview.title')}
          </AppText>
          <AppText variant="footnote" color="textMuted">
            {t('report.preview.position', {
              current: partIndex + 1,
              total: parts.length,
            })}
          </AppText>
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t('report.preview.previous')}
          disabled={partIndex === 0}
          onPress={() => showPart(partIndex - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('report.preview.next')}
          disabled={partIndex === parts.length - 1}
          onPress={() => showPart(partIndex + 1)}
        />
      </View>
      <LanguageTheme language={language}>
        <Card key={partIndex} accessibilityLanguage={language}>
          <View style={styles.partTitles}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText variant="footnote" color="textMuted">
              {subtitle}
            </AppText>
          </View>
          <Divider />
          {blocks.map((block, index) => (
            <PreviewBlock key={index} block={block} />
          ))}
        </Card>
      </LanguageTheme>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  partTitles: { gap: spacing.xs },
});
