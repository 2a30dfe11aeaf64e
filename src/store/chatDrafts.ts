import { create } from 'zustand';
import { addSignOutListener } from './session';

interface ChatDraft {
  text: string;
  /** The last send that has not been acknowledged. Sending the same text again reuses its id. */
  attempt?: { text: string; clientMessageId: string };
}

const EMPTY_DRAFT: ChatDraft = { text: '' };

/** By event id. In memory, so a draft outlives its screen but not the session. */
export const useChatDraftStore = create<Record<string, ChatDraft>>(() => ({}));

addSignOutListener(() => useChatDraftStore.setState({}, true));

export function useChatDraft(eventId: string): ChatDraft {
  return useChatDraftStore((drafts) => drafts[eventId] ?? EMPTY_DRAFT);
}

export function updateDraft(eventId: string, changes: Partial<ChatDraft>): void {
  useChatDraftStore.setState((drafts) => ({ [eventId]: { ...EMPTY_DRAFT, ...drafts[eventId], ...changes } }));
}

/** Removes the delivered text and keeps whatever was typed after it. */
export function completeAttempt(eventId: string, clientMessageId: string): void {
  const { text, attempt } = useChatDraftStore.getState()[eventId] ?? EMPTY_DRAFT;
  if (attempt?.clientMessageId !== clientMessageId) return;
  const typedText = text.trimStart();
  const remainingText = typedText.startsWith(attempt.text)
    ? typedText.slice(attempt.text.length).trimStart()
    : text;
  updateDraft(eventId, { text: remainingText, attempt: undefined });
}
