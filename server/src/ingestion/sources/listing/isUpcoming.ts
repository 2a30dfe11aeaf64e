import { DAY_MS } from '../../../time/istanbulTime.ts';
import type { SiteCategory } from '../parsing/category.ts';
import type { Performance } from '../siteAdapter.ts';

const MAX_FESTIVAL_DURATION_MS = 7 * DAY_MS;

/** True until the performance ends or, without an end, starts. A festival without an end counts while on sale. */
export function isUpcoming(
  { startsAt, endsAt, saleState }: Pick<Performance, 'startsAt' | 'endsAt' | 'saleState'>,
  category: SiteCategory,
  now: Date,
): boolean {
  if (startsAt >= now) return true;
  if (endsAt) return endsAt >= now;
  const elapsedMs = now.getTime() - startsAt.getTime();
  return category === 'festival' && saleState === 'on_sale' && elapsedMs <= MAX_FESTIVAL_DURATION_MS;
}
