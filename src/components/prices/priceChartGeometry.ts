import type { PriceHistory } from '../../api/generated';

interface PriceChartGeometry {
  linePath: string;
  areaPath: string;
  /** The highest and lowest price, and their midpoint when they differ. */
  gridLines: { priceKurus: number; y: number }[];
  /** Null while nothing is on sale. */
  currentY: number | null;
}

const TOP_PADDING = 10;
const BOTTOM_PADDING = 22;

/** A step chart from the first point to `endTime`. A period with nothing on sale is a gap. */
export function createPriceChartGeometry(
  points: PriceHistory['points'],
  endTime: number,
  width: number,
  height: number,
): PriceChartGeometry {
  const prices = points.map((point) => point.minPriceKurus).filter((price) => price !== null);
  const [lowest, highest] = [Math.min(...prices), Math.max(...prices)];
  const times = [...points.map((point) => Math.min(Date.parse(point.recordedAt), endTime)), endTime];
  const startTime = Math.min(...times);

  function getX(index: number): number {
    return (((times[index] ?? endTime) - startTime) / (endTime - startTime || 1)) * width;
  }
  function getY(price: number): number {
    const fraction = highest === lowest ? 0.5 : (highest - price) / (highest - lowest);
    return TOP_PADDING + fraction * (height - TOP_PADDING - BOTTOM_PADDING);
  }

  let linePath = '';
  let areaPath = '';
  let currentY: number | null = null;
  for (const [index, { minPriceKurus }] of points.entries()) {
    const startCommand = currentY === null ? 'M' : 'L';
    currentY = minPriceKurus === null ? null : getY(minPriceKurus);
    if (currentY === null) continue;
    linePath += `${startCommand}${getX(index)} ${currentY}H${getX(index + 1)}`;
    areaPath += `M${getX(index)} ${height}V${currentY}H${getX(index + 1)}V${height}Z`;
  }

  const midpoint = Math.round((lowest + highest) / 200) * 100;
  const gridPrices =
    midpoint > lowest && midpoint < highest ? [highest, midpoint, lowest] : [...new Set([highest, lowest])];
  return {
    linePath,
    areaPath,
    currentY,
    gridLines: gridPrices.map((priceKurus) => ({ priceKurus, y: getY(priceKurus) })),
  };
}
