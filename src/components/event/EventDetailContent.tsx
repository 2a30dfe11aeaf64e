import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { EventDetail } from '../../api/generated';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useTheme } from '../../hooks/useTheme';
import { refreshEvent } from '../../services/events';
import { EventMeetingPoint } from '../chat/EventMeetingPoint';
import { EventArtistsSection } from '../artists/EventArtistsSection';
import { VenueMap } from '../map/VenueMap';
import { GoTogetherSection } from '../meetups/GoTogetherSection';
import { MeetupBar } from '../meetups/MeetupBar';
import { MeetupSections } from '../meetups/MeetupSections';
import { TicketBar } from '../prices/TicketBar';
import { TicketSections } from '../prices/TicketSections';
import { HiddenAccountBanner } from '../safety/HiddenAccountBanner';
import { EventSafetyRows } from '../safety/EventSafetyRows';
import { OfflineBanner } from '../ui/OfflineBanner';
import { AboutSection } from './AboutSection';
import { EventDetailHeader } from './EventDetailHeader';
import { EventGallery, GALLERY_HEIGHT } from './EventGallery';
import { EventSummary } from './EventSummary';

const COLLAPSE_OFFSET = 96;

export function EventDetailContent({
  event,
  savedAt,
}: {
  event: EventDetail;
  savedAt: number;
}): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const refreshControl = useRefreshControl(() => refreshEvent(event.id), insets.top);
  const isListed = event.source === 'listed';

  return (
    <View style={tw`flex-1 bg-background`}>
      <EventDetailHeader event={event} isCollapsed={isCollapsed} />
      <ScrollView
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(scroll) => setIsCollapsed(scroll.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
      >
        <EventGallery event={event} height={GALLERY_HEIGHT + insets.top} />
        <View
          style={[tw`-mt-7 rounded-t-sheet bg-background px-5 pt-5`, { paddingBottom: insets.bottom + 16 }]}
        >
          <OfflineBanner savedAt={savedAt} style={tw`mx-0 mb-3 mt-0`} />
          {event.attendanceState === 'going' && <HiddenAccountBanner style={tw`mx-0 mb-3 mt-0`} />}
          <EventSummary event={event} />
          {isListed ? <TicketSections event={event} /> : <MeetupSections meetup={event} />}
          {isListed && event.status === 'scheduled' && <GoTogetherSection listedEventId={event.id} />}
          {event.attendanceState === 'going' && <EventMeetingPoint eventId={event.id} style={tw`mt-3`} />}
          <EventArtistsSection artists={event.artists} />
          <AboutSection event={event} />
          <VenueMap event={event} />
          <EventSafetyRows event={event} />
        </View>
      </ScrollView>
      {isListed && event.status === 'scheduled' && <TicketBar offers={event.offers} />}
      {!isListed && <MeetupBar meetup={event} />}
    </View>
  );
}
