import { createAccount } from '../support/accounts';
import { openRoom, postMessage } from '../support/chat';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createMeetup, joinMeetup, openEventDetail } from '../support/meetups';
import { openMessageMenu } from '../support/safety';
import { readStoredCache } from '../support/storage';

test("Acceptance check 8: after A blocks B, B's messages and events disappear and B cannot join A's events", async ({
  openApp,
}) => {
  test.slow();
  const [host, userA, userB] = await Promise.all([
    createAccount('Deniz'),
    createAccount('Ece'),
    createAccount('Bora'),
  ]);
  const room = await createMeetup(host, {}, [userA, userB]);
  const meetupOfA = await createMeetup(userA, { title: 'Breakfast with Ece' });
  const meetupOfB = await createMeetup(userB, { title: 'Chess with Bora' }, [userA]);
  await postMessage(host, room.id, 'Welcome, everyone');
  await postMessage(userB, room.id, 'Cheap tickets here');

  const pageOfB = await openEventDetail(openApp, meetupOfA.id, userB);
  await expect(pageOfB.getByRole('button', { name: 'Join', exact: true })).toBeVisible();
  const pageOfA = await openRoom(openApp, userA, room.id);
  await expect.poll(() => readStoredCache(pageOfA)).toContain('Chess with Bora');

  await openMessageMenu(pageOfA, 'Cheap tickets here');
  await pressButton(pageOfA, 'Block Bora');
  await pressButton(pageOfA, 'Block');

  await expect(pageOfA.getByText('Cheap tickets here')).toHaveCount(0);
  await expect(pageOfA.getByRole('listitem').filter({ hasText: 'Welcome, everyone' })).toBeVisible();
  await expect.poll(() => readStoredCache(pageOfA)).not.toMatch(/Cheap tickets here|Chess with Bora/);
  await pageOfA.goto(`/e/${meetupOfB.id}`);
  await expect(pageOfA.getByRole('heading', { name: 'This event is no longer here' })).toBeVisible();

  await expect(pageOfB.getByRole('button', { name: 'Join', exact: true })).toHaveCount(0);
  await expect.poll(() => readStoredCache(pageOfB)).not.toContain('Breakfast with Ece');
  await expect(joinMeetup(userB, meetupOfA.id)).rejects.toThrow('404');
});
