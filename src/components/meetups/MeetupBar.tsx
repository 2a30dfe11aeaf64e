import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '../../api/generated';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTheme } from '../../hooks/useTheme';
import { useJoinMeetup, useLeaveMeetup } from '../../services/meetups';
import { confirmAction } from '../../store/confirmation';
import { useIsOffline } from '../../store/connectivity';
import { useMember } from '../../store/session';
import { playSuccessHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { countFreeSeats } from './attendanceText';
import { ManageButton } from './ManageButton';

interface MeetupProps {
  meetup: EventDetail;
}

function JoinBar({ meetup }: MeetupProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const requireMember = useRequireMember();
  const join = useJoinMeetup(() => {
    playSuccessHaptic();
    showToast('success', t('meetups.join.done'));
  });
  const isRemoved = meetup.attendanceState === 'removed';
  const isFull = countFreeSeats(meetup) <= 0;
  const offlineNote = isOffline ? t('meetups.join.offline') : undefined;

  return (
    <BottomBar note={isRemoved ? t('errors.removed_from_event') : offlineNote}>
      <Button
        label={isFull && !isRemoved ? t('errors.event_full') : t('meetups.join.action')}
        isDisabled={isOffline || isRemoved || isFull}
        isLoading={join.isPending}
        onPress={() => requireMember(() => join.mutate(meetup.id))}
        style={tw`flex-1`}
      />
    </BottomBar>
  );
}

function LeaveButton({ meetup }: MeetupProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const leave = useLeaveMeetup();

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('meetups.leave.title'),
      message: t('meetups.leave.message'),
      confirmLabel: t('meetups.leave.confirm'),
      cancelLabel: t('meetups.leave.stay'),
      isDestructive: true,
    });
    if (isConfirmed) leave.mutate(meetup.id);
  }

  return (
    <Button
      label={t('meetups.leave.action')}
      variant="secondary"
      isDisabled={isOffline}
      isLoading={leave.isPending}
      onPress={() => void confirmLeaving()}
    />
  );
}

/** The bottom bar of a meetup's detail. Attendees keep the chat after it ends or is cancelled. */
export function MeetupBar({ meetup }: MeetupProps): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const member = useMember();

  if (!member || meetup.attendanceState !== 'going')
    return meetup.status === 'scheduled' ? <JoinBar meetup={meetup} /> : null;
  return (
    <BottomBar note={isOffline ? t('meetups.offline') : undefined}>
      {meetup.host?.id === member.id ? <ManageButton meetup={meetup} /> : <LeaveButton meetup={meetup} />}
      <Button
        label={t('meetups.chat')}
        icon={MessageCircle}
        onPress={() => navigation.navigate('ChatRoom', { eventId: meetup.id })}
        style={tw`flex-1`}
      />
    </BottomBar>
  );
}
