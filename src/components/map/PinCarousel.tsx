import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { Marker, NearbyEvent } from '../../api/generated';
import { useTheme } from '../../hooks/useTheme';
import type { EventFilterQuery } from '../../services/events';
import { useNearbyEvents } from '../../services/map';
import type { Point } from '../../utils/geometry';
import { EventCardSkeleton } from '../event/EventListSkeleton';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Skeleton } from '../ui/Skeleton';
import { LoadErrorBanner } from './LoadErrorBanner';
import { NearbyEventCard } from './NearbyEventCard';
import { OVERLAY_STYLE } from './overlayStyle';

const PAGE_MARGIN = 20;
const CARD_GAP = 10;
const PREFETCH_SCREEN_COUNT = 5;

interface PinCarouselProps {
  marker: Marker;
  filters: EventFilterQuery;
  userPoint: Point | null;
  width: number;
  onClose: () => void;
}

/** The cards of one pin's events, soonest first. The arrows reach them without swiping. */
export function PinCarousel({ marker, filters, userPoint, width, onClose }: PinCarouselProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const events = useNearbyEvents({ ...filters, ...marker.bounds, ...userPoint });
  const listRef = useRef<FlatList<NearbyEvent>>(null);
  const [index, setIndex] = useState(0);
  const loadedCount = events.data?.length ?? 0;
  const totalCount =
    events.data && !events.hasNextPage ? loadedCount : Math.max(marker.eventCount, loadedCount);
  const cardInterval = width - 2 * PAGE_MARGIN + CARD_GAP;

  function loadNextPage(): void {
    if (events.hasNextPage) void events.fetchNextPage({ cancelRefetch: false });
  }

  function scrollToIndex(nextIndex: number): void {
    if (nextIndex < loadedCount) listRef.current?.scrollToOffset({ offset: nextIndex * cardInterval });
    else loadNextPage();
  }

  return (
    <View style={[tw`gap-2`, OVERLAY_STYLE]}>
      <View style={[tw`flex-row justify-between px-5`, OVERLAY_STYLE]}>
        {totalCount > 1 && (
          <View style={tw`flex-row items-center rounded-full border border-border bg-surface`}>
            <IconButton
              icon={ChevronLeft}
              label={t('map.previousEvent')}
              variant="plain"
              color="text"
              isDisabled={index === 0}
              onPress={() => scrollToIndex(index - 1)}
            />
            <AppText
              variant="label"
              weight="semibold"
              aria-live="polite"
            >{`${index + 1} / ${totalCount}`}</AppText>
            <IconButton
              icon={ChevronRight}
              label={t('map.nextEvent')}
              variant="plain"
              color="text"
              isDisabled={index >= totalCount - 1}
              onPress={() => scrollToIndex(index + 1)}
            />
          </View>
        )}
        <IconButton icon={X} label={t('common.close')} onPress={onClose} style={tw`ml-auto`} />
      </View>
      {events.isError && <LoadErrorBanner onRetry={() => void events.refetch()} />}
      {events.isPending ? (
        <Skeleton style={tw`px-5`}>
          <EventCardSkeleton />
        </Skeleton>
      ) : (
        <FlatList
          ref={listRef}
          testID="pin-cards"
          data={events.data}
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={cardInterval}
          decelerationRate="fast"
          disableIntervalMomentum
          initialNumToRender={2}
          windowSize={5}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / cardInterval)))
          }
          onEndReached={loadNextPage}
          onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
          getItemLayout={(_, itemIndex) => ({
            index: itemIndex,
            length: cardInterval,
            offset: itemIndex * cardInterval,
          })}
          contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN - CARD_GAP / 2, alignItems: 'flex-end' }}
          renderItem={({ item }) => (
            <View style={{ width: cardInterval, paddingHorizontal: CARD_GAP / 2 }}>
              <NearbyEventCard event={item} isDistanceShown={userPoint !== null} />
            </View>
          )}
        />
      )}
    </View>
  );
}
