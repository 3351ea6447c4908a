import Trash from 'lucide-react-native/icons/trash';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormExit } from '../hooks/useFormExit';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';
import { InlineError } from './InlineError';
import { Screen } from './Screen';

interface Deletion {
  /** Names the header button, such as "Delete entry". */
  label: string;
  /** The confirmation's question and its explanation. */
  title: string;
  message: string;
  onConfirm(): void;
}

interface FormScreenProps {
  title: string;
  formExit: FormExit;
  onSave(): void;
  /** Stands above the Save button, where it is visible at any scroll position. */
  error?: string | null;
  /** Omit it for a new record. */
  deletion?: Deletion;
}

/** An editor: a Save button, an optional confirmed delete, and a question before edits are discarded. */
export function FormScreen({
  title,
  formExit,
  onSave,
  error,
  deletion,
  children,
}: PropsWithChildren<FormScreenProps>) {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function saveOnce(): void {
    // The button stays pressable while the screen slides out.
    if (!formExit.hasExited()) {
      onSave();
    }
  }

  return (
    <Screen
      title={title}
      headerAction={
        deletion && (
          <IconButton
            icon={Trash}
            label={deletion.label}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      footer={
        <>
          <InlineError message={error} />
          <Button label={t('common.actions.save')} onPress={saveOnce} />
        </>
      }
    >
      {children}
      {deletion && (
        <ConfirmSheet
          isDestructive
          isVisible={isConfirmingDelete}
          title={deletion.title}
          message={deletion.message}
          confirmLabel={t('common.actions.delete')}
          onConfirm={deletion.onConfirm}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      <ConfirmSheet
        isDestructive
        isVisible={formExit.isConfirmingDiscard}
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={formExit.discardChanges}
        onClose={formExit.keepEditing}
      />
    </Screen>
  );
}
