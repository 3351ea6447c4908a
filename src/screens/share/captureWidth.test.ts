import { getCaptureWidth } from './captureWidth';

test.each([1, 1.5, 2, 2.625, 2.75, 3, 3.5, 4])(
  'is the smallest whole width with 1080 pixels at a pixel ratio of %d',
  pixelRatio => {
    const width = getCaptureWidth(pixelRatio);
    expect(width * pixelRatio).toBeGreaterThanOrEqual(1080);
    expect((width - 1) * pixelRatio).toBeLessThan(1080);
  },
);
