import { HOUR_MS } from '../../time/istanbulTime.ts';
import { findBest, groupBy, listGroups } from '../collections.ts';
import { isExpired } from '../lifetimes.ts';
import type { CityParser } from '../matching/cityParser.ts';
import { groupPerformances } from '../matching/groupPerformances.ts';
import { compareTitles } from '../matching/titles.ts';
import type { CityListing, ListingEvent } from './cityListings.ts';

/** Sites publish a new time on different days. Their offers stay together while they are this close. */
const MAX_DISAGREEMENT_MS = 3 * HOUR_MS;

/** Kept small, because the plans of a whole city are in memory together. */
export interface EventPlan {
  storedEventId: string | undefined;
  listingIds: string[];
  /** False for a stored event and for one that splits off a stored event. */
  isNewPerformance: boolean;
  /** Stored events that turned out to be this performance. */
  duplicateEvents: { id: string; hasMoved: boolean }[];
}

interface Group {
  listings: CityListing[];
  events: ListingEvent[];
}

/** Matches a city's listings afresh, then gives each performance the event id that its listings had. */
export function planEvents(
  cityListings: CityListing[],
  parser: CityParser,
  now: Date,
): { plans: EventPlan[]; venueNameLists: string[][] } {
  const liveListings = cityListings.filter((listing) => !isExpired(listing, now));
  const groups = groupPerformances(liveListings, parser).map((listings): Group => ({ listings, events: [] }));
  const claimedEventIds = assignStoredEvents(groups, parser);
  const expiredListings = cityListings.filter(({ event }) => event && !claimedEventIds.has(event.id));
  assignExpiredEvents(groups, expiredListings, parser);

  const plans = groups
    .filter((group) => group.listings.length > 0)
    .map(({ listings, events }) => {
      // A hidden event wins, so that a merge cannot undo moderation.
      const event = findBest(events, ({ isHidden, createdAt, startsAt }) => [
        isHidden,
        -createdAt.getTime(),
        !hasStart(listings, startsAt),
      ]);
      return {
        storedEventId: event?.id,
        listingIds: listings.map((listing) => listing.id),
        isNewPerformance: !event && listings.every((listing) => !listing.event),
        duplicateEvents: events
          .filter((otherEvent) => otherEvent !== event)
          .map(({ id, startsAt }) => ({ id, hasMoved: !hasStart(listings, startsAt) })),
      };
    });
  const venueNameLists = groups.map(({ listings }) => [
    ...new Set(listings.map((listing) => listing.venueName)),
  ]);
  return { plans, venueNameLists };
}

function hasStart(listings: CityListing[], startsAt: Date): boolean {
  return listings.some((listing) => listing.startsAt.getTime() === startsAt.getTime());
}

/** When an event's listings are now in several groups, it follows the majority and then the latest move. */
function assignStoredEvents(groups: Group[], parser: CityParser): Set<string> {
  const claims = groups.flatMap((group) =>
    listGroups(group.listings, (listing) => listing.event?.id).flatMap((listings) => {
      const event = listings[0].event;
      return event ? [{ group, event, listings }] : [];
    }),
  );
  const claimsByEvent = groupBy(claims, (claim) => claim.event.id);
  for (const eventClaims of claimsByEvent.values()) {
    const winner = findBest(eventClaims, ({ event, listings }) => [
      new Set(listings.map((listing) => listing.siteId)).size,
      Math.max(...listings.map((listing) => listing.movedAt?.getTime() ?? 0)),
      hasStart(listings, event.startsAt),
    ])!;
    winner.group.events.push(winner.event);
    for (const { group, event } of eventClaims) {
      const hasOtherEvent = group.listings.some((listing) => listing.event && listing.event.id !== event.id);
      if (group === winner.group || hasOtherEvent || !isMoveInProgress(winner.group, group, parser)) continue;
      winner.group.listings.push(...group.listings.splice(0));
    }
  }
  return new Set(claimsByEvent.keys());
}

function isMoveInProgress(firstGroup: Group, secondGroup: Group, parser: CityParser): boolean {
  const pairs = firstGroup.listings.flatMap((first) =>
    secondGroup.listings.map((second) => ({ first, second })),
  );
  return (
    pairs.some(
      ({ first, second }) =>
        (first.movedAt ?? second.movedAt) !== null &&
        compareTitles(parser.parseTitle(first.title), parser.parseTitle(second.title), []) !== 'different',
    ) &&
    pairs.every(
      ({ first, second }) =>
        first.siteId !== second.siteId &&
        Math.abs(first.startsAt.getTime() - second.startsAt.getTime()) <= MAX_DISAGREEMENT_MS,
    )
  );
}

/** An event whose offers all expired is taken over by a new listing of the same performance. */
function assignExpiredEvents(groups: Group[], expiredListings: CityListing[], parser: CityParser): void {
  if (expiredListings.length === 0) return;
  const newGroups = groups.filter((group) => group.events.length === 0);
  const groupsByListing = new Map(
    newGroups.flatMap((group) => group.listings.map((listing) => [listing, group])),
  );
  const assignedEventIds = new Set<string>();
  for (const listings of groupPerformances([...groupsByListing.keys(), ...expiredListings], parser)) {
    const group = listings.map((listing) => groupsByListing.get(listing)).find(Boolean);
    const event = listings.find((listing) => !groupsByListing.has(listing))?.event;
    if (!group || !event || assignedEventIds.has(event.id)) continue;
    assignedEventIds.add(event.id);
    group.events.push(event);
  }
}
