import type { PhotoRequest } from '../../src/platform/photoPicker';

/** Opens the browser's file chooser. Resolves to null when the user cancels. */
export function chooseFile(accept = ''): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function createObjectUrl(bytes: Uint8Array, type = ''): string {
  return URL.createObjectURL(new Blob([Uint8Array.from(bytes)], { type }));
}

export function downloadFile(name: string, bytes: Uint8Array): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = createObjectUrl(bytes);
  link.click();
  URL.revokeObjectURL(link.href);
}

export function encodeCanvas(
  canvas: HTMLCanvasElement,
  type: string,
): Promise<Uint8Array> {
  return new Promise((resolve, reject) =>
    canvas.toBlob(
      blob =>
        blob
          ? resolve(readBlob(blob))
          : reject(new Error(`The canvas could not be encoded as ${type}`)),
      type,
    ),
  );
}

/** Crops the center of `photo` to the requested size, in place of the phone's cropper. */
export async function cropPhoto(
  photo: Blob,
  { width, height }: PhotoRequest,
): Promise<Uint8Array> {
  const image = await createImageBitmap(photo);
  const scale = Math.max(width / image.width, height / image.height);
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  canvas
    .getContext('2d')
    ?.drawImage(
      image,
      (width - image.width * scale) / 2,
      (height - image.height * scale) / 2,
      image.width * scale,
      image.height * scale,
    );
  return encodeCanvas(canvas, 'image/jpeg');
}
