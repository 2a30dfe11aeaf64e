import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { ChatMessage, MessagePage } from '../src/api/generated';
import { createAccount } from './support/accounts';
import { requestApi } from './support/api';
import { postMessage, requestFrame } from './support/chat';
import { HeadlessChatClient } from './support/HeadlessChatClient';
import { createMeetup } from './support/meetups';

const SEED = 20270110;
const RUN_COUNT = 10;
const CLIENT_COUNT = 3;
/** More than one page, so that changes also hit messages that a client has not loaded. */
const INITIAL_MESSAGE_COUNT = 55;

const stepArbitrary = fc.record({
  action: fc.constantFrom('send', 'sendAndDrop', 'drop', 'propose', 'confirm', 'loadOlder'),
  clientIndex: fc.nat(CLIENT_COUNT - 1),
  proposalIndex: fc.nat(10),
  pauseMs: fc.nat(40),
});

const scenarioArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 30, maxLength: 50 }),
  responseDelaysMs: fc.array(fc.nat(120), { minLength: CLIENT_COUNT, maxLength: CLIENT_COUNT }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function fetchAllMessages(token: string, eventId: string, query = ''): Promise<ChatMessage[]> {
  const page = await requestApi<MessagePage>('GET', `/events/${eventId}/messages?limit=100${query}`, {
    token,
  });
  const older = page.nextCursor ? await fetchAllMessages(token, eventId, `&cursor=${page.nextCursor}`) : [];
  return [...older, ...page.items.reverse()];
}

async function runScenario({ steps, responseDelaysMs }: Scenario) {
  const accounts = await Promise.all(responseDelaysMs.map((_, index) => createAccount(`Member ${index}`)));
  const host = accounts[0]!;
  const { id: eventId } = await createMeetup(host, {}, accounts.slice(1));
  const createPointFrame = (note: string) =>
    ({
      type: 'propose_point',
      eventId,
      lat: 41.04,
      lng: 28.99,
      note,
      clientMessageId: randomUUID(),
    }) as const;

  const proposalIds = [(await requestFrame(host, createPointFrame('initial'))).id];
  for (let index = 0; index < INITIAL_MESSAGE_COUNT; index++) await postMessage(host, eventId, 'initial');
  const clients = accounts.map(
    (account, index) => new HeadlessChatClient(account, eventId, responseDelaysMs[index]!),
  );

  try {
    const sentTexts: string[] = [];
    const operations: Promise<unknown>[] = [];
    for (const [index, { action, clientIndex, proposalIndex, pauseMs }] of steps.entries()) {
      const client = clients[clientIndex]!;
      const text = `step ${index}`;
      const clientMessageId = randomUUID();
      if (action === 'send' || action === 'sendAndDrop') {
        sentTexts.push(text);
        operations.push(client.sendUntilAcknowledged({ type: 'send', eventId, text, clientMessageId }));
      } else if (action === 'propose') {
        sentTexts.push(text);
        operations.push(
          client.sendUntilAcknowledged(createPointFrame(text)).then(({ id }) => proposalIds.push(id)),
        );
      } else if (action === 'confirm') {
        const messageId = proposalIds[proposalIndex % proposalIds.length]!;
        operations.push(
          clients[0]!.sendUntilAcknowledged({ type: 'confirm_point', eventId, messageId, clientMessageId }),
        );
      } else if (action === 'loadOlder') {
        operations.push(client.loadOlderMessages());
      }
      if (action === 'drop' || action === 'sendAndDrop') client.dropConnection();
      await delay(pauseMs);
    }
    await Promise.all(operations);

    const expectedMessages = await fetchAllMessages(host.token, eventId);
    const storedTexts = expectedMessages.flatMap(({ text }) => (text?.startsWith('step') ? [text] : []));
    expect(storedTexts.sort()).toEqual(sentTexts.sort());
    for (const client of clients)
      await expect
        .poll(() => client.loadOlderMessages().then(() => client.listMessages()))
        .toEqual(expectedMessages);
  } finally {
    clients.forEach((client) => client.close());
  }
}

test("after random disconnects, each client's messages equal a fresh fetch, in order and once each", async () => {
  test.slow();
  await fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
});
