import type { AppContext } from '../../context.ts';
import { ProblemError } from '../../http/problem.ts';
import { lockTarget, upsertCase } from './caseRepository.ts';
import { refreshHiddenState } from './enforcement.ts';
import { findVisibleTarget, updateOpenReport, upsertOpenReport } from './reportRepository.ts';
import type { NewReport, ReportReceipt } from './schemas.ts';

/** A repeated report updates the open one, even when the target has been hidden since. */
export function createReport(
  { database, clock }: AppContext,
  reporterId: string,
  input: NewReport,
): Promise<ReportReceipt> {
  return database.transaction(async (transaction) => {
    const content = { reason: input.reason, note: input.note || undefined };
    const openReport = await updateOpenReport(transaction, input, reporterId, content);
    if (openReport) return openReport;

    const target = await findVisibleTarget(transaction, input, reporterId);
    if (!target)
      throw new ProblemError('not_found', `${input.targetType} (${input.targetId}) does not exist`);
    if (target.authorId === reporterId)
      throw new ProblemError('invalid_input', "targetId must not be the caller or the caller's content");

    await lockTarget(transaction, target);
    const now = clock.getNow();
    const moderationCase = await upsertCase(transaction, target);
    const receipt = await upsertOpenReport(transaction, {
      ...content,
      caseId: moderationCase.id,
      reporterId,
      createdAt: now,
    });
    await refreshHiddenState(transaction, moderationCase, now);
    return receipt;
  });
}
