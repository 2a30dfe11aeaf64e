import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { DeviceCalendar } from '../../platform/calendar';
import { signInTestMember } from '../../test/accountFactories';
import { createEventDetail } from '../../test/eventFactories';
import { renderWithProviders } from '../../test/renderWithProviders';
import { ScheduleRow } from './ScheduleRow';

const EVENT = createEventDetail({ address: 'Koru Sokağı 2' });
const SCHEDULE = {
  startsAt: new Date('2099-01-15T18:00:00Z'),
  endsAt: new Date('2099-01-15T20:00:00Z'),
  location: 'Zorlu PSM, Koru Sokağı 2',
};

async function pressAddToCalendar(overrides: Partial<DeviceCalendar> = {}) {
  const calendar = {
    requestPermission: async () => true,
    openSettings: jest.fn(),
    listEntries: async () => [],
    createEntry: jest.fn(async () => true),
    ...overrides,
  };
  signInTestMember();
  await renderWithProviders(<ScheduleRow event={EVENT} />, { calendar });
  await userEvent.press(screen.getByRole('button', { name: 'Add to calendar' }));
  return calendar;
}

it('adds the title, venue, address, link and instant', async () => {
  const { createEntry } = await pressAddToCalendar();
  await screen.findByText('Added to your calendar');
  expect(createEntry).toHaveBeenCalledWith({
    ...SCHEDULE,
    title: 'Gece Vapuru',
    url: EVENT.shareUrl,
    notes: EVENT.shareUrl,
  });
});

it('says so instead of adding a duplicate', async () => {
  const entry = { ...SCHEDULE, notes: EVENT.shareUrl, updateSchedule: jest.fn() };
  const { createEntry } = await pressAddToCalendar({ listEntries: async () => [entry] });
  await screen.findByText('Already in your calendar');
  expect(createEntry).not.toHaveBeenCalled();
});

it('offers to update the entry of an event that has moved', async () => {
  const entry = {
    ...SCHEDULE,
    startsAt: new Date('2099-01-08T18:00:00Z'),
    notes: EVENT.shareUrl,
    updateSchedule: jest.fn(),
  };
  await pressAddToCalendar({ listEntries: async () => [entry] });
  await userEvent.press(await screen.findByRole('button', { name: 'Update' }));
  await screen.findByText('Calendar updated');
  expect(entry.updateSchedule).toHaveBeenCalledWith(SCHEDULE);
});

it('links to the settings when the permission is refused', async () => {
  const { openSettings } = await pressAddToCalendar({ requestPermission: async () => false });
  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});

it('explains that the phone has no calendar', async () => {
  await pressAddToCalendar({ createEntry: async () => false });
  expect(await screen.findByText(/^This phone has no calendar/)).toBeOnTheScreen();
});
