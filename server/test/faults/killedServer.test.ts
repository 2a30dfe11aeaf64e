import { describe, expect, it, onTestFinished } from 'vitest';
import { readCounts } from '../meetups/support.ts';
import { createMembers } from '../support/factories.ts';
import { connectMember } from '../support/sockets.ts';
import {
  createMessageInput,
  createUpcomingMeetup,
  FAULT_TEST_TIMEOUT_MS,
  lockTable,
  postRequest,
  selectTexts,
  spawnProductionServer,
  startPeerServer,
} from './support.ts';

const peer = await startPeerServer();

async function spawnServer() {
  const serverProcess = await spawnProductionServer(peer);
  onTestFinished(async () => void (await serverProcess.stop('SIGKILL')));
  return serverProcess;
}

async function selectUserIds(query: string): Promise<string[]> {
  return (await peer.database.$client.query(query)).rows.map((row) => row.id).sort();
}

describe('SIGKILL', { timeout: FAULT_TEST_TIMEOUT_MS }, () => {
  it('during joins keeps the acknowledged ones, and retries fill the meetup exactly', async () => {
    const capacity = 16;
    const serverProcess = await spawnServer();
    const { host, eventId } = await createUpcomingMeetup(peer, capacity);
    const members = await createMembers(peer, 24);
    const postJoins = (url: string, joiners: typeof members) =>
      Promise.all(joiners.map((member) => postRequest(`${url}/events/${eventId}/join`, member)));
    const selectGuestIds = () =>
      selectUserIds(`select user_id as id from attendances where user_id <> '${host.id}'`);

    const acknowledgedMembers = members.slice(0, 6);
    expect(await postJoins(serverProcess.url, acknowledgedMembers)).toEqual(Array(6).fill(200));
    const lock = await lockTable(peer, 'messages');
    const interruptedJoins = postJoins(serverProcess.url, members.slice(6));
    await lock.waitForPartialTransaction();
    await serverProcess.stop('SIGKILL');
    await lock.releaseLock();

    expect(await interruptedJoins).not.toContain(200);
    expect(await selectGuestIds()).toEqual(acknowledgedMembers.map(({ id }) => id).sort());

    const statuses = await postJoins(peer.url, members);
    const admittedIds = members.flatMap(({ id }, index) => (statuses[index] === 200 ? [id] : [])).sort();
    expect(await readCounts(peer, eventId)).toEqual({ attendeeCount: capacity, goingCount: capacity });
    expect(await selectGuestIds()).toEqual(admittedIds);
    expect(await selectUserIds(`select sender_id as id from messages where system_code = 'joined'`)).toEqual(
      admittedIds,
    );
  });

  it('during sends keeps the acknowledged messages, and resending stores and delivers each once', async () => {
    const serverProcess = await spawnServer();
    const { host, eventId } = await createUpcomingMeetup(peer);
    const inputs = Array.from({ length: 60 }, createMessageInput);
    const reader = await connectMember(peer, host);

    const sender = await connectMember(serverProcess, host);
    // The kill may reset the connection.
    sender.socket.on('error', () => sender.socket.terminate());
    for (const input of inputs) sender.sendFrame({ type: 'send', eventId, ...input });
    await sender.waitForFrame('ack', 10);
    await serverProcess.stop('SIGKILL');
    await sender.closeCode;

    const acknowledgedTexts = sender.listFrames('ack').map(({ message }) => message.text);
    expect(await selectTexts(peer)).toEqual(expect.arrayContaining(acknowledgedTexts));

    for (const input of inputs) await host.api.post(`/events/${eventId}/messages`).send(input).expect(201);
    await reader.waitForFrame('message', inputs.length);
    const texts = inputs.map(({ text }) => text);
    expect(reader.listTexts()).toEqual(texts);
    expect(await selectTexts(peer)).toEqual(texts.toSorted());
  });
});
