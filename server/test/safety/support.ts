import type { ModerationAction, QueuePage } from '../../src/modules/moderation/schemas.ts';
import { createRoom, postMessage } from '../chat/support.ts';
import { createMember, type TestMember } from '../support/factories.ts';
import type { TestServer } from '../support/testServer.ts';

interface Target {
  targetType: 'user' | 'event' | 'message';
  targetId: string;
}

export async function blockUser(blocker: TestMember, blocked: { id: string }) {
  await blocker.api.put(`/blocks/${blocked.id}`).expect(204);
}

export function postReport(reporter: TestMember, target: Target, values: object = {}) {
  return reporter.api.post('/reports').send({ ...target, reason: 'spam', ...values });
}

export async function fileReports(reporters: TestMember[], target: Target) {
  for (const reporter of reporters) await postReport(reporter, target).expect(201);
}

export async function fetchQueue(moderator: TestMember, query = ''): Promise<QueuePage> {
  return (await moderator.api.get(`/moderation/cases?${query}`).expect(200)).body;
}

export async function postDecision(moderator: TestMember, { targetId }: Target, decision: object) {
  const { id } = (await fetchQueue(moderator)).items.find((item) => item.targetId === targetId)!;
  return moderator.api.post(`/moderation/cases/${id}/actions`).send(decision);
}

export async function decideTarget(
  moderator: TestMember,
  target: Target,
  type: ModerationAction['type'],
  reason = 'Fake tickets',
): Promise<ModerationAction> {
  const { status, body } = await postDecision(
    moderator,
    target,
    type === 'suspend' ? { type, reason } : { type },
  );
  if (status !== 201) throw new Error(`decision answered ${status}: ${body.detail}`);
  return body;
}

export async function undoAction(moderator: TestMember, { id }: ModerationAction) {
  await moderator.api.post(`/moderation/actions/${id}/undo`).expect(204);
}

/** Deniz hosts a meetup and has written in it. The three `reporters` attend. */
export async function createReportFixture(server: TestServer) {
  const { eventId, host: author, guest, otherGuest } = await createRoom(server);
  const thirdGuest = await createMember(server, { displayName: 'Selin' });
  await thirdGuest.api.post(`/events/${eventId}/join`).expect(200);
  const message = await postMessage(author, eventId, 'Cheap tickets');
  const targets = {
    user: { targetType: 'user', targetId: author.id },
    event: { targetType: 'event', targetId: eventId },
    message: { targetType: 'message', targetId: message.id },
  } satisfies Record<string, Target>;

  /** Whether `viewer` sees the message. Hiding any of the three targets withholds it. */
  async function isContentVisible(viewer = guest) {
    return (await viewer.api.get(`/events/${eventId}/messages`)).text.includes('Cheap tickets');
  }

  const moderator = await createMember(server, { displayName: 'Moderator', isModerator: true });
  return {
    eventId,
    author,
    guest,
    reporters: [guest, otherGuest, thirdGuest],
    moderator,
    targets,
    isContentVisible,
  };
}
