import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { prepareQuery, prepareStatement, type Bindable } from '../../db/prepareQuery.ts';
import { events } from '../../db/schema/events.ts';
import { canAccessRoom } from './messageVisibility.ts';

export interface RoomMember {
  eventId: string;
  userId: string;
}

const lockEventRow = prepareStatement<{ eventId: string }>(
  ({ eventId }) => sql`select from ${events} where ${events.id} = ${eventId} for no key update`,
);

/** Serialises the room's writes with each other and with joining, leaving and cancelling. */
export async function lockRoom(transaction: Transaction, eventId: string): Promise<void> {
  await lockEventRow(transaction, { eventId });
}

/** The FROM and WHERE clauses that give the room's event, or no row without room access. */
export function buildAccessibleRoomClauses({ eventId, userId }: Bindable<RoomMember>): SQL {
  return sql`from ${events} where ${events.id} = ${eventId} and ${canAccessRoom(userId)}`;
}

export const selectAccessibleRoom = prepareQuery(
  { hostId: events.hostId, status: events.status },
  buildAccessibleRoomClauses,
);
