import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { EventDetail } from '../../api/generated';
import { eventKeys } from '../../services/events';
import { queryClient } from '../../services/queryClient';
import { setIsOffline } from '../../store/connectivity';
import { signInTestMember } from '../../test/accountFactories';
import { apiMock } from '../../test/apiMock';
import { createMeetupDetail, TEST_HOST } from '../../test/meetupFactories';
import { renderWithProviders } from '../../test/renderWithProviders';
import { MeetupBar } from './MeetupBar';

const getButton = (name: string) => screen.getByRole('button', { name });
const listButtonLabels = () =>
  screen.queryAllByRole('button').map((button) => button.props.accessibilityLabel);

function renderBar(values: Partial<EventDetail> = {}) {
  return renderWithProviders(<MeetupBar meetup={createMeetupDetail(values)} />);
}

describe('MeetupBar', () => {
  beforeEach(() => void signInTestMember());

  it.each<[Partial<EventDetail>, string[]]>([
    [{ attendanceState: 'left' }, ['Join']],
    [{ attendanceState: 'going' }, ['Leave', 'Chat']],
    [{ attendanceState: 'going', status: 'cancelled' }, ['Leave', 'Chat']],
    [{ status: 'cancelled' }, []],
    [{ status: 'past' }, []],
  ])('for %j shows %j', async (values, expectedLabels) => {
    await renderBar(values);
    expect(listButtonLabels()).toEqual(expectedLabels);
  });

  it('stores the joined meetup', async () => {
    const joinedMeetup = createMeetupDetail({ attendanceState: 'going', attendeeCount: 8 });
    apiMock.onPost(/meetup-1\/join/).reply(200, joinedMeetup);
    await renderBar();
    await userEvent.press(getButton('Join'));
    await waitFor(() => expect(queryClient.getQueryData(eventKeys.detail('meetup-1'))).toEqual(joinedMeetup));
  });

  it('disables joining a full meetup', async () => {
    await renderBar({ attendeeCount: 12 });
    expect(getButton('Event is full')).toBeDisabled();
  });

  it('tells a removed attendee why Join is disabled', async () => {
    await renderBar({ attendanceState: 'removed' });
    expect(getButton('Join')).toBeDisabled();
    expect(screen.getByText('The host removed you from this event.')).toBeOnTheScreen();
  });

  it('disables Join offline, with the reason', async () => {
    setIsOffline(true);
    await renderBar();
    expect(getButton('Join')).toBeDisabled();
    expect(screen.getByText('Connect to the internet to join.')).toBeOnTheScreen();
  });

  it('keeps Chat available offline', async () => {
    setIsOffline(true);
    await renderBar({ attendanceState: 'going' });
    expect(getButton('Leave')).toBeDisabled();
    expect(getButton('Chat')).toBeEnabled();
  });

  it.each<[EventDetail['status'], string[]]>([
    ['scheduled', ['Edit event', 'Duplicate event', 'Cancel event']],
    ['hidden', ['Edit event', 'Cancel event']],
    ['past', ['Duplicate event']],
  ])('offers the host of a %s meetup %j', async (status, expectedLabels) => {
    signInTestMember(TEST_HOST);
    await renderBar({ attendanceState: 'going', status });
    await userEvent.press(getButton('Manage'));
    await screen.findByRole('button', { name: 'Attendees' });
    expect(listButtonLabels().filter((label) => label.endsWith(' event'))).toEqual(expectedLabels);
  });
});
