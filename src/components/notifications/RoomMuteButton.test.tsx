import { screen, userEvent } from '@testing-library/react-native';
import { HOUR_MS } from '../../constants/durations';
import { apiMock } from '../../test/apiMock';
import { renderWithProviders } from '../../test/renderWithProviders';
import { RoomMuteButton } from './RoomMuteButton';

const MUTE_URL = /\/events\/event-1\/mute/;
const NOT_MUTED = { isMuted: false, endsAt: null };

it('mutes for the chosen duration and shows when the mute ends', async () => {
  const endsAt = new Date(Date.now() + 8 * HOUR_MS).toISOString();
  apiMock.onGet(MUTE_URL).reply(200, NOT_MUTED);
  apiMock.onPut(MUTE_URL, { duration: 'eight_hours' }).reply(200, { isMuted: true, endsAt });
  await renderWithProviders(<RoomMuteButton eventId="event-1" />);
  await userEvent.press(screen.getByRole('button', { name: 'Mute this chat' }));
  await userEvent.press(await screen.findByText('For 8 hours'));
  expect(await screen.findByRole('button', { name: /^Muted until \d\d:\d\d$/ })).toBeOnTheScreen();
});

it('ends a mute', async () => {
  apiMock.onGet(MUTE_URL).reply(200, { isMuted: true, endsAt: null });
  apiMock.onDelete(MUTE_URL).reply(200, NOT_MUTED);
  await renderWithProviders(<RoomMuteButton eventId="event-1" />);
  await userEvent.press(await screen.findByRole('button', { name: 'This chat is muted' }));
  await userEvent.press(await screen.findByText('Unmute'));
  expect(await screen.findByRole('button', { name: 'Mute this chat' })).toBeOnTheScreen();
});
