import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useOpenOffer } from '../../hooks/useOpenOffer';
import { useTheme } from '../../hooks/useTheme';
import type { ComparedOffer } from '../../utils/offerComparison';
import { AppText } from '../ui/AppText';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { describeOffer } from './offerText';
import { PriceRangeBar } from './PriceRangeBar';
import { SiteMonogram } from './SiteMonogram';

export function OfferRow({ comparedOffer }: { comparedOffer: ComparedOffer }): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const formatters = useFormatters();
  const openOffer = useOpenOffer();
  const isNarrow = useIsNarrowWindow();

  const { offer, range, isStale } = comparedOffer;
  const { price, status, note } = describeOffer(comparedOffer, t, formatters);
  const isSoldOut = offer.availability === 'sold_out';
  const textColor = isSoldOut ? 'textMuted' : 'text';
  const label = [offer.siteName, offer.isCheapest && t('prices.cheapest'), price, status, note]
    .filter(Boolean)
    .join(', ');

  const rangeBar = range && (
    <PriceRangeBar
      {...range}
      color={offer.isCheapest ? 'accent' : 'textMuted'}
      style={isNarrow ? tw`my-1` : tw`w-19`}
    />
  );

  return (
    <Touchable
      role="link"
      label={label}
      onPress={() => openOffer(offer)}
      style={tw.style(
        'gap-1 rounded-button border-[1.5px] py-2 pl-2.5 pr-1',
        offer.isCheapest ? 'mt-3 border-accent bg-accent-soft' : 'border-transparent',
      )}
    >
      {offer.isCheapest && <Tag label={t('prices.cheapest')} tone="accentFill" style={tw`-mt-5 py-0.5`} />}
      <View style={tw`flex-row items-center gap-2.5`}>
        <SiteMonogram siteId={offer.siteId} />
        <View style={tw`flex-1 gap-0.5`}>
          <View style={tw`flex-row flex-wrap items-baseline justify-between gap-x-1.5`}>
            <AppText weight="semibold" color={textColor}>
              {offer.siteName}
            </AppText>
            <AppText
              variant={offer.priceMinKurus === null || isNarrow ? 'label' : 'body'}
              weight={offer.priceMinKurus === null ? 'medium' : 'bold'}
              color={offer.isCheapest ? 'accent' : textColor}
              isTabular
              style={tw.style(isSoldOut && 'line-through')}
            >
              {price}
            </AppText>
          </View>
          {isNarrow && rangeBar}
          <View style={tw`flex-row items-center gap-2`}>
            <AppText variant="caption" color={isSoldOut ? 'danger' : 'textSecondary'} style={tw`flex-1`}>
              {status}
            </AppText>
            {!isNarrow && rangeBar}
          </View>
          {note ? (
            <AppText variant="tag" weight="regular" color={isStale ? 'warning' : 'textMuted'}>
              {note}
            </AppText>
          ) : null}
        </View>
        <ChevronRight size={18} color={colors.textMuted} style={tw`-ml-1.5`} />
      </View>
    </Touchable>
  );
}
