import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { NotificationItem } from '../../api/generated';
import { TapRouter } from '../../components/notifications/TapRouter';
import { navigationRef } from '../../navigators/navigationRef';
import { signInTestMember } from '../../test/accountFactories';
import { apiMock, listRequestBodies } from '../../test/apiMock';
import { createNotificationItem } from '../../test/notificationFactories';
import { renderWithProviders } from '../../test/renderWithProviders';
import { NotificationsScreen } from './NotificationsScreen';

function mockNotifications(items: NotificationItem[]) {
  apiMock.onGet(/unread-count/).reply(200, { count: items.filter(({ read }) => !read).length });
  apiMock.onGet(/tab=all/).reply(200, { items, nextCursor: null });
}

async function renderScreen(items: NotificationItem[]) {
  signInTestMember();
  mockNotifications(items);
  await renderWithProviders(
    <>
      <NotificationsScreen />
      <TapRouter />
    </>,
  );
}

it('groups notifications under Today and Earlier', async () => {
  const earlier = createNotificationItem({
    id: 'earlier',
    title: 'Time changed',
    createdAt: '2020-01-01T00:00:00Z',
  });
  await renderScreen([createNotificationItem(), earlier]);
  const texts = await screen.findAllByText(/^(Today|Earlier|Ece joined|Time changed)$/);
  expect(texts.map(({ children }) => children[0])).toEqual([
    'Today',
    'Ece joined',
    'Earlier',
    'Time changed',
  ]);
});

it('opens the target and marks the notification as read', async () => {
  await renderScreen([createNotificationItem()]);
  await userEvent.press(await screen.findByRole('button', { name: /^Unread, Ece joined/ }));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'EventDetail',
    params: { eventId: 'event-1' },
  });
  expect(listRequestBodies('post', /read/)).toEqual([{ groupKey: 'join:event-1' }]);
});

it('explains that the event is gone when there is no target', async () => {
  await renderScreen([createNotificationItem({ target: null })]);
  await userEvent.press(await screen.findByText('Ece joined'));
  expect(await screen.findByText('This event is gone')).toBeOnTheScreen();
});

it('removes the unread marks after Mark all read', async () => {
  await renderScreen([createNotificationItem()]);
  const button = await screen.findByRole('button', { name: 'Mark all read' });
  apiMock.onPost(/read-all/).reply(204);
  mockNotifications([createNotificationItem({ read: true })]);
  await userEvent.press(button);
  await waitFor(() => expect(screen.queryByRole('button', { name: /Unread|Mark all read/ })).toBeNull());
});

it("shows a tab's own empty state", async () => {
  await renderScreen([createNotificationItem()]);
  apiMock.onGet(/tab=messages/).reply(200, { items: [], nextCursor: null });
  await userEvent.press(screen.getByRole('button', { name: 'Messages' }));
  expect(await screen.findByText('New messages from your meetups will appear here.')).toBeOnTheScreen();
});

it('asks a visitor to sign in and requests nothing', async () => {
  await renderWithProviders(<NotificationsScreen />);
  expect(screen.getByText(/^Sign in to hear/)).toBeOnTheScreen();
  expect(apiMock.history.get).toEqual([]);
});
