import type { EventChange } from '../../db/schema/notifications.ts';
import { selectText } from '../../text/selectText.ts';
import { getCityName } from '../places/cities.ts';
import type { MessagePreview, NotificationRow } from './repository.ts';
import { MAX_MESSAGE_COUNT } from './roomItems.ts';
import type { Localizer } from './localizer.ts';

const MAX_PREVIEW_LENGTH = 140;

interface NotificationText {
  title: string;
  body: string;
}

/** The text of both the list and the push. `latestMessage` is set for `message` and `join`. */
export function renderNotification(
  row: NotificationRow,
  latestMessage: MessagePreview | undefined,
  localizer: Localizer,
): NotificationText {
  switch (row.type) {
    case 'message':
      return renderMessages(row, latestMessage, localizer);
    case 'join':
      return renderJoins(row, latestMessage, localizer);
    case 'artist_event':
      return renderNewDates(row, localizer);
    case 'price_alert':
      return renderPriceAlert(row, localizer);
    case 'event_changed':
      return renderChange(row, row.isEventAccessible ? row.change! : 'unavailable', localizer);
  }
}

export function renderEventTitle(
  { title }: Pick<NotificationRow['event'], 'title'>,
  localizer: Localizer,
): string {
  return selectText(title, localizer.language)?.text ?? '';
}

export function renderSenderName(message: MessagePreview | undefined, localizer: Localizer): string {
  return message?.senderName ?? localizer.translate('deletedUser');
}

export function renderMessageText({ kind, text }: MessagePreview, localizer: Localizer): string {
  const characters = [...(text ?? '').replace(/\s+/g, ' ')];
  const excerpt =
    characters.slice(0, MAX_PREVIEW_LENGTH).join('') + (characters.length > MAX_PREVIEW_LENGTH ? '…' : '');
  if (kind === 'meeting_point') return joinParts(localizer.translate('proposedPoint'), excerpt);
  return excerpt || localizer.translate('erasedMessage');
}

export function joinParts(...parts: string[]): string {
  return parts.filter(Boolean).join(' · ');
}

function renderMessages(
  row: NotificationRow,
  message: MessagePreview | undefined,
  localizer: Localizer,
): NotificationText {
  const eventTitle = renderEventTitle(row.event, localizer);
  const preview = message
    ? `${renderSenderName(message, localizer)}: ${renderMessageText(message, localizer)}`
    : '';
  if (row.isRead) return { title: eventTitle, body: preview };
  return {
    title:
      row.count < MAX_MESSAGE_COUNT
        ? localizer.translate('newMessages', { count: row.count })
        : localizer.translate('manyNewMessages', { limit: MAX_MESSAGE_COUNT - 1 }),
    body: joinParts(eventTitle, preview),
  };
}

function renderJoins(
  { count, event }: NotificationRow,
  line: MessagePreview | undefined,
  localizer: Localizer,
): NotificationText {
  const name = renderSenderName(line, localizer);
  return {
    title:
      count === 1
        ? localizer.translate('joined', { name })
        : localizer.translate('joinedWithOthers', { name, count: count - 1 }),
    body: joinParts(
      renderEventTitle(event, localizer),
      `${event.attendeeCount}\u00A0/\u00A0${event.capacity}`,
    ),
  };
}

function renderNewDates({ count, event, artist }: NotificationRow, localizer: Localizer): NotificationText {
  const day = localizer.formatDay(event.startsAt);
  return {
    title: localizer.translate('newDates', { count, artist: artist!.name }),
    body: joinParts(
      count === 1 ? day : localizer.translate('firstDate', { day }),
      `${event.venueName}, ${getCityName(event.cityId, localizer.language)}`,
    ),
  };
}

function renderPriceAlert(
  { event, priceKurus, previousPriceKurus }: NotificationRow,
  localizer: Localizer,
): NotificationText {
  const eventTitle = renderEventTitle(event, localizer);
  const price = localizer.formatPrice(priceKurus!);
  if (previousPriceKurus === null) {
    return {
      title: localizer.translate('backOnSale'),
      body: joinParts(eventTitle, localizer.translate('fromPrice', { price })),
    };
  }
  return {
    title: localizer.translate('priceDropped', { price }),
    body: joinParts(
      eventTitle,
      localizer.translate('previousPrice', { price: localizer.formatPrice(previousPriceKurus) }),
    ),
  };
}

function renderChange(
  { event }: NotificationRow,
  change: EventChange,
  localizer: Localizer,
): NotificationText {
  const { translate } = localizer;
  const eventTitle = renderEventTitle(event, localizer);
  const start = localizer.formatDayAndTime(event.startsAt);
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
