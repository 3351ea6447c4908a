import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** False in a preloaded tab until the user first opens it. */
export function useHasBeenFocused(): boolean {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) {
    setHasBeenFocused(true);
  }
  return hasBeenFocused;
}
