import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { ProblemError } from '../../http/problem.ts';
import type { Reader } from '../events/eventCard.ts';
import type { EventDetail } from '../events/schemas.ts';
import { mapEventDetail } from '../events/service.ts';
import { insertFavourite, selectFavouriteEvents, updatePriceAlert, type FavouriteKey } from './repository.ts';

const cursorSchema = z.tuple([z.boolean(), z.int(), z.uuid()]);

export async function listFavourites(
  { database, config }: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
  reader: Reader,
): Promise<Page<EventDetail>> {
  const after = decodeCursor(cursor, cursorSchema);
  const rows = await selectFavouriteEvents(database, { userId, now: reader.now }, after, limit + 1);
  return createPage(
    rows,
    limit,
    (row) => [row.hasEnded, row.sortTime, row.id],
    (row) => mapEventDetail(row, config, reader),
  );
}

export async function addFavourite({ database, clock }: AppContext, key: FavouriteKey): Promise<void> {
  if (!(await insertFavourite(database, key, clock.getNow())))
    throw new ProblemError('not_found', `event (${key.eventId}) does not exist`);
}

/** An alert belongs to a favourite, so enabling it saves the event. */
export async function setPriceAlert(
  context: AppContext,
  key: FavouriteKey,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled) await addFavourite(context, key);
  await updatePriceAlert(context.database, key, isEnabled);
}
