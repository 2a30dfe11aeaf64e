import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { notifications } from '../../src/db/schema/notifications.ts';
import { createBlock, createMeetup } from '../support/factories.ts';
import { connectMember } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';
import { createRoom, fetchChanges, fetchMessages, fetchRoom, postMessage } from './support.ts';

const server = await startTestServer();

async function createProposal() {
  const room = await createRoom(server);
  const { eventId } = room;
  const hostSocket = await connectMember(server, room.host);
  const guestSocket = await connectMember(server, room.guest);
  const proposeFrame = { type: 'propose_point', eventId, lat: 41.04, lng: 28.99, note: 'Saat kulesi' };
  const proposal = await guestSocket.requestMessage(proposeFrame);
  const confirmFrame = { type: 'confirm_point', eventId, messageId: proposal.id };
  return { ...room, hostSocket, guestSocket, proposal, proposeFrame, confirmFrame };
}

describe('meeting points', () => {
  it('pins nothing for a proposal', async () => {
    const { eventId, otherGuest } = await createProposal();
    expect((await fetchRoom(otherGuest, eventId)).meetingPoint).toBeNull();
  });

  it('pins a proposal for all attendees when the host confirms it', async () => {
    const { eventId, otherGuest, hostSocket, guestSocket, confirmFrame } = await createProposal();
    await hostSocket.requestMessage(confirmFrame);
    const expectedPoint = { lat: 41.04, lng: 28.99, text: 'Saat kulesi', confirmed: true };
    expect((await guestSocket.waitForFrame('meeting_point')).message).toMatchObject(expectedPoint);
    expect((await fetchRoom(otherGuest, eventId)).meetingPoint).toMatchObject(expectedPoint);
  });

  it('notifies each other attendee once, even when the confirmation is repeated', async () => {
    const { guest, otherGuest, hostSocket, confirmFrame } = await createProposal();
    await hostSocket.requestMessage(confirmFrame);
    await hostSocket.requestMessage(confirmFrame);
    const rows = await server.database
      .select()
      .from(notifications)
      .where(eq(notifications.change, 'meeting_point'));
    expect(rows.map(({ userId }) => userId).sort()).toEqual([guest.id, otherGuest.id].sort());
  });

  it('replaces the confirmed point with one that the host pins directly, also in a catch-up', async () => {
    const { eventId, guest, hostSocket, proposal, proposeFrame, confirmFrame } = await createProposal();
    const { changeSequence } = await hostSocket.requestMessage(confirmFrame);
    const newPoint = await hostSocket.requestMessage({ ...proposeFrame, note: 'Teleferik', confirmed: true });

    expect((await fetchRoom(guest, eventId)).meetingPoint).toEqual(newPoint);
    const { items } = await fetchChanges(guest, eventId, changeSequence);
    expect(items.filter(({ kind }) => kind === 'meeting_point')).toMatchObject([
      { id: proposal.id, confirmed: false },
      { id: newPoint.id, confirmed: true },
    ]);
  });

  it('refuses a confirmation from an attendee who is not the host', async () => {
    const { guestSocket, confirmFrame } = await createProposal();
    expect(await guestSocket.requestReply(confirmFrame)).toMatchObject({ code: 'forbidden' });
  });

  it('stores nothing when an attendee who is not the host pins directly', async () => {
    const { eventId, guest, guestSocket, proposal, proposeFrame } = await createProposal();
    expect(await guestSocket.requestReply({ ...proposeFrame, confirmed: true })).toMatchObject({
      code: 'forbidden',
    });
    expect(await fetchMessages(guest, eventId)).toEqual([proposal]);
  });

  it('refuses to confirm a text message', async () => {
    const { eventId, guest, hostSocket, confirmFrame } = await createProposal();
    const { id: messageId } = await postMessage(guest, eventId, 'Burada');
    expect(await hostSocket.requestReply({ ...confirmFrame, messageId })).toMatchObject({
      code: 'not_found',
    });
  });

  it("refuses to confirm another room's proposal", async () => {
    const { host, hostSocket, confirmFrame } = await createProposal();
    const { id: eventId } = await createMeetup(server, host);
    expect(await hostSocket.requestReply({ ...confirmFrame, eventId })).toMatchObject({ code: 'not_found' });
  });

  it('shows a confirmed point to an attendee who blocked its author', async () => {
    const { eventId, guest, otherGuest, hostSocket, proposal, confirmFrame } = await createProposal();
    await createBlock(server, otherGuest, guest);
    const blockerSocket = await connectMember(server, otherGuest);
    await hostSocket.requestMessage(confirmFrame);
    expect((await blockerSocket.waitForFrame('meeting_point')).message.id).toBe(proposal.id);
    expect((await fetchRoom(otherGuest, eventId)).meetingPoint?.id).toBe(proposal.id);
  });
});
