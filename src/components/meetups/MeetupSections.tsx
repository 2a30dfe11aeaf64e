import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { EventDetail } from '../../api/generated';
import { useTheme } from '../../hooks/useTheme';
import { AttendanceCard } from './AttendanceCard';
import { ListedEventLink } from './ListedEventLink';

/** The part of Event detail that only a meetup has. */
export function MeetupSections({ meetup }: { meetup: EventDetail }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-3 pt-2`}>
      <AttendanceCard meetup={meetup} />
      {meetup.listedEventId && <ListedEventLink listedEventId={meetup.listedEventId} />}
    </View>
  );
}
