import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createListedEvent } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

it('lists only the upcoming performances of the same production, in start order', async () => {
  const productionId = randomUUID();
  const later = await createListedEvent(server, { productionId, startsAt: new Date('2027-02-01T18:00:00Z') });
  const earlier = await createListedEvent(server, { productionId });
  await createListedEvent(server, { productionId, status: 'cancelled' });
  await createListedEvent(server, { productionId: randomUUID() });

  const { body } = await server.visitor.get(`/events/${later.id}/dates`).expect(200);
  expect(body.items.map((item: { id: string }) => item.id)).toEqual([earlier.id, later.id]);
});
