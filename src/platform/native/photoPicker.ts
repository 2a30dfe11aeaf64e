import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker } from '../photoPicker';

const MAX_PHOTO_SIDE_PIXELS = 1600;
const MAX_AVATAR_SIDE_PIXELS = 512;
const MAX_PHOTO_BYTES = 1_000_000;
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2, 0.1];

/** Access to the temporary files that the picker and the encoder write. */
export interface TemporaryFiles {
  readFile(uri: string): Promise<ArrayBuffer>;
  deleteFile(uri: string): void;
}

export function createPhotoPicker(files: TemporaryFiles): PhotoPicker {
  return {
    async pickPhoto(source, { isAvatar }) {
      // The system's library picker needs no permission.
      if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
        return { status: 'denied' };

      const launchPicker =
        source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
      const { assets } = await launchPicker({
        mediaTypes: 'images',
        allowsEditing: isAvatar,
        aspect: [1, 1],
      });
      const uri = assets?.[0]?.uri;
      if (!uri) return { status: 'cancelled' };
      try {
        const image = await loadScaledImage(uri, isAvatar ? MAX_AVATAR_SIDE_PIXELS : MAX_PHOTO_SIDE_PIXELS);
        return { status: 'picked', jpeg: await encodeJpeg(image, files) };
      } finally {
        files.deleteFile(uri);
      }
    },
  };
}

/** Measures the decoded image, because the picker may report a size of 0. */
async function loadScaledImage(uri: string, maxSidePixels: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  if (Math.max(image.width, image.height) <= maxSidePixels) return image;
  return context
    .resize(image.width >= image.height ? { width: maxSidePixels } : { height: maxSidePixels })
    .renderAsync();
}

async function encodeJpeg(image: ImageRef, files: TemporaryFiles): Promise<ArrayBuffer> {
  for (const compress of JPEG_QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const jpeg = await files.readFile(uri);
    files.deleteFile(uri);
    if (jpeg.byteLength <= MAX_PHOTO_BYTES) return jpeg;
  }
  throw new Error(`encoded photo must be <= ${MAX_PHOTO_BYTES} bytes`);
}
