import { useEffect, useState, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OpaqueSurface } from '../../components/ScreenBackground';
import { useAppStore } from '../../hooks/useAppStore';
import { ErrorBoundary } from '../error/ErrorBoundary';
import { CoverScreen } from './CoverScreen';
import { LockScreen } from './LockScreen';

/**
 * Wraps the navigator and the toast. They mount at the first unlock, and after that
 * they stay mounted under the lock screen, so that a form keeps its text.
 */
export function LockGate({ children }: PropsWithChildren) {
  const isLocked = useAppStore(state => state.isLocked);
  const isHidden = useAppStore(state => state.isLocked || state.isConcealed);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) {
    setHasBeenUnlocked(true);
  }

  useEffect(() => {
    if (isLocked) {
      // The keyboard would edit the hidden field, and its suggestions quote that field.
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isHidden}
        // A flattened view would be recreated when its props change, with the native screens in it.
        collapsable={false}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        {hasBeenUnlocked && children}
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          {/* The background photo is personal too. */}
          <OpaqueSurface>
            <ErrorBoundary>
              {isLocked ? <LockScreen /> : <CoverScreen />}
            </ErrorBoundary>
          </OpaqueSurface>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
