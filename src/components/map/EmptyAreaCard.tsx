import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveFilters } from '../../hooks/useActiveFilters';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import type { EventFilterQuery } from '../../services/events';
import { useNearbyEvents } from '../../services/map';
import { resetFilters } from '../../store/filters';
import type { Point } from '../../utils/geometry';
import { Mascot } from '../artwork/Mascot';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

interface EmptyAreaCardProps {
  centre: Point;
  filters: EventFilterQuery;
  onShowPoint: (point: Point) => void;
}

/** Leads from an empty viewport to the nearest matching event, or to resetting the filters. */
export function EmptyAreaCard({
  centre: { lat, lng },
  filters,
  onShowPoint,
}: EmptyAreaCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDistance } = useFormatters();
  const hasActiveFilters = useActiveFilters().length > 0;
  const { data: events } = useNearbyEvents({ ...filters, lat, lng, limit: 1 });
  const nearest = events?.[0];
  const isFilteredOut = hasActiveFilters && events?.length === 0;

  return (
    <Card role="alert" style={tw`mx-5 gap-3 p-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Mascot pose="sleeping" size={60} />
        <View style={tw`flex-1`}>
          <AppText variant="cardTitle">
            {t(isFilteredOut ? 'filters.empty.title' : 'map.empty.title')}
          </AppText>
          {nearest && (
            <AppText variant="caption" color="textMuted">
              {t('map.empty.nearest', { distance: formatDistance(nearest.distanceMeters) })}
            </AppText>
          )}
        </View>
      </View>
      {(nearest || hasActiveFilters) && (
        <View style={tw`flex-row gap-2`}>
          {hasActiveFilters && (
            <Button
              label={t('filters.reset')}
              size="small"
              variant={nearest ? 'secondary' : 'primary'}
              onPress={resetFilters}
              style={tw`grow`}
            />
          )}
          {nearest && (
            <Button
              label={t('map.empty.showNearest')}
              size="small"
              onPress={() => onShowPoint(nearest)}
              style={tw`shrink grow`}
            />
          )}
        </View>
      )}
    </Card>
  );
}
