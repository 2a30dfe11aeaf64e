import { and, eq, isNotNull, ne, or, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { blocks } from '../../db/schema/blocks.ts';
import { events } from '../../db/schema/events.ts';
import { messages } from '../../db/schema/messages.ts';
import { moderationCases, reports } from '../../db/schema/moderation.ts';
import { users } from '../../db/schema/users.ts';
import { canAccessRoom, isMessageVisible } from '../chat/messageVisibility.ts';
import { isAuthorVisible, isEventAccessible } from '../visibility/visibility.ts';
import type { Target } from './caseRepository.ts';
import type { NewReport, ReportReceipt } from './schemas.ts';

type TargetReference = Pick<NewReport, 'targetType' | 'targetId'>;
type ReportContent = Pick<typeof reports.$inferInsert, 'reason' | 'note'>;

const receiptColumns = { id: reports.id, status: reports.status };

/** Undefined when the target does not exist or the viewer cannot see it. */
export async function findVisibleTarget(
  transaction: Transaction,
  { targetType, targetId }: TargetReference,
  viewerId: string,
): Promise<Target | undefined> {
  const selectTarget = { user: selectUserTarget, event: selectEventTarget, message: selectMessageTarget }[
    targetType
  ];
  const [row] = await selectTarget(transaction, targetId, viewerId);
  return row && { targetType, authorId: null, eventId: null, messageId: null, ...row };
}

/** A user whom the viewer blocked is visible in the viewer's blocked list. */
function selectUserTarget(
  transaction: Transaction,
  id: string,
  viewerId: string,
): Promise<Partial<Target>[]> {
  const isInBlockedList = sql`exists (select from ${blocks} where blocker_id = ${viewerId} and blocked_id = ${id})`;
  return transaction
    .select({ authorId: users.id })
    .from(users)
    .where(
      and(
        eq(users.id, id),
        isNotNull(users.displayName),
        or(isAuthorVisible(users.id, viewerId), isInBlockedList),
      ),
    );
}

function selectEventTarget(
  transaction: Transaction,
  id: string,
  viewerId: string,
): Promise<Partial<Target>[]> {
  return transaction
    .select({ authorId: events.hostId, eventId: events.id })
    .from(events)
    .where(and(eq(events.id, id), isEventAccessible(viewerId)));
}

function selectMessageTarget(
  transaction: Transaction,
  id: string,
  viewerId: string,
): Promise<Partial<Target>[]> {
  return transaction
    .select({ authorId: messages.senderId, eventId: messages.eventId, messageId: messages.id })
    .from(messages)
    .innerJoin(events, eq(events.id, messages.eventId))
    .where(
      and(
        eq(messages.id, id),
        ne(messages.kind, 'system'),
        canAccessRoom(viewerId),
        isMessageVisible(viewerId),
      ),
    );
}

/** Undefined when the reporter has no open report on the target. */
export async function updateOpenReport(
  transaction: Transaction,
  { targetType, targetId }: TargetReference,
  reporterId: string,
  content: ReportContent,
): Promise<ReportReceipt | undefined> {
  const [receipt] = await transaction
    .update(reports)
    .set(content)
    .from(moderationCases)
    .where(
      and(
        eq(moderationCases.id, reports.caseId),
        eq(moderationCases.targetType, targetType),
        eq(moderationCases.targetId, targetId),
        eq(reports.reporterId, reporterId),
        eq(reports.status, 'open'),
      ),
    )
    .returning(receiptColumns);
  return receipt;
}

export async function upsertOpenReport(
  transaction: Transaction,
  values: typeof reports.$inferInsert,
): Promise<ReportReceipt> {
  const [receipt] = await transaction
    .insert(reports)
    .values(values)
    .onConflictDoUpdate({
      target: [reports.caseId, reports.reporterId],
      targetWhere: sql`status = 'open'`,
      set: { reason: values.reason, note: values.note },
    })
    .returning(receiptColumns);
  return receipt!;
}

/** Returns the number of reports closed. */
export async function closeOpenReports(
  transaction: Transaction,
  caseId: string,
  outcome: { status: 'actioned' | 'dismissed'; actionId: number },
): Promise<number> {
  const { rowCount } = await transaction
    .update(reports)
    .set(outcome)
    .where(and(eq(reports.caseId, caseId), eq(reports.status, 'open')));
  return rowCount ?? 0;
}

/** A report stays closed when its reporter has opened a newer one on the same target. */
export async function reopenReports(transaction: Transaction, actionId: number): Promise<void> {
  const hasNewerReport = sql`exists (select from ${reports} newer where newer.status = 'open'
    and newer.case_id = ${reports.caseId} and newer.reporter_id = ${reports.reporterId})`;
  await transaction
    .update(reports)
    .set({ status: 'open', actionId: null })
    .where(and(eq(reports.actionId, actionId), sql`not ${hasNewerReport}`));
}
