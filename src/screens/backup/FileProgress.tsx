import FileSearch from 'lucide-react-native/icons/file-search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme';

interface FileProgressProps {
  fileName: string;
  /** From 0 to 1. */
  progress: number;
}

export function FileProgress({ fileName, progress }: FileProgressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View style={styles.center}>
      <EmptyState
        icon={FileSearch}
        title={t('backup.import.checking')}
        message={fileName}
      >
        <View
          accessible
          role="progressbar"
          aria-label={t('backup.import.checking')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.bar, { backgroundColor: colors.border }]}
        >
          <View
            style={[
              styles.bar,
              { width: `${percent}%`, backgroundColor: colors.accent },
            ]}
          />
        </View>
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, justifyContent: 'center' },
  bar: { height: spacing.sm, minWidth: spacing.sm, borderRadius: radius.pill },
});
