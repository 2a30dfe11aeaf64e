import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Attendee } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { useRemoveAttendee } from '../../services/meetups';
import { confirmAction } from '../../store/confirmation';
import { useIsOffline } from '../../store/connectivity';
import { useMember } from '../../store/session';
import { showToast } from '../../utils/toast';
import { UserMenuButton } from '../safety/UserMenu';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

interface AttendeeRowProps {
  eventId: string;
  attendee: Attendee;
  isViewerHost: boolean;
}

export function AttendeeRow({ eventId, attendee, isViewerHost }: AttendeeRowProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { formatDate } = useFormatters();
  const isOffline = useIsOffline();
  const isViewer = useMember()?.id === attendee.id;
  const removal = useRemoveAttendee(eventId);
  const { displayName: name, isHost } = attendee;

  async function confirmRemoval(): Promise<void> {
    if (isOffline) return showToast('error', t('meetups.offline'));
    const isConfirmed = await confirmAction({
      title: t('meetups.attendees.removeTitle', { name }),
      message: t('meetups.attendees.removeMessage'),
      confirmLabel: t('meetups.attendees.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(attendee.id);
  }

  const removeAction = {
    label: t('meetups.attendees.removeAction'),
    icon: UserMinus,
    isDestructive: true,
    onPress: () => void confirmRemoval(),
  };

  return (
    <ListRow
      title={isViewer ? t('meetups.attendees.you', { name }) : name}
      subtitle={
        isHost
          ? t('meetups.attendees.host')
          : t('meetups.attendees.joinedAt', { time: formatDate(attendee.joinedAt, 'dayMonthTime') })
      }
      leading={
        <View>
          <Avatar name={name} imageUrl={attendee.avatarUrl} size={44} />
          {isHost && (
            <View
              style={tw`absolute -bottom-1 -right-1 rounded-full border-2 border-background bg-meetup-fill p-1`}
            >
              <Crown size={11} color={colors.onMeetup} />
            </View>
          )}
        </View>
      }
      trailing={
        !isViewer && (
          <UserMenuButton user={attendee} isHost={isHost} extraActions={isViewerHost ? [removeAction] : []} />
        )
      }
      style={tw`px-5 py-0.5`}
    />
  );
}
