import { useState } from 'react';
import { View } from 'react-native';
import type { Language } from '../domain/model';
import { useLocalization } from '../hooks/useLocalization';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { Icon } from './icon';
import { LanguageTheme } from './LanguageTheme';
import { ChoiceRow, LinkRow } from './Row';
import { DividedList } from './RowGroup';

interface SelectOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** The language of `label`, if it can differ from the app's. */
  language?: Language;
}

interface SelectRowProps<Value> {
  icon: Icon;
  label: string;
  /** What the row shows for `value`. */
  valueText: string;
  value: Value;
  options: readonly SelectOption<Value>[];
  onChange(value: Value): void;
}

/** A row that opens a sheet, in which one of `options` is chosen. */
export function SelectRow<Value extends string | number | null>({
  icon,
  label,
  valueText,
  value,
  options,
  onChange,
}: SelectRowProps<Value>) {
  const { t, language } = useLocalization();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  function selectValue(nextValue: Value): void {
    closeSheet();
    onChange(nextValue);
  }

  return (
    <>
      <LinkRow
        icon={icon}
        label={label}
        value={valueText}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={label}
        onClose={closeSheet}
      >
        <View role="radiogroup" aria-label={label}>
          <DividedList>
            {options.map(option => (
              <LanguageTheme
                key={String(option.value)}
                language={option.language ?? language}
              >
                <ChoiceRow
                  label={option.label}
                  value={option.detail}
                  accessibilityLanguage={option.language}
                  isSelected={option.value === value}
                  onPress={() => selectValue(option.value)}
                />
              </LanguageTheme>
            ))}
          </DividedList>
        </View>
        <Button
          variant="secondary"
          label={t('common.actions.cancel')}
          onPress={closeSheet}
        />
      </BottomSheet>
    </>
  );
}
