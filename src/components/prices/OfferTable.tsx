import Armchair from 'lucide-react-native/icons/armchair';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Offer } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenOffer } from '../../hooks/useOpenOffer';
import { useTheme } from '../../hooks/useTheme';
import { compareOffers } from '../../utils/offerComparison';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';
import { OfferRow } from './OfferRow';
import { describeUpdateTime } from './offerText';
import { TierSheet } from './TierSheet';

/** Explains a table in which there is little or nothing to compare. */
function getNoticeKey(
  offers: Offer[],
): 'allSoldOut' | 'postponed' | 'notYetOnSale' | 'priceUnknown' | 'oneOffer' | null {
  if (offers.every((offer) => offer.availability === 'sold_out')) return 'allSoldOut';
  if (offers.some((offer) => offer.isCheapest)) return offers.length === 1 ? 'oneOffer' : null;
  if (offers.some((offer) => offer.saleNotice === 'postponed')) return 'postponed';
  return offers.some((offer) => offer.saleNotice === 'not_yet_on_sale') ? 'notYetOnSale' : 'priceUnknown';
}

export function OfferTable({ offers }: { offers: Offer[] }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const formatters = useFormatters();
  const openOffer = useOpenOffer();
  const [isTierSheetOpen, setIsTierSheetOpen] = useState(false);

  const latestFetchedAt = offers
    .map((offer) => offer.fetchedAt)
    .sort()
    .at(-1);
  if (!latestFetchedAt) {
    return (
      <Card style={tw`mt-5`}>
        <EmptyState
          isCompact
          pose="searching"
          title={t('prices.noOffers')}
          message={t('prices.notices.noOffers')}
        />
      </Card>
    );
  }

  const noticeKey = getNoticeKey(offers);
  const tieredOffers = offers.filter((offer) => offer.tiers.length > 0);

  function openOfferFromSheet(offer: Offer): void {
    setIsTierSheetOpen(false);
    openOffer(offer);
  }

  return (
    <>
      <SectionHeader
        title={t(offers.length > 1 ? 'prices.compare' : 'prices.tickets')}
        note={describeUpdateTime(latestFetchedAt, t, formatters)}
      />
      <Card>
        <View style={tw`p-1`}>
          {compareOffers(offers).map((comparedOffer) => (
            <OfferRow key={comparedOffer.offer.siteId} comparedOffer={comparedOffer} />
          ))}
        </View>
        {tieredOffers.length > 0 && (
          <Button
            label={t('prices.tiers')}
            icon={Armchair}
            variant="text"
            size="small"
            onPress={() => setIsTierSheetOpen(true)}
            style={tw`rounded-none border-t border-border`}
          />
        )}
      </Card>
      {noticeKey && (
        <Banner
          icon={Info}
          tone={noticeKey === 'oneOffer' ? 'neutral' : 'warning'}
          message={t(`prices.notices.${noticeKey}`)}
          style={tw`mt-3`}
        />
      )}
      <TierSheet
        isOpen={isTierSheetOpen}
        onClose={() => setIsTierSheetOpen(false)}
        offers={tieredOffers}
        onOpenOffer={openOfferFromSheet}
      />
    </>
  );
}
