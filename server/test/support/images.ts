import sharp from 'sharp';
import type { TestMember } from './factories.ts';

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

export const JPEG = await createImage().toBuffer();

/** A small file whose header declares 65,000 × 65,000 pixels. */
export function createOversizedJpeg() {
  const image = Buffer.from(JPEG);
  const heightOffset = image.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  image.writeUInt16BE(65_000, heightOffset);
  image.writeUInt16BE(65_000, heightOffset + 2);
  return image;
}

export function postImage(member: TestMember, data: Buffer) {
  return member.api.post('/images').type('image/jpeg').send(data);
}

export async function uploadImage(member: TestMember): Promise<{ id: string; url: string }> {
  return (await postImage(member, JPEG).expect(201)).body;
}
