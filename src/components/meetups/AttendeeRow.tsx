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
import { UserMenuButton } from '../safety/UserMenu';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

interface AttendeeRowProps {
  eventId: string;
  attendee: Attendee;
  isViewerHost: boolean;
}

export function AttendeeRow({ eventId, attendee, isViewerHost }: AttendeeRowProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormatters();
  const isOffline = useIsOffline();
  const isViewer = useMember()?.id === attendee.id;
  const removal = useRemoveAttendee(eventId);
  const { displayName: name, isHost } = attendee;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('meetups.attendees.removeTitle', { name }),
      message: t('meetups.attendees.removeMessage'),
      confirmLabel: t('meetups.attendees.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(attendee.id);
  }

  return (
    <ListRow
      title={isViewer ? t('meetups.attendees.you', { name }) : name}
      subtitle={
        isHost
          ? undefined
          : t('meetups.attendees.joinedAt', { time: formatDate(attendee.joinedAt, 'dayMonthTime') })
      }
      leading={<Avatar name={name} imageUrl={attendee.avatarUrl} size={44} />}
      trailing={
        <View style={tw`flex-row items-center gap-2`}>
          {isHost && (
            <Tag tone="meetup" icon={Crown} label={t('meetups.attendees.host')} style={tw`self-center`} />
          )}
          {isViewerHost && !isHost && (
            <IconButton
              icon={UserMinus}
              color="danger"
              label={t('meetups.attendees.remove', { name })}
              isDisabled={isOffline || removal.isPending}
              onPress={() => void confirmRemoval()}
            />
          )}
          {!isViewer && <UserMenuButton user={attendee} isHost={isHost} />}
        </View>
      }
      style={tw`px-5 py-0.5`}
    />
  );
}
