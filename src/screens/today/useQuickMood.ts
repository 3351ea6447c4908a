import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { getMoodName, type Mood } from '../../domain/model';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useAttemptWrite } from '../../hooks/useAttemptWrite';

/** Returns a function that saves a mood for now, then offers to add a note or undo. */
export function useQuickMood(): (mood: Mood) => void {
  const store = useAppStoreApi();
  const navigation = useNavigation();
  const attemptWrite = useAttemptWrite();

  return useCallback(
    mood =>
      attemptWrite(() => {
        const {
          logMood,
          deleteMoodEntry,
          showToast,
          localization: { t },
        } = store.getState();
        const entryId = logMood(mood);
        showToast({
          message: t('entries.moodSaved', {
            mood: t(`common.moods.${getMoodName(mood)}`),
          }),
          actions: [
            {
              label: t('entries.addNote'),
              onPress: () =>
                navigation.navigate('MoodEditor', { entryId, focusNote: true }),
            },
            {
              label: t('common.actions.undo'),
              onPress: () => attemptWrite(() => deleteMoodEntry(entryId)),
            },
          ],
        });
      }),
    [attemptWrite, navigation, store],
  );
}
