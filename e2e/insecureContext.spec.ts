import { createRoom, openRoom, sendMessageInApp } from './support/chat';
import { expect, test } from './support/fixtures';

test('the preview sends a message without crypto.randomUUID, as over plain HTTP from another host', async ({
  openApp,
}) => {
  const { eventId, guest } = await createRoom();
  const page = await openRoom(openApp, guest, eventId, {
    preparePage: (newPage) =>
      newPage.addInitScript(() => Reflect.deleteProperty(Crypto.prototype, 'randomUUID')),
  });
  await sendMessageInApp(page, 'Coming');
  await expect(page.getByRole('listitem', { name: /Coming.*sent/ })).toBeVisible();
});
