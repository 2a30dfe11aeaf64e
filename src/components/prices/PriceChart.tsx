import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { PriceHistory } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { AppText, type AppTextProps } from '../ui/AppText';
import { createPriceChartGeometry } from './priceChartGeometry';

const CHART_HEIGHT = 104;
const AXIS_WIDTH = 48;
const DOT_RADIUS = 5;
const AXIS_TEXT: AppTextProps = {
  variant: 'tabLabel',
  weight: 'regular',
  color: 'textMuted',
  allowFontScaling: false,
};

interface PriceChartProps {
  points: PriceHistory['points'];
  startTime: number;
  endTime: number;
}

export function PriceChart({ points, startTime, endTime }: PriceChartProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { formatDate, formatDay, formatPrice } = useFormatters();
  const [width, setWidth] = useState(0);
  const plotWidth = Math.max(width - DOT_RADIUS, 0);
  const { linePath, areaPath, gridLines, currentY } = createPriceChartGeometry(
    points,
    endTime,
    plotWidth,
    CHART_HEIGHT,
  );

  const dayLabels = new Set(
    [startTime, (startTime + endTime) / 2, endTime].map((time) => formatDay(time, 'dayMonth')),
  );
  const description = points
    .map(
      ({ recordedAt, minPriceKurus }) =>
        `${formatDate(recordedAt, 'dayMonth')}: ${minPriceKurus === null ? t('prices.noOffers') : formatPrice(minPriceKurus)}`,
    )
    .join(', ');

  return (
    <View accessible role="img" aria-label={description} style={{ paddingLeft: AXIS_WIDTH }}>
      {gridLines.map(({ priceKurus, y }) => (
        <AppText key={priceKurus} {...AXIS_TEXT} style={[tw`absolute left-0`, { top: y - 7 }]}>
          {formatPrice(priceKurus)}
        </AppText>
      ))}
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Path
            d={gridLines.map(({ y }) => `M0 ${y}H${width}`).join('')}
            stroke={colors.border}
            strokeDasharray="3 4"
          />
          <Path d={areaPath} fill={colors.accent} fillOpacity={0.12} />
          <Path d={linePath} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinejoin="round" />
          {currentY !== null && <Circle cx={plotWidth} cy={currentY} r={DOT_RADIUS} fill={colors.accent} />}
        </Svg>
      </View>
      <View style={tw`flex-row justify-between pt-1.5`}>
        {[...dayLabels].map((label) => (
          <AppText key={label} {...AXIS_TEXT}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}
