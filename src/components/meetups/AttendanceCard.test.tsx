import { screen, waitFor } from '@testing-library/react-native';
import { signInTestMember } from '../../test/accountFactories';
import { apiMock } from '../../test/apiMock';
import { createMeetupDetail, TEST_HOST } from '../../test/meetupFactories';
import { renderWithProviders } from '../../test/renderWithProviders';
import { AttendanceCard } from './AttendanceCard';

describe('AttendanceCard', () => {
  it('gives a visitor the count and the host without requesting attendees', async () => {
    await renderWithProviders(<AttendanceCard meetup={createMeetupDetail()} />);
    expect(screen.getByRole('button')).toHaveAccessibleName(
      'Attendees, 7 / 12 going, 5 places left, Hosted by Deniz',
    );
    expect(apiMock.history.get).toEqual([]);
  });

  it('draws the attendees for a member and counts the rest', async () => {
    signInTestMember();
    const guest = { id: 'user-2', displayName: 'Selin', avatarUrl: null };
    apiMock.onGet(/attendees/).reply(200, { items: [TEST_HOST, guest], nextCursor: null });
    await renderWithProviders(<AttendanceCard meetup={createMeetupDetail()} />);
    await waitFor(() => expect(screen.getByText('+5')).toBeOnTheScreen());
  });

  it('offers no seats in a cancelled meetup whose host was deleted', async () => {
    await renderWithProviders(
      <AttendanceCard meetup={createMeetupDetail({ status: 'cancelled', host: null })} />,
    );
    expect(screen.getByRole('button')).toHaveAccessibleName(
      'Attendees, 7 / 12 joined, Hosted by Deleted user',
    );
  });
});
