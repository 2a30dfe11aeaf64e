import { and, desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { priceHistory } from '../../db/schema/offers.ts';
import { instantSchema } from '../../http/schemas.ts';
import { addMilliseconds, DAY_MS } from '../../time/istanbulTime.ts';
import type { Reader } from '../events/eventCard.ts';
import { isEventAccessible } from '../visibility/visibility.ts';

const HISTORY_PERIOD_MS = 30 * DAY_MS;
const MAX_POINT_COUNT = 200;
const MIN_LOWEST_DAY_COUNT = 2;

export const priceHistorySchema = z
  .object({
    points: z
      .array(z.object({ recordedAt: instantSchema, minPriceKurus: z.int().nullable() }))
      .meta({
        description:
          'Changes of the lowest price in the last 30 days, oldest first; null while nothing was on sale.',
      }),
    lowestInDays: z
      .int()
      .nullable()
      .meta({
        description:
          'Days for which the price has not been lower than now; null unless it has been higher in them.',
      }),
  })
  .meta({ id: 'PriceHistory' });

interface PricePoint {
  recordedAt: Date;
  minPriceKurus: number | null;
}

export async function getPriceHistory(
  executor: Executor,
  eventId: string,
  { viewerId, now }: Reader,
): Promise<z.infer<typeof priceHistorySchema>> {
  const newestFirst = await executor
    .select({ recordedAt: priceHistory.recordedAt, minPriceKurus: priceHistory.minPriceKurus })
    .from(priceHistory)
    .innerJoin(events, eq(events.id, priceHistory.eventId))
    .where(and(eq(events.id, eventId), isEventAccessible(viewerId)))
    .orderBy(desc(priceHistory.recordedAt))
    .limit(MAX_POINT_COUNT);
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
