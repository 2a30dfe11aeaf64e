import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { images } from '../../src/db/schema/images.ts';
import { pruneAccountDataJob } from '../../src/modules/accounts/jobs.ts';
import { MAX_IMAGE_BYTES } from '../../src/modules/images/sanitizeImage.ts';
import { MAX_UPLOADS_PER_DAY } from '../../src/modules/images/service.ts';
import { addMilliseconds, DAY_MS } from '../../src/time/istanbulTime.ts';
import { createMeetup, createMember } from '../support/factories.ts';
import { createImage, postImage, uploadImage } from '../support/images.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';

const server = await startTestServer();

async function storeAndDownload(data: Buffer): Promise<Buffer> {
  const { body } = await postImage(await createMember(server), data).expect(201);
  return (await server.visitor.get(`/images/${body.id}`).expect(200)).body;
}

describe('POST /images', () => {
  it('accepts a side of exactly 1600 px', async () => {
    const image = await storeAndDownload(await createImage(1600, 1600).toBuffer());
    expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 1600, height: 1600 });
  });

  it('strips EXIF data', async () => {
    const upload = await createImage()
      .withExif({ IFD3: { GPSLatitude: '41/1 2/1 0/1' } })
      .toBuffer();
    expect((await sharp(upload).metadata()).exif).toBeDefined();
    expect((await sharp(await storeAndDownload(upload)).metadata()).exif).toBeUndefined();
  });

  it('applies the EXIF orientation to the pixels', async () => {
    const image = await storeAndDownload(
      await createImage(64, 48).withMetadata({ orientation: 6 }).toBuffer(),
    );
    expect(await sharp(image).metadata()).toMatchObject({ width: 48, height: 64 });
  });

  it('keeps a heavily compressed upload within the byte limit', async () => {
    const noise = sharp(randomBytes(1600 * 1600 * 3), { raw: { width: 1600, height: 1600, channels: 3 } });
    const image = await storeAndDownload(await noise.jpeg({ quality: 45 }).toBuffer());
    expect(image.length).toBeLessThanOrEqual(MAX_IMAGE_BYTES);
  });

  it.each([
    ['a side over 1600 px', () => createImage(10, 1601).toBuffer(), 'height (1601)'],
    ['another format', () => createImage().png().toBuffer(), 'JPEG'],
    ['a truncated file', async () => (await createImage(800, 800).toBuffer()).subarray(0, 900), 'truncated'],
  ])('refuses %s', async (_, createUpload, expectedDetail) => {
    const { body } = await postImage(await createMember(server), await createUpload()).expect(400);
    expect(body).toMatchObject({ code: 'invalid_image', detail: expect.stringContaining(expectedDetail) });
  });

  it('refuses more than 1 MB', async () => {
    await postImage(await createMember(server), Buffer.alloc(MAX_IMAGE_BYTES + 1)).expect(413);
  });

  it('names the required content type', async () => {
    const { api } = await createMember(server);
    expect((await api.post('/images').send({}).expect(400)).body.detail).toContain('image/jpeg');
  });

  it("limits a member's uploads per day", async () => {
    const member = await createMember(server);
    const row = { ownerId: member.id, data: Buffer.alloc(1), createdAt: TEST_NOW };
    await server.database.insert(images).values(Array.from({ length: MAX_UPLOADS_PER_DAY }, () => row));
    await postImage(member, await createImage().toBuffer())
      .expect(429)
      .expect('Retry-After', '86400');
  });
});

describe('GET /images/:id', () => {
  it('is cacheable and loadable from another origin', async () => {
    const { id } = await uploadImage(await createMember(server));
    expect((await server.visitor.get(`/images/${id}`)).headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': expect.stringContaining('immutable'),
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('answers an unknown id with an uncached 404', async () => {
    const { headers } = await server.visitor.get(`/images/${randomUUID()}`).expect(404);
    expect(headers['cache-control']).toBeUndefined();
  });
});

it('prunes only the images that are unused and older than a day', async () => {
  const member = await createMember(server);
  const [avatar, photo] = [await uploadImage(member), await uploadImage(member), await uploadImage(member)];
  await member.api.patch('/me').send({ avatarImageId: avatar.id });
  await createMeetup(server, member, [], { imageUrls: [photo.url] });
  server.clock.now = addMilliseconds(TEST_NOW, 2 * DAY_MS);
  const recentImage = await uploadImage(member);

  await pruneAccountDataJob.run(server.context, {});

  const rows = await server.database.select({ id: images.id }).from(images);
  expect(rows.map(({ id }) => id).sort()).toEqual([avatar.id, photo.id, recentImage.id].sort());
});
