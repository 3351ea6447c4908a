import ImageCropPicker from 'react-native-image-crop-picker';
import type { PhotoPicker } from '../photoPicker';
import { toFilePath } from './fileUri';

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto({ width, height, labels }) {
      try {
        // No compression option is passed: on Android each one writes another
        // copy of the photo that neither the result nor `clean` refers to.
        const { path } = await ImageCropPicker.openPicker({
          mediaType: 'photo',
          cropping: true,
          width,
          height,
          cropperToolbarTitle: labels.title,
          cropperChooseText: labels.confirm,
          cropperCancelText: labels.cancel,
        });
        return { status: 'picked', path: toFilePath(path) };
      } catch (error) {
        switch ((error as { code?: string }).code) {
          case 'E_PICKER_CANCELLED':
            return { status: 'cancelled' };
          case 'E_NO_LIBRARY_PERMISSION':
            return { status: 'permissionDenied' };
          default:
            throw error;
        }
      }
    },
    removeTemporaryFiles: () => ImageCropPicker.clean(),
  };
}
