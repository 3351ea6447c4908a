import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { countCodePoints, sanitizeText } from '../domain/text';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Field, useInputStyle, type FieldProps } from './Field';

interface BareTextInputProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
}

/** A themed input with no frame. */
export function BareTextInput({
  label,
  style,
  ...inputProps
}: BareTextInputProps) {
  const { colors, colorScheme, getTextStyle } = useTheme();
  const { lineHeight, ...fontStyle } = getTextStyle('body');
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      autoComplete="off"
      importantForAutofill="no"
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      style={[
        fontStyle,
        // A line height moves a single line of text off center on iOS.
        inputProps.multiline && { lineHeight },
        { color: colors.text },
        styles.input,
        style,
      ]}
      {...inputProps}
    />
  );
}

interface TextFieldProps
  extends Omit<BareTextInputProps, 'onFocus' | 'onBlur'>, FieldProps {
  value: string;
  /** In code points. Longer text is kept and reported, never cut. */
  maxLength?: number;
}

export function TextField({
  error,
  maxLength = Infinity,
  placeholder,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(sanitizeText(inputProps.value));
  const isTooLong = length > maxLength;
  const message = isTooLong
    ? t('common.textTooLong', { count: length - maxLength })
    : error;
  const inputStyle = useInputStyle(Boolean(message), isFocused);
  const { hasLargeText } = useTheme();
  // One line of large text would cut the placeholder off.
  const isPlaceholderAbove = hasLargeText && !inputProps.multiline;

  return (
    <Field label={inputProps.label} error={message}>
      {isPlaceholderAbove && placeholder !== undefined && (
        <AppText variant="caption" color="textMuted">
          {placeholder}
        </AppText>
      )}
      <BareTextInput
        placeholder={isPlaceholderAbove ? undefined : placeholder}
        style={[inputStyle, inputProps.multiline && styles.multiline]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {maxLength !== Infinity && (
        <AppText
          variant="caption"
          color={isTooLong ? 'danger' : 'textMuted'}
          align="right"
        >
          {`${length}/${maxLength}`}
        </AppText>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // The frame's border shows the focus.
  input: { outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 120, maxHeight: 240, textAlignVertical: 'top' },
});
