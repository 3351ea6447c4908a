import { useTranslation } from 'react-i18next';
import type { SheetState } from '../hooks/useSheet';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface QuestionSheetProps {
  sheet: Pick<SheetState<unknown>, 'isVisible' | 'closeSheet'>;
  title: string;
  message: string;
  /** The first one is the suggested answer. */
  answers: readonly { label: string; onPress(): void }[];
  cancelLabel?: string;
}

/** A sheet with one button for each answer. It closes before the answer is applied. */
export function QuestionSheet({
  sheet: { isVisible, closeSheet },
  title,
  message,
  answers,
  cancelLabel,
}: QuestionSheetProps) {
  const { t } = useTranslation();

  function submitAnswer(applyAnswer: () => void): void {
    // The buttons stay pressable while the sheet slides out.
    if (isVisible) {
      closeSheet();
      applyAnswer();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      message={message}
      onClose={closeSheet}
    >
      {answers.map(({ label, onPress }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={label}
          onPress={() => submitAnswer(onPress)}
        />
      ))}
      <Button
        variant="plain"
        label={cancelLabel ?? t('common.actions.cancel')}
        onPress={closeSheet}
      />
    </BottomSheet>
  );
}
