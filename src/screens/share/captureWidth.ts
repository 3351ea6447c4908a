const MIN_IMAGE_WIDTH_PIXELS = 1080;

/** Returns the width in points at which a view is at least 1080 pixels wide. */
export function getCaptureWidth(pixelRatio: number): number {
  return Math.ceil(MIN_IMAGE_WIDTH_PIXELS / pixelRatio);
}
