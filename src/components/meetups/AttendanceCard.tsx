import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventDetail, UserSummary } from '../../api/generated';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import { useAttendees } from '../../services/meetups';
import { useMember } from '../../store/session';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { formatAttendance, formatFreeSeats } from './attendanceText';

const AVATAR_SIZE = 38;

/** Overlapping avatars, followed by the number of attendees who are not drawn. */
function AvatarStack({ people, totalCount }: { people: UserSummary[]; totalCount: number }): ReactElement {
  const { tw } = useTheme();
  const slotCount = useIsNarrowWindow() ? 3 : 5;
  const shownPeople = people.slice(0, totalCount > slotCount ? slotCount - 1 : slotCount);
  const remainingCount = totalCount - shownPeople.length;
  const slotStyle = tw`-ml-2.5 rounded-full border-2 border-surface`;
  return (
    <View style={tw`flex-row pl-2`}>
      {shownPeople.map(({ id, displayName, avatarUrl }) => (
        <Avatar key={id} name={displayName} imageUrl={avatarUrl} size={AVATAR_SIZE} style={slotStyle} />
      ))}
      {remainingCount > 0 && (
        <View
          style={[
            slotStyle,
            tw`items-center justify-center bg-meetup-soft px-1`,
            { height: AVATAR_SIZE, minWidth: AVATAR_SIZE },
          ]}
        >
          <AppText variant="tag" color="meetup" allowFontScaling={false}>{`+${remainingCount}`}</AppText>
        </View>
      )}
    </View>
  );
}

/** The count, the free seats and the host. Visitors see no other attendee. */
export function AttendanceCard({ meetup }: { meetup: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const member = useMember();
  const attendees = useAttendees(meetup.id, member !== null).data;
  const { host, attendeeCount, capacity } = meetup;

  const attendance = formatAttendance(meetup, t);
  const freeSeats = meetup.status === 'scheduled' ? formatFreeSeats(meetup, t) : null;
  const hostLine =
    host && host.id === member?.id
      ? t('meetups.attendance.hostedByYou')
      : t('meetups.attendance.hostedBy', { name: host?.displayName ?? t('common.deletedUser') });

  return (
    <Card>
      <Touchable
        label={[t('meetups.attendees.title'), attendance, freeSeats, hostLine].filter(Boolean).join(', ')}
        onPress={() => requireMember(() => navigation.navigate('Attendees', { eventId: meetup.id }))}
        style={tw`gap-3 p-4`}
      >
        <View style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3`}>
          <AppText variant="section">{attendance}</AppText>
          <AppText variant="caption" color="textMuted">
            {freeSeats}
          </AppText>
        </View>
        <View style={tw`h-1.5 overflow-hidden rounded-full bg-border`}>
          <View
            style={[
              tw`h-full rounded-full bg-meetup`,
              { width: `${(100 * attendeeCount) / (capacity ?? 1)}%` },
            ]}
          />
        </View>
        <View style={tw`flex-row items-center gap-2.5`}>
          <AvatarStack people={attendees ?? (host ? [host] : [])} totalCount={attendeeCount} />
          <AppText variant="caption" color="textMuted" numberOfLines={2} style={tw`flex-1`}>
            {hostLine}
          </AppText>
          <ChevronRight size={18} color={colors.text} />
        </View>
      </Touchable>
    </Card>
  );
}
