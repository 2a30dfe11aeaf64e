import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MeetupForm } from '../../components/meetups/form/MeetupForm';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigators/types';
import type { MeetupSource } from '../../schemas/meetupDraft';
import { useEventDetail } from '../../services/events';

function MeetupFormSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`gap-8 px-5 pt-2`}>
      <SkeletonBlock classes="h-34 rounded-card" />
      {['title', 'place', 'schedule', 'capacity'].map((field) => (
        <SkeletonBlock key={field} classes="h-12.5 rounded-button" />
      ))}
    </Skeleton>
  );
}

function PrefilledMeetupForm({
  mode,
  eventId,
}: {
  mode: Exclude<MeetupSource['mode'], 'new'>;
  eventId: string;
}): ReactNode {
  const query = useEventDetail(eventId);
  // An expired session clears the query cache, which must not unmount the form.
  const [firstLoadedEvent, setFirstLoadedEvent] = useState(query.data);
  if (query.data && !firstLoadedEvent) setFirstLoadedEvent(query.data);

  return (
    <QueryContent
      query={{ ...query, data: query.data ?? firstLoadedEvent }}
      skeleton={<MeetupFormSkeleton />}
    >
      {(event) => <MeetupForm source={{ mode, event }} />}
    </QueryContent>
  );
}

export function MeetupFormScreen({ route }: ScreenProps<'MeetupForm'>): ReactElement {
  const { t } = useTranslation();
  const { editEventId, duplicateEventId, listedEventId } = route.params ?? {};
  const eventId = editEventId ?? duplicateEventId ?? listedEventId;
  const copyMode = duplicateEventId ? 'duplicate' : 'goTogether';

  return (
    <Screen>
      <ScreenHeader title={t(editEventId ? 'meetups.form.editTitle' : 'common.tabs.Create')} />
      {eventId ? (
        <PrefilledMeetupForm mode={editEventId ? 'edit' : copyMode} eventId={eventId} />
      ) : (
        <MeetupForm source={{ mode: 'new' }} />
      )}
    </Screen>
  );
}
