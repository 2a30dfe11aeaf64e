import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Offer } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { SiteMonogram } from './SiteMonogram';

interface TierSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  offers: Offer[];
  onOpenOffer: (offer: Offer) => void;
}

function TierRow({ name, priceKurus, isSoldOut }: Offer['tiers'][number]): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatPrice } = useFormatters();
  const color = isSoldOut ? 'textMuted' : 'text';
  return (
    <View accessible style={tw`flex-row items-center gap-3 border-t border-border py-2.5`}>
      <AppText variant="label" weight="regular" color={color} style={tw`flex-1`}>
        {name}
      </AppText>
      {isSoldOut && (
        <AppText variant="caption" color="danger">
          {t('prices.soldOut')}
        </AppText>
      )}
      <AppText weight="semibold" color={color} isTabular style={tw.style(isSoldOut && 'line-through')}>
        {formatPrice(priceKurus)}
      </AppText>
    </View>
  );
}

export function TierSheet({ offers, onOpenOffer, ...sheetProps }: TierSheetProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <Sheet {...sheetProps} title={t('prices.tiers')}>
      {offers.map((offer) => (
        <Card key={offer.siteId} style={tw`mb-3 px-4 py-1`}>
          <ListRow
            title={offer.siteName}
            subtitle={t(`prices.fees.${offer.feeStatus}`)}
            leading={<SiteMonogram siteId={offer.siteId} />}
            trailing={
              <IconButton
                icon={ArrowUpRight}
                color="accent"
                label={t('prices.openSite', { site: offer.siteName })}
                onPress={() => onOpenOffer(offer)}
              />
            }
          />
          {offer.tiers.map((tier, index) => (
            <TierRow key={`${index}:${tier.name}`} {...tier} />
          ))}
        </Card>
      ))}
    </Sheet>
  );
}
