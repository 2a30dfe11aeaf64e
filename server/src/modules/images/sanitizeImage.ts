import sharp from 'sharp';
import { ProblemError } from '../../http/problem.ts';

export const MAX_IMAGE_BYTES = 1024 * 1024;
const MAX_SIDE_PIXELS = 1600;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
/** Tried in order: re-encoding a heavily compressed upload can enlarge it. */
const JPEG_QUALITIES = [82, 60, 40, 20];

/** Decodes and re-encodes a JPEG, which applies its EXIF orientation and drops all metadata. */
export async function sanitizeImage(upload: Buffer): Promise<Buffer> {
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE))
    throw new ProblemError('invalid_image', 'image must be a JPEG file');

  // metadata() reads only the header, so an oversized image is refused before any pixel is decoded.
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodingProblem);
  if (Math.max(width, height) > MAX_SIDE_PIXELS)
    throw new ProblemError(
      'invalid_image',
      `width (${width}) and height (${height}) must be <= ${MAX_SIDE_PIXELS} px`,
    );

  for (const quality of JPEG_QUALITIES) {
    const image = await sharp(upload, { limitInputPixels: MAX_SIDE_PIXELS ** 2, autoOrient: true })
      .jpeg({ quality })
      .toBuffer()
      .catch(throwDecodingProblem);
    if (image.length <= MAX_IMAGE_BYTES) return image;
  }
  throw new ProblemError('payload_too_large', `re-encoded image must be <= ${MAX_IMAGE_BYTES} bytes`);
}

function throwDecodingProblem(): never {
  throw new ProblemError('invalid_image', 'image is truncated or corrupt');
}
