export function BackgroundPhotoScreen() {
  return null;
}
