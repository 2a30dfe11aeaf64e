import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenOffer } from '../../hooks/useOpenOffer';
import { useTheme } from '../../hooks/useTheme';
import type { ComparedOffer } from '../../utils/offerComparison';
import { AppText } from '../ui/AppText';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { describeOffer } from './offerText';
import { PriceRangeBar } from './PriceRangeBar';
import { SiteMonogram } from './SiteMonogram';

const BAR_SHARE_OF_WINDOW = 0.2;

export function OfferRow({ comparedOffer }: { comparedOffer: ComparedOffer }): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const formatters = useFormatters();
  const openOffer = useOpenOffer();
  const barWidth = useWindowDimensions().width * BAR_SHARE_OF_WINDOW;

  const { offer, range, isStale } = comparedOffer;
  const { price, status, note } = describeOffer(comparedOffer, t, formatters);
  const isSoldOut = offer.availability === 'sold_out';
  const textColor = isSoldOut ? 'textMuted' : 'text';
  const label = [offer.siteName, offer.isCheapest && t('prices.cheapest'), price, status, note]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      role="link"
      label={label}
      onPress={() => openOffer(offer)}
      style={tw.style(
        'flex-row items-center gap-2.5 rounded-button border-[1.5px] py-2.5 pl-2.5 pr-1',
        offer.isCheapest ? 'border-accent bg-accent-soft' : 'border-transparent',
      )}
    >
      <SiteMonogram siteId={offer.siteId} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row items-start gap-2`}>
          <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-0.5`}>
            <AppText weight="semibold" color={textColor}>
              {offer.siteName}
            </AppText>
            {offer.isCheapest && <Tag label={t('prices.cheapest')} tone="accentFill" />}
          </View>
          <AppText
            variant={offer.priceMinKurus === null ? 'label' : 'body'}
            weight={offer.priceMinKurus === null ? 'medium' : 'bold'}
            color={offer.isCheapest ? 'accent' : textColor}
            isTabular
            style={tw.style('max-w-3/5 text-right', isSoldOut && 'line-through')}
          >
            {price}
          </AppText>
        </View>
        <View style={tw`flex-row items-center gap-2`}>
          <AppText variant="caption" color={isSoldOut ? 'danger' : 'textSecondary'} style={tw`flex-1`}>
            {status}
          </AppText>
          {range && (
            <PriceRangeBar {...range} width={barWidth} color={offer.isCheapest ? 'accent' : 'textMuted'} />
          )}
        </View>
        {note ? (
          <AppText variant="tag" weight="regular" color={isStale ? 'warning' : 'textMuted'}>
            {note}
          </AppText>
        ) : null}
      </View>
      <ChevronRight size={18} color={colors.textMuted} style={tw`-ml-1.5`} />
    </Touchable>
  );
}
