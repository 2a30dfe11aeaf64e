import type { AppContext } from '../../../src/context.ts';
import { markRoomRead } from '../../../src/modules/chat/markRoomRead.ts';
import { confirmPoint, proposePoint } from '../../../src/modules/chat/meetingPoints.ts';
import { sendText } from '../../../src/modules/chat/sendMessage.ts';
import { joinMeetup } from '../../../src/modules/meetups/attendanceService.ts';
import { cancelHostedMeetup, editMeetup } from '../../../src/modules/meetups/hostService.ts';
import { addMilliseconds, MINUTE_MS } from '../../../src/time/istanbulTime.ts';
import type { UserIds } from '../people.ts';
import type { ChatStep } from './meetupPlan.ts';

const POSTPONEMENT_MS = 30 * MINUTE_MS;

interface ChatRun {
  eventId: string;
  hostId: string;
  startsAt: Date;
  userIds: UserIds;
  /** Each call returns a context whose clock is one step later. */
  createStepContext(this: void): AppContext;
}

export async function runChatSteps(
  steps: ChatStep[],
  { eventId, hostId, startsAt, userIds, createStepContext }: ChatRun,
): Promise<void> {
  let latestProposalId = '';
  for (const step of steps) {
    const context = createStepContext();
    const member = { eventId, userId: step[1] ? userIds[step[1]] : hostId };
    switch (step[0]) {
      case 'join':
        await joinMeetup(context, member);
        break;
      case 'read':
        await markRoomRead(context, member);
        break;
      case 'send':
        await sendText(context, member, { text: step[2] });
        break;
      case 'propose': {
        const [note, lat, lng] = step[2];
        latestProposalId = (await proposePoint(context, member, { note, lat, lng })).id;
        break;
      }
      case 'confirm':
        await confirmPoint(context, member, latestProposalId);
        break;
      case 'postpone':
        await editMeetup(
          context,
          eventId,
          { startsAt: addMilliseconds(startsAt, POSTPONEMENT_MS) },
          { hostId, language: 'tr' },
        );
        break;
      case 'cancel':
        await cancelHostedMeetup(context, eventId, hostId);
        break;
    }
  }
}
