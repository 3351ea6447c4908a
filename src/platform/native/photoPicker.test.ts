import ImageCropPicker from 'react-native-image-crop-picker';
import { createPhotoPicker } from './photoPicker';

jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  clean: jest.fn(),
}));

const request = {
  width: 1170,
  height: 2532,
  labels: { title: 'Crop', confirm: 'Use', cancel: 'Cancel' },
};

function rejectPickerWith(code) {
  ImageCropPicker.openPicker.mockRejectedValue(
    Object.assign(new Error(code), { code }),
  );
}

test.each([
  { platform: 'ios', path: '/tmp/photo.jpg' },
  { platform: 'android', path: 'file:///tmp/photo.jpg' },
])('returns a bare path for the $platform result', async ({ path }) => {
  ImageCropPicker.openPicker.mockResolvedValue({ path });
  expect(await createPhotoPicker().pickPhoto(request)).toEqual({
    status: 'picked',
    path: '/tmp/photo.jpg',
  });
});

test('crops a photo to the requested size under the given labels', async () => {
  ImageCropPicker.openPicker.mockResolvedValue({ path: '/tmp/photo.jpg' });
  await createPhotoPicker().pickPhoto(request);
  expect(ImageCropPicker.openPicker).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    cropping: true,
    width: 1170,
    height: 2532,
    cropperToolbarTitle: 'Crop',
    cropperChooseText: 'Use',
    cropperCancelText: 'Cancel',
  });
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'permissionDenied'],
])('maps %s to the status %s', async (code, status) => {
  rejectPickerWith(code);
  expect(await createPhotoPicker().pickPhoto(request)).toEqual({ status });
});

test('rejects with any other error', async () => {
  rejectPickerWith('E_NO_IMAGE_DATA_FOUND');
  await expect(createPhotoPicker().pickPhoto(request)).rejects.toThrow(
    'E_NO_IMAGE_DATA_FOUND',
  );
});

test('removes the temporary files of the library', async () => {
  await createPhotoPicker().removeTemporaryFiles();
  expect(ImageCropPicker.clean).toHaveBeenCalledTimes(1);
});
