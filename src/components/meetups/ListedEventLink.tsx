import { StackActions, useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { useEventDetail } from '../../services/events';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** Tells the attendees of a "Go together" meetup that they need a ticket, and where to compare prices. */
export function ListedEventLink({ listedEventId }: { listedEventId: string }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const listedEvent = useEventDetail(listedEventId).data;
  return (
    <Card style={tw`px-4 py-1`}>
      <ListRow
        icon={Ticket}
        title={t('event.ticketNotIncluded')}
        subtitle={[t('meetups.goTogether.seeTickets'), listedEvent?.title].filter(Boolean).join(' · ')}
        onPress={() => navigation.dispatch(StackActions.push('EventDetail', { eventId: listedEventId }))}
      />
    </Card>
  );
}
