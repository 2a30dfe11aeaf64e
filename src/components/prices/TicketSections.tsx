import type { ReactElement } from 'react';
import type { EventDetail } from '../../api/generated';
import { PriceAlertSwitch } from '../favourites/PriceAlertSwitch';
import { OfferTable } from './OfferTable';
import { OtherDatesSection } from './OtherDatesSection';
import { PriceHistorySection } from './PriceHistorySection';

/** The price comparison of a listed event. A cancelled or past one shows only its other dates. */
export function TicketSections({ event }: { event: EventDetail }): ReactElement {
  return (
    <>
      {event.status === 'scheduled' && (
        <>
          <OfferTable offers={event.offers} />
          <PriceHistorySection event={event}>
            <PriceAlertSwitch event={event} />
          </PriceHistorySection>
        </>
      )}
      <OtherDatesSection eventId={event.id} />
    </>
  );
}
