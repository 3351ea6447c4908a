import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { InlineError } from '../../components/InlineError';
import { LinkRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ScreenFrame } from '../../components/ScreenFrame';
import { NewerSchemaError } from '../../database/migrations';
import { EffectStartError } from '../../store/effects';
import { spacing } from '../../theme';
import { FileProgress } from '../backup/FileProgress';
import { RecoveryPreview } from './RecoveryPreview';
import { useRecovery } from './useRecovery';

interface RecoveryScreenProps {
  /** The error that ended the launch. */
  error: unknown;
  /** Runs `initializeApp` again, and resolves once that has succeeded or failed. */
  onRetry(): Promise<void>;
}

/** Renders without a store or a navigator, because the launch failed. */
export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const recovery = useRecovery(onRetry);
  const [isConfirmingFreshStart, setIsConfirmingFreshStart] = useState(false);
  const { fileState } = recovery;
  const isNewerSchema = error instanceof NewerSchemaError;
  // Nothing that would replace an intact diary is offered.
  const isDiaryIntact = isNewerSchema || error instanceof EffectStartError;

  if (fileState.status === 'loaded' && fileState.file.source === 'backup') {
    return (
      <RecoveryPreview
        backup={fileState.file}
        fileName={fileState.fileName}
        recovery={recovery}
      />
    );
  }
  if (fileState.status === 'loading') {
    return (
      <ScreenFrame>
        <FileProgress
          fileName={fileState.fileName}
          progress={fileState.progress}
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      footer={
        <>
          <InlineError message={recovery.errorMessage} />
          <Button
            label={t('common.actions.tryAgain')}
            isBusy={recovery.isBusy}
            onPress={recovery.retryLaunch}
          />
        </>
      }
    >
      <View style={styles.content}>
        {isNewerSchema ? (
          <EmptyState
            icon={CircleArrowUp}
            title={t('recovery.newer.title')}
            message={t('recovery.newer.message')}
          />
        ) : (
          <EmptyState
            icon={FileExclamationPoint}
            title={t('recovery.title')}
            message={
              isDiaryIntact
                ? t('shell.renderError.message')
                : t('recovery.message')
            }
          />
        )}
        {!isDiaryIntact && (
          <>
            <RowGroup title={t('recovery.optionsTitle')}>
              <LinkRow
                icon={Upload}
                label={t('recovery.restore.label')}
                description={t('recovery.restore.description')}
                onPress={recovery.pickBackup}
              />
              <LinkRow
                icon={NotebookPen}
                label={t('recovery.freshStart.label')}
                description={t('recovery.freshStart.description')}
                onPress={() => setIsConfirmingFreshStart(true)}
              />
            </RowGroup>
            <AppText variant="footnote" color="textMuted" align="center">
              {t('recovery.preservedNote')}
            </AppText>
          </>
        )}
      </View>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirmingFreshStart}
        title={t('recovery.freshStart.title')}
        message={t('recovery.freshStart.message')}
        confirmLabel={t('recovery.freshStart.label')}
        onConfirm={recovery.startNewDiary}
        onClose={() => setIsConfirmingFreshStart(false)}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
