import type { Executor } from '../../db/client.ts';
import { addMilliseconds, DAY_MS } from '../../time/istanbulTime.ts';
import type { Reader } from '../events/eventCard.ts';
import { selectPricePoints, type PricePoint } from './repository.ts';
import type { PriceHistory } from './schemas.ts';

const HISTORY_PERIOD_MS = 30 * DAY_MS;
const MAX_POINT_COUNT = 200;
const MIN_LOWEST_DAY_COUNT = 2;

export async function getPriceHistory(
  executor: Executor,
  eventId: string,
  { viewerId, now }: Reader,
): Promise<PriceHistory> {
  const newestFirst = await selectPricePoints(executor, eventId, viewerId, MAX_POINT_COUNT);
  const points = clipToPeriod(newestFirst.reverse(), addMilliseconds(now, -HISTORY_PERIOD_MS));
  return {
    points: points.map(({ recordedAt, minPriceKurus }) => ({
      recordedAt: recordedAt.toISOString(),
      minPriceKurus,
    })),
    lowestInDays: countDaysAtLowest(points, now),
  };
}

/** The price in force at `periodStart` becomes the first point. */
function clipToPeriod(points: PricePoint[], periodStart: Date): PricePoint[] {
  const openingPoint = points.findLast((point) => point.recordedAt <= periodStart);
  const laterPoints = points.filter((point) => point.recordedAt > periodStart);
  return openingPoint ? [{ ...openingPoint, recordedAt: periodStart }, ...laterPoints] : laterPoints;
}

function countDaysAtLowest(points: PricePoint[], now: Date): number | null {
  const currentPrice = points.at(-1)?.minPriceKurus ?? null;
  if (currentPrice === null) return null;
  const lastLowerIndex = points.findLastIndex(
    ({ minPriceKurus }) => minPriceKurus !== null && minPriceKurus < currentPrice,
  );
  const pointsSinceLower = points.slice(lastLowerIndex + 1);
  const [firstPoint] = pointsSinceLower;
  if (!firstPoint || !pointsSinceLower.some(({ minPriceKurus }) => (minPriceKurus ?? 0) > currentPrice))
    return null;
  const dayCount = Math.floor((now.getTime() - firstPoint.recordedAt.getTime()) / DAY_MS);
  return dayCount >= MIN_LOWEST_DAY_COUNT ? dayCount : null;
}
