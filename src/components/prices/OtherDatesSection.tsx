import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { EventCard } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { useProductionDates } from '../../services/prices';
import { AppText } from '../ui/AppText';
import { SectionHeader } from '../ui/SectionHeader';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

interface DateTileProps {
  event: EventCard;
  isCurrent: boolean;
  isCheapest: boolean;
}

function DateTile({ event, isCurrent, isCheapest }: DateTileProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate, formatPrice } = useFormatters();
  const navigation = useNavigation();

  const date = formatDate(event.startsAt, 'shortDate');
  const timeAndCity = `${formatDate(event.startsAt, 'time')} · ${event.city}`;
  const price =
    event.minPriceKurus === null
      ? t(event.isSoldOut ? 'prices.soldOut' : 'prices.noPriceYet')
      : formatPrice(event.minPriceKurus);
  const priceColor = isCheapest ? 'accent' : 'text';

  return (
    <Touchable
      label={[date, timeAndCity, price, isCheapest && t('prices.bestPrice')].filter(Boolean).join(', ')}
      aria-selected={isCurrent}
      disabled={isCurrent}
      onPress={() => navigation.dispatch(StackActions.replace('EventDetail', { eventId: event.id }))}
      style={tw.style(
        'min-w-28 gap-0.5 rounded-button border bg-surface p-3',
        isCurrent ? 'border-text' : 'border-border',
      )}
    >
      <AppText variant="label" weight="semibold">
        {date}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {timeAndCity}
      </AppText>
      <AppText
        variant={event.minPriceKurus === null ? 'label' : 'cardTitle'}
        weight="bold"
        color={event.minPriceKurus === null ? 'textMuted' : priceColor}
        isTabular
        style={tw`pt-1`}
      >
        {price}
      </AppText>
      {isCheapest && (
        <Tag
          label={t('prices.bestPrice')}
          style={tw`absolute -top-3 left-2 max-w-40 border border-accent py-0.5`}
        />
      )}
    </Touchable>
  );
}

/** Renders nothing for a production with no other date. */
export function OtherDatesSection({ eventId }: { eventId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatPrice } = useFormatters();
  const { data: events = [] } = useProductionDates(eventId);
  if (events.every((event) => event.id === eventId)) return null;

  const prices = events.map((event) => event.minPriceKurus).filter((price) => price !== null);
  const bestPrice = new Set(prices).size > 1 ? Math.min(...prices) : undefined;

  return (
    <>
      <SectionHeader
        title={t('prices.otherDates')}
        note={
          bestPrice === undefined ? undefined : t('prices.bestPriceIs', { price: formatPrice(bestPrice) })
        }
        style={tw`pb-0`}
      />
      <FlatList
        horizontal
        data={events}
        renderItem={({ item }) => (
          <DateTile
            event={item}
            isCurrent={item.id === eventId}
            isCheapest={item.minPriceKurus === bestPrice}
          />
        )}
        showsHorizontalScrollIndicator={false}
        style={tw`-mx-5 grow-0`}
        contentContainerStyle={tw`gap-2.5 px-5 pt-3.5`}
      />
    </>
  );
}
