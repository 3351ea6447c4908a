import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { getRecordDateRange } from '../../domain/backup/diaryRecords';
import { useLocalization } from '../../hooks/useLocalization';
import type { LoadedFile } from '../../services/backup/loadImport';
import { spacing } from '../../theme';
import { SOURCE_ICONS } from './sourceIcons';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatPeriod } from './useFormatPeriod';

interface FileSummaryProps {
  file: LoadedFile;
  fileName: string;
}

export function FileSummary({ file, fileName }: FileSummaryProps) {
  const { t, formatDate } = useLocalization();
  const formatPeriod = useFormatPeriod();
  const dateRange = useMemo(() => getRecordDateRange(file.records), [file]);
  const sourceName = t(`backup.sources.${file.source}`);
  useAnnouncement(sourceName);
  return (
    <View style={styles.summary}>
      <IconTile icon={SOURCE_ICONS[file.source]} size={56} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {sourceName}
        </AppText>
        {dateRange && <AppText>{formatPeriod(dateRange)}</AppText>}
        <AppText variant="footnote" color="textMuted">
          {file.source === 'backup'
            ? t('backup.preview.exportedOn', {
                date: formatDate(file.exportDate, 'longDate'),
              })
            : fileName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
