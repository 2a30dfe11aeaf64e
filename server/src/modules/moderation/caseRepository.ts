import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { moderationActions, moderationCases, reports } from '../../db/schema/moderation.ts';
import { users } from '../../db/schema/users.ts';
import { lockUserMeetups } from '../accounts/deletionRepository.ts';
import { lockRoom } from '../chat/accessRepository.ts';

export type CaseRow = typeof moderationCases.$inferSelect;
export type Target = Pick<CaseRow, 'targetType' | 'authorId' | 'eventId' | 'messageId'>;

export interface CaseCounts {
  openReportCount: number;
  /** Excludes deleted accounts, or one person could sign up again after each report. */
  reporterCount: number;
  /** Hide and Suspend actions that are not undone. */
  sanctionCount: number;
}

/**
 * Serialises all reports and actions that concern the target's author. Like account deletion, it locks
 * meetups before the user.
 */
export async function lockTarget(transaction: Transaction, { authorId, eventId }: Target): Promise<void> {
  if (authorId) await lockUserMeetups(transaction, authorId);
  if (eventId) await lockRoom(transaction, eventId);
  if (authorId)
    await transaction.select({ id: users.id }).from(users).where(eq(users.id, authorId)).for('no key update');
}

export function lockCase(transaction: Transaction, caseId: string): Promise<CaseRow | undefined> {
  return lockMatchingCase(transaction, eq(moderationCases.id, caseId));
}

export function lockCaseOfAction(transaction: Transaction, actionId: number): Promise<CaseRow | undefined> {
  return lockMatchingCase(
    transaction,
    sql`${moderationCases.id} = (select case_id from ${moderationActions} where id = ${actionId})`,
  );
}

/** Reads the case again after `lockTarget`, so that it includes changes committed during the wait. */
async function lockMatchingCase(transaction: Transaction, filter: SQL): Promise<CaseRow | undefined> {
  const [unlockedCase] = await transaction.select().from(moderationCases).where(filter);
  if (!unlockedCase) return undefined;
  await lockTarget(transaction, unlockedCase);
  const [lockedCase] = await transaction.select().from(moderationCases).where(filter).for('no key update');
  return lockedCase;
}

export async function upsertCase(transaction: Transaction, target: Target): Promise<CaseRow> {
  const [row] = await transaction
    .insert(moderationCases)
    .values(target)
    // Unlike DO NOTHING, this returns the existing row.
    .onConflictDoUpdate({ target: moderationCases.targetId, set: { targetType: target.targetType } })
    .returning();
  return row!;
}

export async function selectCaseCounts(transaction: Transaction, caseId: string): Promise<CaseCounts> {
  const sanctions = transaction.$count(
    moderationActions,
    and(
      eq(moderationActions.caseId, caseId),
      ne(moderationActions.type, 'dismiss'),
      sql`${moderationActions.undoneAt} is null`,
    ),
  );
  const [counts] = await transaction
    .select({
      openReportCount: sql<number>`count(*)::int`,
      reporterCount: sql<number>`count(distinct ${reports.reporterId})::int`,
    })
    .from(reports)
    .where(and(eq(reports.caseId, caseId), eq(reports.status, 'open')));
  return { ...counts!, sanctionCount: await sanctions };
}

export async function updateHiddenBy(transaction: Transaction, { id, hiddenBy }: CaseRow): Promise<void> {
  await transaction.update(moderationCases).set({ hiddenBy }).where(eq(moderationCases.id, id));
}

/** Notes and suspension reasons are free text, which can name the user. Call it before deleting the user. */
export async function eraseModerationText(transaction: Transaction, userId: string): Promise<void> {
  const authoredCaseIds = sql`array(select id from ${moderationCases} where author_id = ${userId})`;
  await transaction
    .update(reports)
    .set({ note: null })
    .where(sql`${reports.reporterId} = ${userId} or ${reports.caseId} = any(${authoredCaseIds})`);
  await transaction
    .update(moderationActions)
    .set({ reason: null })
    .where(sql`${moderationActions.caseId} = any(${authoredCaseIds})`);
}
