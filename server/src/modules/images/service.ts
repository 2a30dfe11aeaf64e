import type { Config } from '../../config.ts';
import type { AppContext } from '../../context.ts';
import type { Executor } from '../../db/client.ts';
import { ProblemError } from '../../http/problem.ts';
import { addMilliseconds, DAY_MS } from '../../time/istanbulTime.ts';
import { insertImage, isImageOwner, selectImageData, selectUploadTimes } from './repository.ts';
import { sanitizeImage } from './sanitizeImage.ts';

export const MAX_UPLOADS_PER_DAY = 50;

export async function uploadImage(
  { database, config, clock }: AppContext,
  ownerId: string,
  upload: Buffer,
): Promise<{ id: string; url: string }> {
  const createdAt = clock.getNow();
  const windowStart = addMilliseconds(createdAt, -DAY_MS);
  const limitingUploadTime = (await selectUploadTimes(database, ownerId, windowStart)).at(
    -MAX_UPLOADS_PER_DAY,
  );
  if (limitingUploadTime)
    throw new ProblemError('rate_limited', `limit of ${MAX_UPLOADS_PER_DAY} images per 24 h exceeded`, {
      retryAfterSeconds: Math.ceil((limitingUploadTime.getTime() - windowStart.getTime()) / 1000),
    });
  const id = await insertImage(database, { ownerId, createdAt, data: await sanitizeImage(upload) });
  return { id, url: formatImageUrl(config, id) };
}

export async function getImageData(executor: Executor, imageId: string): Promise<Buffer> {
  const data = await selectImageData(executor, imageId);
  if (!data) throw new ProblemError('not_found', `image (${imageId}) does not exist`);
  return data;
}

/** The public URL of an upload. Throws `invalid_image` unless `ownerId` uploaded it. */
export async function resolveImageUrl(
  executor: Executor,
  config: Config,
  imageId: string,
  ownerId: string,
): Promise<string> {
  if (!(await isImageOwner(executor, imageId, ownerId)))
    throw new ProblemError('invalid_image', `image (${imageId}) must be an upload of the caller`);
  return formatImageUrl(config, imageId);
}

function formatImageUrl(config: Config, imageId: string): string {
  return `${config.PUBLIC_URL}/images/${imageId.toLowerCase()}`;
}
