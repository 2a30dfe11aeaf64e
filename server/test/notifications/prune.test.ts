import { expect, it } from 'vitest';
import { notifications } from '../../src/db/schema/notifications.ts';
import { pruneJob } from '../../src/modules/notifications/jobs.ts';
import { notifyEventChanged } from '../../src/modules/notifications/notify.ts';
import { addMilliseconds, DAY_MS } from '../../src/time/istanbulTime.ts';
import { postMessage } from '../chat/support.ts';
import { startTestServer, TEST_NOW as now } from '../support/testServer.ts';
import { createRoom } from './fixtures.ts';

const server = await startTestServer();

it.each([
  [89, ['event_changed', 'message']],
  [91, ['message']],
  [171, []],
])('after %s days keeps %j, in a room last active on day 80', async (elapsedDays, expectedTypes) => {
  const { host, eventId } = await createRoom(server);
  await notifyEventChanged(server.database, { eventId, changes: ['time'], actorId: host.id, now });
  await postMessage(host, eventId, 'Day 0');
  server.clock.now = addMilliseconds(now, 80 * DAY_MS);
  await postMessage(host, eventId, 'Day 80');

  server.clock.now = addMilliseconds(now, elapsedDays * DAY_MS);
  await pruneJob.run(server.context, {});
  const rows = await server.database.selectDistinct({ type: notifications.type }).from(notifications);
  expect(rows.map(({ type }) => type).sort()).toEqual(expectedTypes);
});
