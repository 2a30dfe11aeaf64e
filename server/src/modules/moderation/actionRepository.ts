import { and, desc, eq, getTableColumns, isNull, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { moderationActions, moderationCases } from '../../db/schema/moderation.ts';
import { caseColumns, type CaseSummaryRow } from './caseSummary.ts';

type ActionRow = typeof moderationActions.$inferSelect;
export type ActionSummaryRow = CaseSummaryRow & {
  action: ActionRow;
  moderatorName: string | null;
  undoneByName: string | null;
};

export function selectUserName(userId: SQLWrapper): SQL<string | null> {
  return sql`(select display_name from users where users.id = ${userId})`;
}

export async function insertAction(
  transaction: Transaction,
  values: typeof moderationActions.$inferInsert,
): Promise<number> {
  const [action] = await transaction.insert(moderationActions).values(values).returning();
  return action!.id;
}

/** Undefined when the action was already undone. */
export async function markActionUndone(
  transaction: Transaction,
  actionId: number,
  undo: Pick<ActionRow, 'undoneById' | 'undoneAt'>,
): Promise<ActionRow | undefined> {
  const [action] = await transaction
    .update(moderationActions)
    .set(undo)
    .where(and(eq(moderationActions.id, actionId), isNull(moderationActions.undoneAt)))
    .returning();
  return action;
}

/** The latest Suspend action against the user that is not undone. */
export async function selectActiveSuspension(
  executor: Executor,
  userId: string,
): Promise<Pick<ActionRow, 'reason'> | undefined> {
  const [action] = await executor
    .select({ reason: moderationActions.reason })
    .from(moderationActions)
    .innerJoin(moderationCases, eq(moderationCases.id, moderationActions.caseId))
    .where(
      and(
        eq(moderationCases.authorId, userId),
        eq(moderationActions.type, 'suspend'),
        isNull(moderationActions.undoneAt),
      ),
    )
    .orderBy(desc(moderationActions.id))
    .limit(1);
  return action;
}

export async function selectAction(executor: Executor, actionId: number): Promise<ActionSummaryRow> {
  const [row] = await selectActionSummaries(executor, eq(moderationActions.id, actionId), 1);
  return row!;
}

/** Newest first, before the action with id `beforeId` if one is given. */
export function selectActions(
  executor: Executor,
  beforeId: number | undefined,
  rowCount: number,
): Promise<ActionSummaryRow[]> {
  const filter = beforeId === undefined ? undefined : lt(moderationActions.id, beforeId);
  return selectActionSummaries(executor, filter, rowCount);
}

function selectActionSummaries(
  executor: Executor,
  filter: SQL | undefined,
  rowCount: number,
): Promise<ActionSummaryRow[]> {
  return executor
    .select({
      ...caseColumns,
      action: getTableColumns(moderationActions),
      moderatorName: selectUserName(moderationActions.moderatorId),
      undoneByName: selectUserName(moderationActions.undoneById),
    })
    .from(moderationActions)
    .innerJoin(moderationCases, eq(moderationCases.id, moderationActions.caseId))
    .leftJoin(events, eq(events.id, moderationCases.eventId))
    .where(filter)
    .orderBy(desc(moderationActions.id))
    .limit(rowCount);
}
