import type { ChatMessage } from '../../api/generated';
import { createMessage } from '../../test/chatFactories';
import { createRoomRows, type UnreadMarker } from './roomRows';

function listRows(messages: ChatMessage[], unreadMarker?: UnreadMarker) {
  return createRoomRows(messages, { userId: 'me', othersReadSequence: 1, unreadMarker }).reverse();
}

it('starts a new day at midnight in Istanbul', () => {
  const rows = listRows([
    createMessage(1, { createdAt: '2027-01-10T20:59:00Z' }),
    createMessage(2, { createdAt: '2027-01-10T21:00:00Z' }),
  ]);
  expect(rows.map(({ key }) => key)).toEqual(['2027-01-10', 'message-1', '2027-01-11', 'message-2']);
});

it("groups one sender's messages until a pause or another sender", () => {
  const createdAt = '2027-01-10T10:00:00Z';
  const rows = listRows([
    createMessage(1),
    createMessage(2),
    createMessage(3, { createdAt }),
    createMessage(4, { createdAt, senderId: 'mert' }),
  ]);
  expect(rows.slice(1)).toMatchObject([
    { isFirstInGroup: true, isLastInGroup: false },
    { isFirstInGroup: false, isLastInGroup: true },
    { isFirstInGroup: true, isLastInGroup: true },
    { isFirstInGroup: true, isLastInGroup: true },
  ]);
});

it("puts the marker before the first unread message that is not the user's own", () => {
  const rows = listRows([createMessage(1), createMessage(2, { senderId: 'me' }), createMessage(3)], {
    afterSequence: 1,
    count: 1,
  });
  expect(rows.slice(1).map(({ key }) => key)).toEqual(['message-1', 'message-2', 'unread', 'message-3']);
});

it('marks own messages as read up to the position of the others', () => {
  const rows = listRows([createMessage(1, { senderId: 'me' }), createMessage(2, { senderId: 'me' })]);
  expect(rows.slice(1)).toMatchObject([{ isRead: true }, { isRead: false }]);
});
