import type { Executor } from '../../db/client.ts';
import {
  notifyEventChanged,
  notifyPriceAlerts,
  type ChangeCause,
  type PriceAlert,
} from '../../modules/notifications/notify.ts';
import type { EventSchedule } from '../content/chooseSchedule.ts';
import { getExpiryCutoff } from '../lifetimes.ts';
import type { ListingRow } from '../listings/listingRow.ts';
import { MATCH_WINDOW_MS } from '../matching/groupPerformances.ts';
import type { OfferUpdate } from '../prices/offerUpdates.ts';
import type { EventRow } from './eventRows.ts';

interface EventUpdate {
  stored: EventRow | undefined;
  schedule: EventSchedule;
  liveRows: ListingRow[];
  offerUpdate: OfferUpdate;
}

/** Notifies users of moves, cancellations and lower prices. The events must already be written. */
export async function announceChanges(
  transaction: Executor,
  updates: EventUpdate[],
  now: Date,
): Promise<void> {
  const alerts: PriceAlert[] = [];
  for (const update of updates) {
    if (!update.stored || (update.stored.status === 'past' && update.schedule.status !== 'scheduled'))
      continue;
    const { eventId, priceChange } = update.offerUpdate;
    if (priceChange) alerts.push({ eventId, ...priceChange });
    const changes = listChanges(update.stored, update, now);
    await notifyEventChanged(transaction, { eventId, changes, actorId: null, now });
  }
  if (alerts.length > 0) await notifyPriceAlerts(transaction, { alerts, now });
}

/** Sites differ slightly in times and venue names, so a seller that joins or leaves is not a move. */
function listChanges(stored: EventRow, { schedule, liveRows }: EventUpdate, now: Date): ChangeCause[] {
  if (schedule.status === 'cancelled') return stored.status === 'cancelled' ? [] : ['cancelled'];
  const hasListingMoved = liveRows.some((row) => row.movedAt !== null && row.movedAt > getExpiryCutoff(now));
  const startShiftMs = Math.abs(schedule.startsAt.getTime() - stored.startsAt.getTime());
  // A site may advance the start of a festival in progress every day.
  const isInProgress = stored.status === 'scheduled' && stored.startsAt <= now && stored.endsAt !== null;
  const changes: ChangeCause[] = [];
  if (!isInProgress && startShiftMs > (hasListingMoved ? 0 : MATCH_WINDOW_MS)) changes.push('time');
  if (hasListingMoved && schedule.venueId !== stored.venueId) changes.push('place');
  return changes;
}
