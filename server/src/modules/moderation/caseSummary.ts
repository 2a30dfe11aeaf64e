import { sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { events } from '../../db/schema/events.ts';
import { moderationCases } from '../../db/schema/moderation.ts';
import { selectText } from '../../text/selectText.ts';
import type { LocalizedText } from '../../vocabulary.ts';
import { eventCardColumns, mapEventCard, type EventCardRow, type Reader } from '../events/eventCard.ts';
import type { ModerationCase } from './schemas.ts';

/** The selection that `mapCase` reads, from `moderationCases` with `events` left-joined. It ignores visibility. */
export const caseColumns = {
  caseId: moderationCases.id,
  targetType: moderationCases.targetType,
  targetId: moderationCases.targetId,
  hiddenBy: moderationCases.hiddenBy,
  author: sql<ModerationCase['author']>`(
    select json_build_object('id', users.id, 'displayName', display_name, 'avatarUrl', avatar_url,
      'isSuspended', users.status = 'suspended', 'canBeSuspended', not is_moderator)
    from users where users.id = moderation_cases.author_id)`,
  event: eventCardColumns,
  description: sql<LocalizedText | null>`${events.description}`,
  messageText: sql<
    string | null
  >`(select text from messages where messages.id = moderation_cases.message_id)`,
};

export type CaseSummaryRow = Omit<SelectResultFields<typeof caseColumns>, 'event'> & {
  event: EventCardRow | null;
};

export function mapCase(row: CaseSummaryRow, reader: Reader): ModerationCase {
  const description = selectText(row.description ?? {}, reader.language)?.text ?? null;
  return {
    id: row.caseId,
    targetType: row.targetType,
    targetId: row.targetId,
    hiddenBy: row.hiddenBy,
    author: row.author,
    event: row.event && mapEventCard(row.event, reader),
    text: row.targetType === 'event' ? description : row.messageText,
  };
}
