import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface FormExit {
  /** Leaves without asking. Call it after a successful save or delete. */
  exitForm(): void;
  hasExited(): boolean;
  isConfirmingDiscard: boolean;
  discardChanges(): void;
  keepEditing(): void;
}

/** Holds back navigation away from an edited form until the user confirms. Pass the result to `FormScreen`. */
export function useFormExit(isEdited: boolean): FormExit {
  const navigation = useNavigation();
  const hasExitedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isEdited, ({ data }) => {
    if (hasExitedRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  return {
    exitForm() {
      hasExitedRef.current = true;
      navigation.goBack();
    },
    hasExited: () => hasExitedRef.current,
    isConfirmingDiscard: blockedAction !== null,
    discardChanges: () => blockedAction && navigation.dispatch(blockedAction),
    keepEditing: () => setBlockedAction(null),
  };
}
