import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getMaxMoodLevel,
  getMoodName,
  MOOD_KINDS,
  MOOD_NAMES,
  type Mood,
} from '../domain/model';
import { useTheme } from '../hooks/useTheme';
import { getMoodColor, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { getMoodTint, MoodIcon } from './MoodIcon';
import { TileGrid } from './TileGrid';
import { Touchable } from './Touchable';

interface MoodButtonProps {
  mood: Mood;
  /** Undefined when the button is an action and not a choice. */
  isSelected?: boolean;
  onPress(mood: Mood): void;
}

function MoodButton({ mood, isSelected, onPress }: MoodButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t(`common.moods.${getMoodName(mood)}`);
  const label = t('entries.moodButton', {
    mood: name,
    kind: t(`common.moodKinds.${mood.kind}`),
    level: mood.level,
    maxLevel: getMaxMoodLevel(mood.kind),
  });
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress(mood)}
      style={[styles.button, { backgroundColor: getMoodTint(colors, mood) }]}
    >
      <MoodIcon mood={mood} />
      <AppText
        variant="caption"
        weight="semibold"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {name}
      </AppText>
      {isSelected && (
        <View
          style={[
            styles.selection,
            { borderColor: getMoodColor(colors, mood) },
          ]}
        />
      )}
    </Touchable>
  );
}

interface MoodPickerProps {
  /** Omit it to make the buttons actions. Null means that nothing is chosen yet. */
  selectedMood?: Mood | null;
  onPress(mood: Mood): void;
}

export const MoodPicker = memo(function MoodPickerRows({
  selectedMood,
  onPress,
}: MoodPickerProps) {
  const { t } = useTranslation();

  function getIsSelected({ kind, level }: Mood): boolean | undefined {
    return selectedMood === undefined
      ? undefined
      : selectedMood?.kind === kind && selectedMood.level === level;
  }

  return MOOD_KINDS.map(kind => (
    <View key={kind} style={styles.kind}>
      <AppText variant="overline" color="textMuted">
        {t(`common.moodKinds.${kind}`)}
      </AppText>
      <TileGrid minTileWidth={52} maxColumnCount={getMaxMoodLevel(kind)}>
        {MOOD_NAMES[kind].map((name, index) => {
          const mood = { kind, level: index + 1 };
          return (
            <MoodButton
              key={name}
              mood={mood}
              isSelected={getIsSelected(mood)}
              onPress={onPress}
            />
          );
        })}
      </TileGrid>
    </View>
  ));
});

const styles = StyleSheet.create({
  kind: { gap: 6 },
  button: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
  selection: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: radius.tile,
  },
});
