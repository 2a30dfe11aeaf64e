import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { images } from '../../db/schema/images.ts';
import { users } from '../../db/schema/users.ts';

export async function insertImage(executor: Executor, values: typeof images.$inferInsert): Promise<string> {
  const [image] = await executor.insert(images).values(values).returning({ id: images.id });
  return image!.id;
}

export async function selectImageData(executor: Executor, imageId: string): Promise<Buffer | undefined> {
  const [image] = await executor.select({ data: images.data }).from(images).where(eq(images.id, imageId));
  return image?.data;
}

export async function isImageOwner(executor: Executor, imageId: string, ownerId: string): Promise<boolean> {
  return (await executor.$count(images, and(eq(images.id, imageId), eq(images.ownerId, ownerId)))) > 0;
}

/** Oldest first. */
export async function selectUploadTimes(executor: Executor, ownerId: string, since: Date): Promise<Date[]> {
  const rows = await executor
    .select({ createdAt: images.createdAt })
    .from(images)
    .where(and(eq(images.ownerId, ownerId), gt(images.createdAt, since)))
    .orderBy(images.createdAt);
  return rows.map((row) => row.createdAt);
}

/** Deletes the images that are neither their owner's avatar nor the photo of a meetup that they host. */
export async function deleteUnusedImages(executor: Executor, createdBefore: Date): Promise<void> {
  const urlPattern = sql`'%/images/' || images.id`;
  await executor.delete(images).where(
    and(
      lt(images.createdAt, createdBefore),
      sql`not exists (select from ${users} where users.id = images.owner_id and avatar_url like ${urlPattern})`,
      sql`not exists (select from ${events}, unnest(image_urls) url
        where host_id = images.owner_id and url like ${urlPattern})`,
    ),
  );
}

/** Removes the URLs of `ownerId`'s uploads from their meetups. A linked event's poster stays. */
export async function detachImagesFromEvents(executor: Executor, ownerId: string): Promise<void> {
  await executor
    .update(events)
    .set({
      imageUrls: sql`array(select url from unnest(image_urls) url where not exists
        (select from ${images} where owner_id = ${ownerId} and url like '%/images/' || images.id))`,
    })
    .where(eq(events.hostId, ownerId));
}
