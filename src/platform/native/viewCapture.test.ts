import { captureRef } from 'react-native-view-shot';
import { createViewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const view = {};

test.each([
  { platform: 'ios', result: '/tmp/snapshot.png' },
  { platform: 'android', result: 'file:///tmp/snapshot.png' },
])('returns a bare path for the $platform result', async ({ result }) => {
  captureRef.mockResolvedValue(result);
  expect(await createViewCapture().capturePng(view)).toBe('/tmp/snapshot.png');
});

test('captures a PNG file without resizing it', async () => {
  captureRef.mockResolvedValue('/tmp/snapshot.png');
  await createViewCapture().capturePng(view);
  expect(captureRef).toHaveBeenLastCalledWith(view, {
    format: 'png',
    result: 'tmpfile',
  });
});

test('rejects when the library throws synchronously', async () => {
  captureRef.mockImplementation(() => {
    throw new Error('RNViewShot is undefined');
  });
  await expect(createViewCapture().capturePng(view)).rejects.toThrow(
    'RNViewShot is undefined',
  );
});
