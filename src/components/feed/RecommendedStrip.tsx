import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { EventFilterQuery } from '../../services/events';
import { useCityLabel } from '../../services/places';
import { useRecommendations } from '../../services/recommendations';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { RecommendedCard } from './RecommendedCard';

const CARD_GAP = 12;
const MAX_CARD_WIDTH = 290;
/** The page margin, the gap and a visible edge of the next card. */
const RESERVED_WIDTH = 56;

/** Renders nothing under a filter other than the city, or when there is nothing to recommend. */
export function RecommendedStrip({ filters }: { filters: EventFilterQuery }): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { data: events, isError } = useRecommendations();
  const { city, ...otherFilters } = filters;
  const feedCityLabel = useCityLabel(city);
  const cardWidth = Math.min(MAX_CARD_WIDTH, useWindowDimensions().width - RESERVED_WIDTH);

  const isFiltered = Object.values(otherFilters).some((value) => value !== undefined);
  if (isFiltered || (events ? events.length === 0 : isError)) return null;
  return (
    <View testID="recommended-strip" style={tw`pb-2`}>
      <SectionHeader title={t('discovery.recommended.title')} style={tw`px-5 pt-3`} />
      {events ? (
        <FlatList
          horizontal
          data={events}
          renderItem={({ item }) => (
            <RecommendedCard event={item} width={cardWidth} feedCityLabel={feedCityLabel} />
          )}
          snapToInterval={cardWidth + CARD_GAP}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[tw`px-5`, { gap: CARD_GAP }]}
        />
      ) : (
        <Skeleton style={[tw`flex-row pl-5`, { gap: CARD_GAP }]}>
          <SkeletonBlock classes={`h-44 w-[${cardWidth}px] rounded-card`} />
          <SkeletonBlock classes={`h-44 w-[${cardWidth}px] rounded-card`} />
        </Skeleton>
      )}
    </View>
  );
}
