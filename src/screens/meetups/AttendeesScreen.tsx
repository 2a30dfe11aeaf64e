import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { AttendeeRow } from '../../components/meetups/AttendeeRow';
import { formatAttendance } from '../../components/meetups/attendanceText';
import { EmptyState } from '../../components/ui/EmptyState';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { RowListSkeleton } from '../../components/ui/Skeleton';
import type { ScreenProps } from '../../navigators/types';
import { usePlatform } from '../../platform/PlatformContext';
import { useEventDetail } from '../../services/events';
import { useAttendees } from '../../services/meetups';
import { useMember } from '../../store/session';

export function AttendeesScreen({ route }: ScreenProps<'Attendees'>): ReactElement {
  const { t } = useTranslation();
  const { shareLink } = usePlatform();
  const { eventId } = route.params;
  const member = useMember();
  const meetup = useEventDetail(eventId).data;
  const query = useAttendees(eventId, member !== null);
  const isViewerHost = member !== null && meetup?.host?.id === member.id;

  const invitation = isViewerHost && meetup.status === 'scheduled' && meetup.attendeeCount === 1 && (
    <EmptyState
      title={t('meetups.attendees.aloneTitle')}
      message={t('meetups.attendees.aloneMessage')}
      action={{ label: t('event.share'), onPress: () => void shareLink(meetup.title, meetup.shareUrl) }}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('meetups.attendees.title')}
        subtitle={meetup && `${formatAttendance(meetup, t)} · ${meetup.title}`}
      />
      <OfflineBanner savedAt={query.dataUpdatedAt} />
      {member ? (
        <PagedList
          query={query}
          rows={query.data}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <AttendeeRow eventId={eventId} attendee={item} isViewerHost={isViewerHost} />
          )}
          skeleton={<RowListSkeleton shape="person" />}
          empty={<EmptyState title={t('meetups.attendees.empty')} />}
          {...(invitation && query.data && { ListFooterComponent: invitation })}
        />
      ) : (
        <SignInPrompt title={t('meetups.attendees.signIn')} />
      )}
    </Screen>
  );
}
