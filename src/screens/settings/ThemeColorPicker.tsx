import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { THEME_COLORS, type ThemeColor } from '../../domain/model';
import { useTheme } from '../../hooks/useTheme';
import { getColors, radius } from '../../theme';

/** In a narrower window, six columns would be under the minimum touch size. */
const MIN_SIX_COLUMN_WINDOW_WIDTH = 360;

interface ThemeColorPickerProps {
  value: ThemeColor;
  onChange(themeColor: ThemeColor): void;
}

export function ThemeColorPicker({ value, onChange }: ThemeColorPickerProps) {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { width } = useWindowDimensions();
  const cellWidth = width >= MIN_SIX_COLUMN_WINDOW_WIDTH ? '16.6%' : '25%';
  return (
    <View>
      <Row
        label={t('settings.themeColor')}
        value={t(`settings.themeColors.${value}`)}
      />
      <View
        role="radiogroup"
        aria-label={t('settings.themeColor')}
        style={styles.grid}
      >
        {THEME_COLORS.map(themeColor => {
          const { accent, textOnAccent } = getColors(themeColor, colorScheme);
          const isSelected = themeColor === value;
          return (
            <Touchable
              key={themeColor}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`settings.themeColors.${themeColor}`)}
              hitSlop={0}
              onPress={() => onChange(themeColor)}
              style={[styles.cell, { width: cellWidth }]}
            >
              <View
                style={[
                  styles.outline,
                  { borderColor: isSelected ? accent : 'transparent' },
                ]}
              >
                <View style={[styles.swatch, { backgroundColor: accent }]}>
                  {isSelected && (
                    <Check size={18} strokeWidth={2.5} color={textOnAccent} />
                  )}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { height: 50, alignItems: 'center', justifyContent: 'center' },
  outline: { padding: 2, borderWidth: 2, borderRadius: radius.pill },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
