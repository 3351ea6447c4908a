import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { startTransition, useOptimistic, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { BareTextInput } from '../../components/TextField';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme';

interface SearchFieldProps {
  value: string;
  onChange(value: string): void;
}

export function SearchField({ value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [text, setText] = useOptimistic(value);
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: isFocused ? colors.textMuted : colors.border,
  };

  /** A keystroke renders only this field at once. The list follows in a transition. */
  function changeText(nextText: string): void {
    startTransition(() => {
      setText(nextText);
      onChange(nextText);
    });
  }

  return (
    <View style={[styles.field, colorStyle]}>
      <Search size={18} color={colors.textMuted} />
      <BareTextInput
        role="searchbox"
        label={t('journal.search')}
        placeholder={t('journal.search')}
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          label={t('journal.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  input: { flex: 1, minWidth: 0, minHeight: 46, padding: spacing.sm },
});
