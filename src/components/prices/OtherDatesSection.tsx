import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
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
  onLayout?: (event: LayoutChangeEvent) => void;
}

function DateTile({ event, isCurrent, isCheapest, onLayout }: DateTileProps): ReactElement {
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
      onLayout={onLayout}
      onPress={() => navigation.dispatch(StackActions.replace('EventDetail', { eventId: event.id }))}
      style={tw.style(
        'min-w-28 gap-0.5 rounded-button border bg-surface px-3 pb-3 pt-3.5',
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
          isSmall
          style={tw`absolute -top-2.5 left-2 max-w-40 border border-accent py-0.5`}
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
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  if (events.every((event) => event.id === eventId)) return null;

  const prices = events.map((event) => event.minPriceKurus).filter((price) => price !== null);
  const bestPrice = new Set(prices).size > 1 ? Math.min(...prices) : undefined;

  function centreTile({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: layout.x - (windowWidth - layout.width) / 2, animated: false });
  }

  return (
    <>
      <SectionHeader
        title={t('prices.otherDates')}
        note={
          bestPrice === undefined ? undefined : t('prices.bestPriceIs', { price: formatPrice(bestPrice) })
        }
        style={tw`pb-0`}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={tw`-mx-5 grow-0`}
        contentContainerStyle={tw`gap-2.5 px-5 pt-3.5`}
      >
        {events.map((event) => (
          <DateTile
            key={event.id}
            event={event}
            isCurrent={event.id === eventId}
            isCheapest={event.minPriceKurus === bestPrice}
            onLayout={event.id === eventId ? centreTile : undefined}
          />
        ))}
      </ScrollView>
    </>
  );
}
