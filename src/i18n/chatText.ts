import type { TFunction } from 'i18next';
import type { ChatMessage } from '../api/generated';
import type { SocketError } from '../api/socketClient';
import { i18n } from './i18n';

export function getSenderName({ senderName }: ChatMessage, t: TFunction): string {
  return senderName ?? t('common.deletedUser');
}

/** A system line in the reader's language, or the text of any other message. */
export function getMessageText(message: ChatMessage, isOwn: boolean, t: TFunction): string {
  if (message.systemCode === 'joined' && isOwn) return t('chat.system.youJoined');
  if (message.systemCode) return t(`chat.system.${message.systemCode}`, { name: getSenderName(message, t) });
  if (message.kind === 'meeting_point') return message.text || t('chat.point.withoutNote');
  return message.text ?? t('chat.message.erased');
}

/** One line for the list of chats. */
export function getMessagePreview(message: ChatMessage, isOwn: boolean, t: TFunction): string {
  const text = getMessageText(message, isOwn, t).replace(/\s+/g, ' ');
  if (message.kind === 'system') return text;
  const name = isOwn ? t('chat.you') : getSenderName(message, t);
  return t(message.kind === 'meeting_point' ? 'chat.list.pointPreview' : 'chat.list.textPreview', {
    name,
    text,
  });
}

export function getSendErrorMessage({ code }: SocketError): string {
  return code === 'disconnected'
    ? i18n.t('chat.composer.disconnected')
    : i18n.t([`errors.${code}`, 'errors.internal_error']);
}
