import { useTranslation } from 'react-i18next';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';

interface ConfirmSheetProps extends BottomSheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called once, after `onClose`. */
  onConfirm(): void;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function confirm(): void {
    // The button stays pressable while the sheet slides out.
    if (sheetProps.isVisible) {
      sheetProps.onClose();
      onConfirm();
    }
  }

  return (
    <BottomSheet {...sheetProps}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={confirm}
      />
      <Button
        label={cancelLabel ?? t('common.actions.cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </BottomSheet>
  );
}
