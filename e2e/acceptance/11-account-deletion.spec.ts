import type { EventDetail, NotificationItem } from '../../src/api/generated';
import { createAccount, createSessionStorage } from '../support/accounts';
import { requestApi } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createMeetup } from '../support/meetups';

test('Acceptance check 11: deleting the account signs the host out, cancels the event and notifies attendees', async ({
  openApp,
}) => {
  const [host, guest] = [await createAccount('Deniz'), await createAccount('Ece')];
  const meetup = await createMeetup(host, { title: 'Moda sahil yürüyüşü' }, [guest]);
  const page = await openApp({
    path: '/profile',
    preferences: { language: 'tr' },
    storage: createSessionStorage(host),
  });

  await page.getByRole('button', { name: 'Ayarlar' }).click();
  await page.getByRole('button', { name: 'Hesabı sil', exact: true }).click();
  const deleteButton = page.getByRole('button', { name: 'Hesabımı sil' });
  await expect(deleteButton).toBeDisabled();
  await page.getByRole('textbox', { name: 'Onaylamak için SİL yaz' }).fill('sil');
  await deleteButton.click();

  await expect(page.getByText('Hesabın silindi')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Giriş yap' })).toBeVisible();
  await expect(requestApi('GET', '/me', host)).rejects.toThrow('401');
  expect(await requestApi<EventDetail>('GET', `/events/${meetup.id}`)).toMatchObject({
    status: 'cancelled',
    host: null,
  });
  const { items } = await requestApi<{ items: NotificationItem[] }>('GET', '/notifications', guest);
  expect(items).toMatchObject([{ type: 'event_changed', change: 'cancelled', refId: meetup.id }]);
});
