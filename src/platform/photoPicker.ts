export interface PhotoRequest {
  /** The crop size in pixels. */
  width: number;
  height: number;
  labels: { title: string; confirm: string; cancel: string };
}

export type PhotoResult =
  | { status: 'picked'; path: string }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

export interface PhotoPicker {
  /** The caller copies the picked file, removes it, and then calls `removeTemporaryFiles`. */
  pickPhoto(request: PhotoRequest): Promise<PhotoResult>;
  removeTemporaryFiles(): Promise<void>;
}
