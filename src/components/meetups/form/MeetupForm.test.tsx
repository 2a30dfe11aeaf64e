import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../../navigators/navigationRef';
import { setIsOffline } from '../../../store/connectivity';
import { apiMock, listRequestBodies } from '../../../test/apiMock';
import { createMeetupDetail } from '../../../test/meetupFactories';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { MeetupForm } from './MeetupForm';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const submitForm = () => userEvent.press(screen.getByRole('button', { name: 'Create event' }));

/** A duplicate starts with valid values. */
function renderForm() {
  const event = createMeetupDetail({ startsAt: new Date().toISOString() });
  return renderWithProviders(<MeetupForm source={{ mode: 'duplicate', event }} />, {
    DatePicker: () => null,
  });
}

describe('MeetupForm', () => {
  it('shows an invalid value beside its field and sends nothing', async () => {
    await renderForm();
    await fireEvent.changeText(screen.getByLabelText('Capacity, including you'), '1');
    await submitForm();
    expect(await screen.findByText('Capacity must be 2–500')).toBeOnTheScreen();
    expect(listRequestBodies('post', /events/)).toEqual([]);
  });

  it('replaces itself with the saved meetup without asking to discard', async () => {
    apiMock.onPost(/events/).reply(201, createMeetupDetail({ id: 'meetup-2' }));
    await renderForm();
    await userEvent.press(screen.getByRole('button', { name: 'One place more' }));
    await submitForm();
    await waitFor(() =>
      expect(navigationRef.getRootState()?.routes).toMatchObject([
        { name: 'EventDetail', params: { eventId: 'meetup-2' } },
      ]),
    );
  });

  it('retries a failed save with the same values and id', async () => {
    apiMock.onPost(/events/).reply(500, { code: 'internal_error' });
    await renderForm();
    await fireEvent.changeText(screen.getByLabelText('Title'), 'Coast walk');
    await submitForm();
    await screen.findByText(/Something went wrong on our side/);
    await submitForm();

    await waitFor(() => expect(listRequestBodies('post', /events/)).toHaveLength(2));
    const [firstBody, secondBody] = listRequestBodies('post', /events/);
    expect(secondBody).toEqual({ ...firstBody, title: 'Coast walk', id: expect.any(String) });
    expect(secondBody.id).toBe(firstBody.id);
  });

  it("shows the server's refusal of a place outside Türkiye", async () => {
    apiMock.onPost(/events/).reply(400, { code: 'invalid_input', errors: [{ path: 'lat' }] });
    await renderForm();
    await submitForm();
    expect(await screen.findByText('Choose a place in Türkiye')).toBeOnTheScreen();
  });

  it('disables saving offline, with the reason', async () => {
    setIsOffline(true);
    await renderForm();
    expect(screen.getByRole('button', { name: 'Create event' })).toBeDisabled();
    expect(screen.getByText('You’re offline. Connect to save this event.')).toBeOnTheScreen();
  });
});
