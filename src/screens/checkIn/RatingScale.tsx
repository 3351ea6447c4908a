import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { CheckInItem } from '../../domain/model';
import { useTheme } from '../../hooks/useTheme';
import { useTouchOverhang } from '../../hooks/useTouchOverhang';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

const RATINGS = [1, 2, 3, 4, 5, 6] as const;

interface RatingScaleProps {
  item: CheckInItem;
  selectedRating: number | null;
  onChange(item: CheckInItem, rating: number | null): void;
}

/** Pressing the selected rating clears it. */
export const RatingScale = memo(function RatingButtons({
  item,
  selectedRating,
  onChange,
}: RatingScaleProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const overhang = useTouchOverhang(RATINGS.length);
  const label = t(`common.checkInItems.${item}`);
  const selection = RATINGS.find(rating => rating === selectedRating);
  return (
    <View style={styles.item}>
      <View style={styles.labels}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {selection && (
          <AppText variant="footnote" color="accentStrong" weight="semibold">
            {t(`common.ratings.${selection}`)}
          </AppText>
        )}
      </View>
      <AppText variant="footnote" color="textMuted">
        {t(`checkIn.descriptions.${item}`)}
      </AppText>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.ratings, { marginHorizontal: -overhang }]}
      >
        {RATINGS.map(rating => {
          const isSelected = rating === selection;
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-checked={isSelected}
              aria-label={t('checkIn.ratingButton', {
                item: label,
                rating,
                ratingName: t(`common.ratings.${rating}`),
              })}
              onPress={() => onChange(item, isSelected ? null : rating)}
              style={[
                styles.rating,
                {
                  backgroundColor: isSelected
                    ? colors.accent
                    : colors.surfaceMuted,
                },
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'textOnAccent' : 'text'}
              >
                {rating}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
  ratings: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.sm },
  rating: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.md,
  },
});
