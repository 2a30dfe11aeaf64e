export type PhotoSource = 'camera' | 'library';

type PhotoResult = { status: 'picked'; jpeg: ArrayBuffer } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** A picked photo is a JPEG of at most 1600 px and 1 MB. An avatar is cropped and smaller. */
  pickPhoto(source: PhotoSource, options: { isAvatar: boolean }): Promise<PhotoResult>;
}
