import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import type { Executor, Transaction } from '../../db/client.ts';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { ProblemError } from '../../http/problem.ts';
import { selectUser } from '../accounts/repository.ts';
import type { Reader } from '../events/eventCard.ts';
import {
  insertAction,
  markActionUndone,
  selectAction,
  selectActions,
  type ActionSummaryRow,
} from './actionRepository.ts';
import { lockCase, lockCaseOfAction, type CaseRow } from './caseRepository.ts';
import { mapCase } from './caseSummary.ts';
import { refreshHiddenState, refreshSuspension } from './enforcement.ts';
import { closeOpenReports, reopenReports } from './reportRepository.ts';
import type { Decision, ModerationAction } from './schemas.ts';

const actionCursorSchema = z.tuple([z.int32()]);

/** Closes the case's open reports with `decision` and returns the id of the recorded action. */
export function decideCase(
  { database, clock }: AppContext,
  { caseId, moderatorId }: { caseId: string; moderatorId: string },
  decision: Decision,
): Promise<number> {
  return database.transaction(async (transaction) => {
    const row = await lockCase(transaction, caseId);
    if (!row) throw new ProblemError('not_found', `case (${caseId}) does not exist`);
    const suspendedId = decision.type === 'suspend' && (await getSuspendableAuthorId(transaction, row));
    const now = clock.getNow();

    const actionId = await insertAction(transaction, { ...decision, caseId, moderatorId, createdAt: now });
    const status = decision.type === 'dismiss' ? 'dismissed' : 'actioned';
    if (!(await closeOpenReports(transaction, caseId, { status, actionId })))
      throw new ProblemError('conflict', `case (${caseId}) has no open report`);

    if (suspendedId) await refreshSuspension(transaction, suspendedId, now);
    await refreshHiddenState(transaction, row, now);
    return actionId;
  });
}

/** Reverses the action and returns its reports to the queue. Does nothing when it is already undone. */
export function undoAction(
  { database, clock }: AppContext,
  actionId: number,
  moderatorId: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const row = await lockCaseOfAction(transaction, actionId);
    if (!row) throw new ProblemError('not_found', `action (${actionId}) does not exist`);
    const now = clock.getNow();
    const action = await markActionUndone(transaction, actionId, { undoneById: moderatorId, undoneAt: now });
    if (!action) return;

    if (action.type === 'suspend') {
      if (!row.authorId) throw new ProblemError('conflict', 'the suspended account has been deleted');
      await refreshSuspension(transaction, row.authorId, now);
    }
    await reopenReports(transaction, actionId);
    await refreshHiddenState(transaction, row, now);
  });
}

export async function getAction(
  executor: Executor,
  actionId: number,
  reader: Reader,
): Promise<ModerationAction> {
  return mapAction(await selectAction(executor, actionId), reader);
}

export async function listActions(
  executor: Executor,
  { cursor, limit }: PageQuery,
  reader: Reader,
): Promise<Page<ModerationAction>> {
  const before = decodeCursor(cursor, actionCursorSchema);
  return createPage(
    await selectActions(executor, before?.[0], limit + 1),
    limit,
    (row) => [row.action.id],
    (row) => mapAction(row, reader),
  );
}

async function getSuspendableAuthorId(transaction: Transaction, { id, authorId }: CaseRow): Promise<string> {
  const author = authorId && (await selectUser(transaction, authorId));
  if (!author) throw new ProblemError('conflict', `case (${id}) has no author to suspend`);
  if (author.isModerator)
    throw new ProblemError(
      'forbidden',
      `isModerator of user (${authorId}) must be revoked before a suspension`,
    );
  return author.id;
}

function mapAction(row: ActionSummaryRow, reader: Reader): ModerationAction {
  const { id, type, reason, createdAt, undoneAt } = row.action;
  return {
    id,
    type,
    case: mapCase(row, reader),
    reason,
    moderatorName: row.moderatorName,
    createdAt: createdAt.toISOString(),
    undoneByName: row.undoneByName,
    undoneAt: undoneAt?.toISOString() ?? null,
    canBeUndone: !undoneAt && (type !== 'suspend' || row.author !== null),
  };
}
