import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';

/** Caps the memory that the decoded photo takes on a large screen. */
const MAX_PHOTO_EDGE_PIXELS = 2400;

/** The crop has the shape of the screen, so the photo shows as the user framed it. */
function getCropSize(): { width: number; height: number } {
  const { width, height, scale } = Dimensions.get('window');
  const pixelsPerPoint = Math.min(
    scale,
    MAX_PHOTO_EDGE_PIXELS / Math.max(width, height),
  );
  return {
    width: Math.round(width * pixelsPerPoint),
    height: Math.round(height * pixelsPerPoint),
  };
}

export function useBackgroundPhotoPicker() {
  const { t } = useTranslation();
  const pickBackgroundPhoto = useAppStore(state => state.pickBackgroundPhoto);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const { isRunning, runTask } = useExclusiveTask(async () => {
    const status = await pickBackgroundPhoto({
      ...getCropSize(),
      labels: {
        title: t('settings.photo.cropTitle'),
        confirm: t('common.actions.done'),
        cancel: t('common.actions.cancel'),
      },
    });
    setIsPermissionDenied(status === 'permissionDenied');
  }, t('settings.photo.failed'));
  return { isPicking: isRunning, isPermissionDenied, pickPhoto: runTask };
}
