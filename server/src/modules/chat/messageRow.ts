import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { getTableColumns, sql } from 'drizzle-orm';
import { messages } from '../../db/schema/messages.ts';
import { selectHidingCause } from '../visibility/visibility.ts';
import type { ChatMessage, RemovedMessage } from './schemas.ts';

/** The selection that `mapMessage` reads. It also works in a RETURNING clause. */
export const messageColumns = {
  ...getTableColumns(messages),
  senderName: sql<string | null>`(select display_name from users where users.id = messages.sender_id)`,
  senderAvatarUrl: sql<string | null>`(select avatar_url from users where users.id = messages.sender_id)`,
  hiddenBy: selectHidingCause('messages'),
};

export type MessageRow = SelectResultFields<typeof messageColumns>;

export function mapMessage(row: MessageRow): ChatMessage {
  return {
    id: row.id,
    eventId: row.eventId,
    sequence: row.sequence,
    changeSequence: row.changeSequence,
    kind: row.kind,
    clientMessageId: row.clientMessageId,
    senderId: row.senderId,
    senderName: row.senderName,
    senderAvatarUrl: row.senderAvatarUrl,
    text: row.text,
    systemCode: row.systemCode,
    lat: row.lat,
    lng: row.lng,
    confirmed: row.isConfirmed,
    hidden: row.isHidden,
    hiddenBy: row.hiddenBy,
    createdAt: row.createdAt.toISOString(),
  };
}

export function mapRemovedMessage({ id, eventId, sequence, changeSequence }: MessageRow): RemovedMessage {
  return { id, eventId, sequence, changeSequence, kind: 'removed' };
}
