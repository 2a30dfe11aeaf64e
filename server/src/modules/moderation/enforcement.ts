import type { Transaction } from '../../db/client.ts';
import { closeSockets } from '../../realtime/publish.ts';
import { updateUserRow } from '../accounts/repository.ts';
import { changeMessage } from '../chat/messageRepository.ts';
import { updateMeetup } from '../meetups/meetupRepository.ts';
import { selectActiveSuspension } from './actionRepository.ts';
import { applyVisibilityChange, announceMessageChange } from './visibilityChanges.ts';
import { selectCaseCounts, updateHiddenBy, type CaseCounts, type CaseRow } from './caseRepository.ts';

const AUTO_HIDE_REPORTER_COUNT = 3;

// Both exported functions derive the state from the stored reports and actions, so that actions can be
// undone in any order. The transaction must hold `lockTarget`.

export async function refreshHiddenState(transaction: Transaction, row: CaseRow, now: Date): Promise<void> {
  const hiddenBy = getHidingCause(row, await selectCaseCounts(transaction, row.id));
  if (hiddenBy === row.hiddenBy) return;
  await updateHiddenBy(transaction, { ...row, hiddenBy });
  // Also when only the cause changes, because the author is shown it.
  await setTargetHidden(transaction, row, hiddenBy !== null, now);
}

/** A user is suspended while any Suspend action against them stands, with the latest one's reason. */
export async function refreshSuspension(transaction: Transaction, userId: string, now: Date): Promise<void> {
  const suspension = await selectActiveSuspension(transaction, userId);
  await applyVisibilityChange(transaction, { attendeeId: userId }, now, () =>
    updateUserRow(transaction, userId, {
      status: suspension ? 'suspended' : 'active',
      suspensionReason: suspension?.reason ?? null,
    }),
  );
  if (suspension) await closeSockets(transaction, { userId });
}

function getHidingCause({ hiddenBy }: CaseRow, counts: CaseCounts): CaseRow['hiddenBy'] {
  if (counts.sanctionCount > 0) return 'moderator';
  // Auto-hidden content waits for a moderator even when a reporter's account is deleted.
  const isAwaitingReview = hiddenBy === 'reports' && counts.openReportCount > 0;
  return isAwaitingReview || counts.reporterCount >= AUTO_HIDE_REPORTER_COUNT ? 'reports' : null;
}

async function setTargetHidden(
  transaction: Transaction,
  { authorId, eventId, messageId }: CaseRow,
  isHidden: boolean,
  now: Date,
): Promise<void> {
  if (eventId && messageId) {
    await changeMessage(transaction, { id: messageId, eventId }, { isHidden });
    await announceMessageChange(transaction, eventId);
  } else if (eventId) {
    await applyVisibilityChange(transaction, { eventId }, now, () =>
      updateMeetup(transaction, eventId, { isHidden, updatedAt: now }),
    );
  } else if (authorId) {
    await applyVisibilityChange(transaction, { attendeeId: authorId }, now, () =>
      updateUserRow(transaction, authorId, { isHidden }),
    );
  }
}
