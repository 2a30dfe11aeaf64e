import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setIsOffline } from '../../store/connectivity';
import { closeReportSheet, openReportSheet, useReportRequestStore } from '../../store/reportRequest';
import { signInTestMember } from '../../test/accountFactories';
import { apiMock, listRequestBodies } from '../../test/apiMock';
import { createMeetupDetail } from '../../test/meetupFactories';
import { renderWithProviders } from '../../test/renderWithProviders';
import { EventSafetyRows } from './EventSafetyRows';

const pressButton = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

async function fillReport() {
  await userEvent.press(await screen.findByRole('radio', { name: 'Spam or scam' }));
  await userEvent.paste(screen.getByLabelText('Note (optional)'), 'Resale');
}

describe('the report sheet', () => {
  beforeEach(async () => {
    useReportRequestStore.setState({ target: null, isOpen: false });
    signInTestMember();
    await renderWithProviders(<EventSafetyRows event={createMeetupDetail()} />);
    await pressButton('Report event');
  });

  it('asks for a reason before sending', async () => {
    await pressButton('Send report');
    expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
    expect(listRequestBodies('post', /reports/)).toEqual([]);
  });

  it('sends the same reason and note again after a failure', async () => {
    apiMock
      .onPost(/reports/)
      .replyOnce(500, { code: 'internal_error' })
      .onPost(/reports/)
      .reply(201, {});
    await fillReport();
    await pressButton('Send report');
    await screen.findByText(/Something went wrong on our side/);
    await pressButton('Send report');
    await waitFor(() => expect(useReportRequestStore.getState().isOpen).toBe(false));
    const expectedReport = { targetType: 'event', targetId: 'meetup-1', reason: 'spam', note: 'Resale' };
    expect(listRequestBodies('post', /reports/)).toEqual([expectedReport, expectedReport]);
  });

  it("does not carry a draft to another target's report", async () => {
    await fillReport();
    await act(async () => closeReportSheet());
    await act(async () => openReportSheet({ targetType: 'user', targetId: 'host-1', excerpt: 'Deniz' }));
    await waitFor(() =>
      expect(screen.getAllByRole('radio', { name: 'Spam or scam' }).at(-1)).not.toBeChecked(),
    );
  });

  it('disables sending offline', async () => {
    await act(async () => setIsOffline(true));
    expect(await screen.findByRole('button', { name: 'Send report' })).toBeDisabled();
  });
});
