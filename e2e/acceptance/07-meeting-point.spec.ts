import { createRoom, openRoom } from '../support/chat';
import { expect, test } from '../support/fixtures';

test('Acceptance check 7: a proposal that the host confirms is pinned for all attendees', async ({
  openApp,
}) => {
  const { eventId, title, host, guest } = await createRoom();
  const hostPage = await openRoom(openApp, host, eventId);
  const guestPage = await openRoom(openApp, guest, eventId);

  await guestPage.getByRole('button', { name: 'Suggest a meeting point' }).click();
  await guestPage.getByRole('textbox', { name: 'Note' }).fill('By the clock tower');
  await guestPage.getByRole('button', { name: 'Suggest this point' }).click();

  await expect(hostPage.getByText('Ece suggests a meeting point')).toBeVisible();
  await expect(guestPage.getByText('You suggested a meeting point')).toBeVisible();
  await expect(guestPage.getByRole('button', { name: 'Confirm this point' })).toBeHidden();
  await expect(guestPage.getByRole('region', { name: 'Meeting point' })).toBeHidden();
  await hostPage.getByRole('button', { name: 'Confirm this point' }).click();

  for (const page of [hostPage, guestPage]) {
    const card = page.getByRole('region', { name: 'Meeting point' });
    await expect(card).toContainText('By the clock tower');
    await expect(card.getByRole('button', { name: 'Directions to the meeting point' })).toBeVisible();
  }

  await guestPage.getByRole('button', { name: title }).click();
  await expect(guestPage).toHaveURL(`/e/${eventId}`);
  await expect(guestPage.getByRole('region', { name: 'Meeting point' })).toContainText('By the clock tower');
});
