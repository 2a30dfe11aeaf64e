import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventDetail } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { getErrorMessage } from '../../i18n/errorMessage';
import { usePriceHistory } from '../../services/prices';
import { countDaysFromToday } from '../../utils/istanbulTime';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Tag } from '../ui/Tag';
import { PriceChart } from './PriceChart';

interface PriceHistorySectionProps {
  event: EventDetail;
  /** The card's last row. */
  children?: ReactNode;
}

export function PriceHistorySection({ event, children }: PriceHistorySectionProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatPrice } = useFormatters();
  const { data: history, error, dataUpdatedAt, refetch } = usePriceHistory(event.id);

  const firstPoint = history?.points[0];
  const dayCount = firstPoint ? -countDaysFromToday(firstPoint.recordedAt) : 0;
  const hasChart =
    history?.points.some((point) => point.minPriceKurus !== null) &&
    (dayCount > 0 || history.points.length > 1);

  function renderChart(): ReactElement {
    if (!history && error)
      return (
        <View style={tw`gap-3`}>
          <AppText variant="label" weight="regular" color="textMuted">
            {getErrorMessage(error)}
          </AppText>
          <Button label={t('common.retry')} variant="secondary" size="small" onPress={() => void refetch()} />
        </View>
      );
    if (!history)
      return (
        <Skeleton>
          <SkeletonBlock classes="h-31" />
        </Skeleton>
      );
    if (!firstPoint || !hasChart)
      return (
        <AppText variant="label" weight="regular" color="textMuted">
          {t('prices.history.empty')}
        </AppText>
      );
    return (
      <PriceChart
        points={history.points}
        startTime={Date.parse(firstPoint.recordedAt)}
        endTime={dataUpdatedAt}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('prices.history.title')}
        note={dayCount > 1 ? t('prices.history.period', { count: dayCount }) : undefined}
      />
      <Card>
        <View style={tw`gap-3 p-4`}>
          {event.minPriceKurus !== null && (
            <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
              <AppText variant="screenTitle" isTabular>
                {formatPrice(event.minPriceKurus)}
              </AppText>
              {history?.lowestInDays ? (
                <Tag
                  icon={TrendingDown}
                  label={t('prices.history.lowestIn', { count: history.lowestInDays })}
                  style={tw`self-center`}
                />
              ) : null}
            </View>
          )}
          {renderChart()}
        </View>
        {children ? <View style={tw`mx-4 border-t border-border`}>{children}</View> : null}
      </Card>
    </>
  );
}
