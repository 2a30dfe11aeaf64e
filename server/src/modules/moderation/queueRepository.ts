import { countDistinct, eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { messages } from '../../db/schema/messages.ts';
import { moderationCases, reports } from '../../db/schema/moderation.ts';
import { messageColumns, type MessageRow } from '../chat/messageRow.ts';
import { selectUserName } from './actionRepository.ts';
import { caseColumns, type CaseSummaryRow } from './caseSummary.ts';
import type { OpenReport } from './schemas.ts';

const MAX_LISTED_REPORT_COUNT = 20;
const NEIGHBOUR_COUNT = 2;
const LATEST_MESSAGE_COUNT = 5;

/** `[isVisible, firstReportedAt, caseId]`, which puts hidden targets first. */
type QueueSortKey = [boolean, string, string];

type QueueRow = CaseSummaryRow & { firstReportedAt: Date; reportCount: number; reports: OpenReport[] };

export function selectQueue(
  executor: Executor,
  after: QueueSortKey | undefined,
  rowCount: number,
): Promise<QueueRow[]> {
  const openReports = sql`(select case_id, count(*)::int as report_count, min(created_at) as first_reported_at
    from ${reports} where status = 'open' group by case_id) open_reports`;
  const sortKey = sql`${moderationCases.hiddenBy} is null, first_reported_at, ${moderationCases.id}`;
  return executor
    .select({
      ...caseColumns,
      firstReportedAt: sql`first_reported_at`.mapWith(reports.createdAt),
      reportCount: sql<number>`report_count`,
      reports: sql<OpenReport[]>`(
        select json_agg(json_build_object('id', listed.id, 'reporterName', ${selectUserName(sql`reporter_id`)},
          'reason', reason, 'note', note, 'createdAt', listed.created_at) order by listed.created_at, listed.id)
        from (select * from reports where case_id = moderation_cases.id and status = 'open'
              order by created_at, id limit ${MAX_LISTED_REPORT_COUNT}) listed)`,
    })
    .from(moderationCases)
    .innerJoin(openReports, sql`open_reports.case_id = ${moderationCases.id}`)
    .leftJoin(events, eq(events.id, moderationCases.eventId))
    .where(after && sql`(${sortKey}) > (${after[0]}, ${after[1]}, ${after[2]})`)
    .orderBy(sortKey)
    .limit(rowCount);
}

export async function countOpenCases(executor: Executor): Promise<number> {
  const [row] = await executor
    .select({ caseCount: countDistinct(reports.caseId) })
    .from(reports)
    .where(eq(reports.status, 'open'));
  return row?.caseCount ?? 0;
}

const reportedSequence = sql`(select sequence from messages reported where reported.id = moderation_cases.message_id)`;
const roomMessageIds = sql`select id from messages nearby where nearby.event_id = moderation_cases.event_id and kind <> 'system'`;

const neighbourIds = sql`array(
  (${roomMessageIds} and sequence <= ${reportedSequence} order by sequence desc limit ${NEIGHBOUR_COUNT + 1})
  union all (${roomMessageIds} and sequence > ${reportedSequence} order by sequence limit ${NEIGHBOUR_COUNT}))`;

/** Limited to rooms that a reporter attended, so that a report opens no unrelated conversation. */
const latestAuthoredIds = sql`array(
  select id from messages authored where sender_id = moderation_cases.author_id and kind <> 'system'
    and authored.event_id in (select attendances.event_id from reports join attendances on user_id = reporter_id
                              where case_id = moderation_cases.id and reports.status = 'open')
  order by created_at desc, sequence desc limit ${LATEST_MESSAGE_COUNT})`;

/** The messages that give the cases their context, oldest first. */
export function selectContextMessages(
  executor: Executor,
  caseIds: string[],
): Promise<(MessageRow & { caseId: string })[]> {
  const messageIds = sql`case ${moderationCases.targetType}
    when 'message' then ${neighbourIds} when 'user' then ${latestAuthoredIds} end`;
  return executor
    .select({ ...messageColumns, caseId: moderationCases.id })
    .from(moderationCases)
    .innerJoin(messages, sql`${messages.id} = any(${messageIds})`)
    .where(inArray(moderationCases.id, caseIds))
    .orderBy(messages.createdAt, messages.sequence);
}
