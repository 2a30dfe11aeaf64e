import { StackActions, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventCard } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenMeetupForm } from '../../hooks/useOpenMeetupForm';
import { useTheme } from '../../hooks/useTheme';
import { useLinkedMeetups } from '../../services/meetups';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { formatAttendance } from './attendanceText';

function LinkedMeetupRow({ meetup }: { meetup: EventCard }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={Users} color="meetup" />}
      title={meetup.title}
      subtitle={`${formatAttendance(meetup, t)} · ${formatDate(meetup.startsAt, 'weekdayTime')}`}
      onPress={() => navigation.dispatch(StackActions.push('EventDetail', { eventId: meetup.id }))}
      style={tw`border-b border-border px-4 py-1`}
    />
  );
}

/** The meetups of people who go to a listed event, and a button that starts one. */
export function GoTogetherSection({ listedEventId }: { listedEventId: string }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openMeetupForm = useOpenMeetupForm();
  const query = useLinkedMeetups(listedEventId);

  return (
    <>
      <SectionHeader title={t('meetups.goTogether.title')} />
      <Card>
        {query.isPending && (
          <Skeleton style={tw`px-4 pt-4`}>
            <SkeletonBlock classes="h-10 rounded-chip" />
          </Skeleton>
        )}
        {query.data?.map((meetup) => (
          <LinkedMeetupRow key={meetup.id} meetup={meetup} />
        ))}
        {query.hasNextPage && (
          <Button
            label={t('common.loadMore')}
            variant="text"
            size="small"
            isLoading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
        {query.isLoadingError && (
          <Button
            label={`${t('errors.loadFailedTitle')} · ${t('common.retry')}`}
            variant="text"
            size="small"
            onPress={() => void query.refetch()}
          />
        )}
        <View style={tw`gap-3 p-4`}>
          <AppText variant="caption" color="textSecondary">
            {t('meetups.goTogether.intro')}
          </AppText>
          <Button
            label={t('meetups.goTogether.start')}
            icon={Plus}
            variant="secondary"
            size="small"
            onPress={() => openMeetupForm({ listedEventId })}
          />
        </View>
      </Card>
    </>
  );
}
