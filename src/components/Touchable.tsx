import { createContext, useContext } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** Holds the function that plays a haptic cue, or null while haptics are off. */
export const HapticCueContext = createContext<(() => void) | null>(null);

/** Extends a 44-point control to Android's 48. */
const DEFAULT_HIT_SLOP = 2;

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onLongPress'
> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  onLongPress?(): void;
}

/** The only pressable: it owns the pressed look and the haptic cue. Its role defaults to button. */
export function Touchable({
  style,
  onPress,
  onLongPress,
  disabled,
  ...pressableProps
}: TouchableProps) {
  const playCue = useContext(HapticCueContext);

  function addCue(handler: () => void) {
    return () => {
      playCue?.();
      handler();
    };
  }

  return (
    <Pressable
      role="button"
      hitSlop={DEFAULT_HIT_SLOP}
      disabled={disabled}
      onPress={addCue(onPress)}
      onLongPress={onLongPress && addCue(onLongPress)}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
