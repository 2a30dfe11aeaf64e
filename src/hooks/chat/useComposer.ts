import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChatMessage } from '../../api/generated';
import { getSendErrorMessage } from '../../i18n/chatText';
import { getTextLength, MAX_MESSAGE_LENGTH } from '../../schemas/textLimits';
import { useRoomRequest } from '../../services/chats';
import { completeAttempt, updateDraft, useChatDraft } from '../../store/chatDrafts';

interface ComposerState {
  text: string;
  length: number;
  isValid: boolean;
  isSending: boolean;
  errorMessage: string | undefined;
  setText(text: string): void;
  sendText(): void;
}

/** The text stays in the draft until the server has committed it. */
export function useComposer(eventId: string, messages: ChatMessage[]): ComposerState {
  const { t } = useTranslation();
  const { text, attempt } = useChatDraft(eventId);
  const request = useRoomRequest();
  const length = getTextLength(text);
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  // When the acknowledgement is lost, the catch-up shows that the message was committed.
  const deliveredId =
    attempt &&
    messages.find(({ clientMessageId }) => clientMessageId === attempt.clientMessageId)?.clientMessageId;
  useEffect(() => {
    if (deliveredId) completeAttempt(eventId, deliveredId);
  }, [eventId, deliveredId]);

  function sendText(): void {
    const trimmedText = text.trim();
    const nextAttempt =
      attempt?.text === trimmedText ? attempt : { text: trimmedText, clientMessageId: randomUUID() };
    updateDraft(eventId, { attempt: nextAttempt });
    request.mutate(
      { type: 'send', eventId, ...nextAttempt },
      { onSuccess: () => completeAttempt(eventId, nextAttempt.clientMessageId) },
    );
  }

  const sendError = request.error && attempt && length > 0 ? getSendErrorMessage(request.error) : undefined;
  return {
    text,
    length,
    isValid: length > 0 && !isTooLong,
    isSending: request.isPending,
    errorMessage: isTooLong ? t('chat.composer.tooLong', { max: MAX_MESSAGE_LENGTH }) : sendError,
    setText: (nextText) => updateDraft(eventId, { text: nextText }),
    sendText,
  };
}
