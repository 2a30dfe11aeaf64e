import type { TFunction } from 'i18next';
import type { Offer } from '../../api/generated';
import type { Formatters } from '../../i18n/formatters';
import type { ComparedOffer } from '../../utils/offerComparison';

interface OfferText {
  price: string;
  /** Availability, then the difference from the cheapest offer. */
  status: string;
  /** Fee status, then the age of a stale price. */
  note: string;
}

function describeAvailability({ availability, saleNotice }: Offer, t: TFunction): string {
  if (availability === 'sold_out') return t('prices.soldOut');
  if (availability === 'on_sale') return t('prices.onSale');
  return saleNotice ? t(`prices.saleNotices.${saleNotice}`) : t('prices.availabilityUnknown');
}

function describeDifference(
  differenceKurus: number | null,
  t: TFunction,
  { formatPrice }: Formatters,
): string | null {
  if (differenceKurus === null) return null;
  if (differenceKurus === 0) return t('prices.samePrice');
  return t(differenceKurus < 0 ? 'prices.less' : 'prices.more', {
    price: formatPrice(Math.abs(differenceKurus)),
  });
}

export function describeUpdateTime(
  fetchedAt: string,
  t: TFunction,
  { formatDay, formatDate }: Formatters,
): string {
  return t('prices.updated', {
    day: formatDay(fetchedAt, 'dayMonth', { isMidSentence: true }),
    time: formatDate(fetchedAt, 'time'),
  });
}

export function describeOffer(
  { offer, differenceKurus, isStale }: ComparedOffer,
  t: TFunction,
  formatters: Formatters,
): OfferText {
  const feeNote =
    offer.feeStatus !== 'unknown' &&
    offer.priceMinKurus !== null &&
    offer.availability === 'on_sale' &&
    t(`prices.fees.${offer.feeStatus}`);
  const missingPrice = offer.availability === 'on_sale' ? t('prices.priceOnSite') : '';
  return {
    price:
      offer.priceMinKurus === null
        ? missingPrice
        : formatters.formatPriceRange(offer.priceMinKurus, offer.priceMaxKurus),
    status: [describeAvailability(offer, t), describeDifference(differenceKurus, t, formatters)]
      .filter(Boolean)
      .join(' · '),
    note: [feeNote, isStale && describeUpdateTime(offer.fetchedAt, t, formatters)]
      .filter(Boolean)
      .join(' · '),
  };
}
