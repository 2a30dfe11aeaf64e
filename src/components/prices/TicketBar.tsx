import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Offer } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenOffer } from '../../hooks/useOpenOffer';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';

/** Opens the first offer in the server's order, which is the cheapest whenever one has a price. */
export function TicketBar({ offers: [offer] }: { offers: Offer[] }): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatPrice } = useFormatters();
  const openOffer = useOpenOffer();
  if (!offer) return null;

  return (
    <BottomBar>
      {offer.isCheapest && offer.priceMinKurus !== null && (
        <View accessible style={tw`pr-1`}>
          <AppText variant="caption" color="textMuted">
            {t('prices.lowestPrice')}
          </AppText>
          <AppText variant="heading" isTabular testID="lowest-price">
            {offer.priceMinKurus === 0 ? t('common.free') : formatPrice(offer.priceMinKurus)}
          </AppText>
        </View>
      )}
      <Button
        label={t('prices.openSite', { site: offer.siteName })}
        variant={offer.availability === 'sold_out' ? 'secondary' : 'primary'}
        trailingIcon={ArrowUpRight}
        onPress={() => openOffer(offer)}
        style={tw`flex-1 px-3`}
      />
    </BottomBar>
  );
}
