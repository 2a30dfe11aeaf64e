import type { ChatMessage, MessagePage, RemovedMessage } from '../api/generated';

export const RETAINED_ENTRY_COUNT = 100;

export type HistoryEntry = ChatMessage | RemovedMessage;

export interface ChatHistory {
  /** In sequence order. Includes removals, and changes before `firstSequence`, so that a stale copy cannot win. */
  entries: HistoryEntry[];
  /** History is loaded from this sequence onwards; 0 when all of it is. */
  firstSequence: number;
  /** Where the next catch-up starts. Only HTTP responses advance it, since frames can be missed. */
  changeSequence: number;
  visibilityKey: string;
}

export function createHistory(page: MessagePage): ChatHistory {
  const { changeSequence, visibilityKey } = page;
  return addOlderPage({ entries: [], firstSequence: 0, changeSequence, visibilityKey }, page);
}

/** The newest version of each message wins, so entries may arrive in any order and any number of times. */
export function mergeEntries(history: ChatHistory, newEntries: HistoryEntry[]): ChatHistory {
  const entriesById = new Map(history.entries.map((entry) => [entry.id, entry]));
  const changedEntries = newEntries.filter((entry) => {
    const isNewer = entry.changeSequence > (entriesById.get(entry.id)?.changeSequence ?? 0);
    if (isNewer) entriesById.set(entry.id, entry);
    return isNewer;
  });
  if (changedEntries.length === 0) return history;
  return {
    ...history,
    entries: [...entriesById.values()].sort((first, second) => first.sequence - second.sequence),
  };
}

export function addOlderPage(history: ChatHistory, page: MessagePage): ChatHistory {
  return { ...mergeEntries(history, page.items), firstSequence: Number(page.nextCursor ?? 0) };
}

/** Keeps the latest RETAINED_ENTRY_COUNT entries; older ones can be paged in again. */
export function trimHistory(history: ChatHistory): ChatHistory {
  if (history.entries.length <= RETAINED_ENTRY_COUNT) return history;
  const entries = history.entries.slice(-RETAINED_ENTRY_COUNT);
  return { ...history, entries, firstSequence: Math.max(history.firstSequence, entries[0]!.sequence) };
}

/** The messages to show, oldest first. */
export function listHistoryMessages({ entries, firstSequence }: ChatHistory): ChatMessage[] {
  return entries.filter(
    (entry): entry is ChatMessage => entry.kind !== 'removed' && entry.sequence >= firstSequence,
  );
}
