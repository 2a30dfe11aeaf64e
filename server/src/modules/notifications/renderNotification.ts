import type { EventChange } from '../../db/schema/notifications.ts';
import { selectText } from '../../text/selectText.ts';
import { getCityName } from '../places/cities.ts';
import type { MessagePreview, NotificationRow } from './repository.ts';
import { MAX_MESSAGE_COUNT } from './roomItems.ts';
import type { Wording } from './wording.ts';

const MAX_PREVIEW_LENGTH = 140;

export interface NotificationText {
  title: string;
  body: string;
}

/** The wording of both the list and the push. `latestMessage` is set for `message` and `join`. */
export function renderNotification(
  row: NotificationRow,
  latestMessage: MessagePreview | undefined,
  wording: Wording,
): NotificationText {
  switch (row.type) {
    case 'message':
      return renderMessages(row, latestMessage, wording);
    case 'join':
      return renderJoins(row, latestMessage, wording);
    case 'artist_event':
      return renderNewDates(row, wording);
    case 'price_alert':
      return renderPriceAlert(row, wording);
    case 'event_changed':
      return renderChange(row, row.isEventAccessible ? row.change! : 'unavailable', wording);
  }
}

export function renderEventTitle(
  { title }: Pick<NotificationRow['event'], 'title'>,
  wording: Wording,
): string {
  return selectText(title, wording.language)?.text ?? '';
}

export function renderSenderName(message: MessagePreview | undefined, wording: Wording): string {
  return message?.senderName ?? wording.translate('deletedUser');
}

export function renderMessageText({ kind, text }: MessagePreview, wording: Wording): string {
  const characters = [...(text ?? '').replace(/\s+/g, ' ')];
  const excerpt =
    characters.slice(0, MAX_PREVIEW_LENGTH).join('') + (characters.length > MAX_PREVIEW_LENGTH ? '…' : '');
  if (kind === 'meeting_point') return joinParts(wording.translate('proposedPoint'), excerpt);
  return excerpt || wording.translate('erasedMessage');
}

export function joinParts(...parts: string[]): string {
  return parts.filter(Boolean).join(' · ');
}

function renderMessages(
  row: NotificationRow,
  message: MessagePreview | undefined,
  wording: Wording,
): NotificationText {
  const eventTitle = renderEventTitle(row.event, wording);
  const preview = message
    ? `${renderSenderName(message, wording)}: ${renderMessageText(message, wording)}`
    : '';
  if (row.isRead) return { title: eventTitle, body: preview };
  return {
    title:
      row.count < MAX_MESSAGE_COUNT
        ? wording.translate('newMessages', { count: row.count })
        : wording.translate('manyNewMessages', { limit: MAX_MESSAGE_COUNT - 1 }),
    body: joinParts(eventTitle, preview),
  };
}

function renderJoins(
  { count, event }: NotificationRow,
  line: MessagePreview | undefined,
  wording: Wording,
): NotificationText {
  const name = renderSenderName(line, wording);
  return {
    title:
      count === 1
        ? wording.translate('joined', { name })
        : wording.translate('joinedWithOthers', { name, count: count - 1 }),
    body: joinParts(renderEventTitle(event, wording), `${event.attendeeCount}\u00A0/\u00A0${event.capacity}`),
  };
}

function renderNewDates({ count, event, artist }: NotificationRow, wording: Wording): NotificationText {
  const day = wording.formatDay(event.startsAt);
  return {
    title: wording.translate('newDates', { count, artist: artist!.name }),
    body: joinParts(
      count === 1 ? day : wording.translate('firstDate', { day }),
      `${event.venueName}, ${getCityName(event.cityId, wording.language)}`,
    ),
  };
}

function renderPriceAlert(
  { event, priceKurus, previousPriceKurus }: NotificationRow,
  wording: Wording,
): NotificationText {
  const eventTitle = renderEventTitle(event, wording);
  const price = wording.formatPrice(priceKurus!);
  if (previousPriceKurus === null) {
    return {
      title: wording.translate('backOnSale'),
      body: joinParts(eventTitle, wording.translate('fromPrice', { price })),
    };
  }
  return {
    title: wording.translate('priceDropped', { price }),
    body: joinParts(
      eventTitle,
      wording.translate('previousPrice', { price: wording.formatPrice(previousPriceKurus) }),
    ),
  };
}

function renderChange({ event }: NotificationRow, change: EventChange, wording: Wording): NotificationText {
  const { translate } = wording;
  const eventTitle = renderEventTitle(event, wording);
  const start = wording.formatDayAndTime(event.startsAt);
  const describeCurrent = (value: string): string =>
    joinParts(eventTitle, translate('currentValue', { value }));
  switch (change) {
    case 'time':
      return { title: translate('timeChanged'), body: describeCurrent(start) };
    case 'place':
      return { title: translate('placeChanged'), body: describeCurrent(event.venueName) };
    case 'time_and_place':
      return {
        title: translate('timeAndPlaceChanged'),
        body: describeCurrent(joinParts(start, event.venueName)),
      };
    case 'meeting_point':
      return { title: translate('meetingPointSet'), body: eventTitle };
    case 'removed':
      return { title: translate('removed'), body: eventTitle };
    case 'cancelled':
      return {
        title: translate(event.source === 'user' ? 'cancelledByHost' : 'cancelled'),
        body: joinParts(eventTitle, start),
      };
    case 'unavailable':
      // The title may be the content that was hidden, so the start time identifies the event.
      return { title: translate('unavailable'), body: translate('plannedFor', { value: start }) };
  }
}
