import { MINUTE_MS } from '../../time/istanbulTime.ts';
import { compareText } from '../collections.ts';
import type { CityParser, Performance } from './cityParser.ts';
import { areVenuesInConflict, scoreMatch, type ParsedPerformance } from './scoreMatch.ts';
import { createTitleKey } from './titles.ts';
import { compareVenueNames } from './venueNames.ts';

/** Inclusive. */
export const MATCH_WINDOW_MS = 30 * MINUTE_MS;
/** One site listing a show twice within this period has duplicated a session. */
const DUPLICATE_WINDOW_MS = 5 * MINUTE_MS;
const INDEX_PREFIX_LENGTH = 4;

/** One session of one site, with its duplicates. */
interface Session<Item> extends ParsedPerformance {
  siteId: string;
  items: Item[];
  group: Session<Item>[];
  /** Per other site, the smallest start difference to a matching session. */
  nearestGaps: Record<string, number>;
}

interface Match<Item> {
  first: Session<Item>;
  second: Session<Item>;
  gap: number;
  score: number;
}

/**
 * Groups the listings of one city by performance. A group has one session per site, spans at most
 * MATCH_WINDOW_MS, and does not depend on the order of `items`.
 */
export function groupPerformances<Item extends Performance>(items: Item[], parser: CityParser): Item[][] {
  const sessions = collectSessions(items, parser);
  const matches = findMatches(sessions).sort(
    (first, second) => first.gap - second.gap || second.score - first.score,
  );
  for (const { first, second, gap } of matches) {
    const isNearest = first.nearestGaps[second.siteId] === gap && second.nearestGaps[first.siteId] === gap;
    if (!isNearest || !canMergeGroups(first.group, second.group)) continue;
    const group = [...first.group, ...second.group];
    for (const session of group) session.group = group;
  }
  const groups = new Set(sessions.map((session) => session.group));
  return [...groups].map((group) => group.flatMap((session) => session.items));
}

/** Returns the sessions in start order, with ties in a canonical order. */
function collectSessions<Item extends Performance>(items: Item[], parser: CityParser): Session<Item>[] {
  const sortedItems = items.toSorted(
    (first, second) =>
      first.startsAt.getTime() - second.startsAt.getTime() ||
      compareText(first.siteId, second.siteId) ||
      compareText(first.title, second.title) ||
      compareText(first.venueName, second.venueName),
  );
  const sessions: Session<Item>[] = [];
  const recentSessionsByShow = new Map<string, Session<Item>[]>();
  for (const item of sortedItems) {
    const parsed = parser.parsePerformance(item);
    const showKey = `${item.siteId} ${createTitleKey(parsed.title)}`;
    const recentSessions = (recentSessionsByShow.get(showKey) ?? []).filter(
      (session) => parsed.startTime - session.startTime <= DUPLICATE_WINDOW_MS,
    );
    const original = recentSessions.find(
      (session) => compareVenueNames(session.venueName, parsed.venueName) === 'same',
    );
    if (original) {
      original.items.push(item);
      continue;
    }
    const session: Session<Item> = {
      ...parsed,
      siteId: item.siteId,
      items: [item],
      group: [],
      nearestGaps: {},
    };
    session.group = [session];
    sessions.push(session);
    recentSessionsByShow.set(showKey, [...recentSessions, session]);
  }
  return sessions;
}

/** Compares only sessions within the window whose titles share a word prefix, which avoids quadratic time. */
function findMatches<Item>(sessions: Session<Item>[]): Match<Item>[] {
  const matches: Match<Item>[] = [];
  const recentSessionsByPrefix = new Map<string, Session<Item>[]>();
  for (const second of sessions) {
    const candidates = new Set<Session<Item>>();
    for (const word of [...second.title.words, second.title.words.join('')]) {
      const prefix = word.slice(0, INDEX_PREFIX_LENGTH);
      const recentSessions = (recentSessionsByPrefix.get(prefix) ?? []).filter(
        (session) => session !== second && second.startTime - session.startTime <= MATCH_WINDOW_MS,
      );
      for (const session of recentSessions) candidates.add(session);
      recentSessionsByPrefix.set(prefix, [...recentSessions, second]);
    }
    for (const first of candidates) {
      const score = first.siteId === second.siteId ? 0 : scoreMatch(first, second);
      if (score === 0) continue;
      const gap = second.startTime - first.startTime;
      first.nearestGaps[second.siteId] = Math.min(gap, first.nearestGaps[second.siteId] ?? gap);
      second.nearestGaps[first.siteId] = Math.min(gap, second.nearestGaps[first.siteId] ?? gap);
      matches.push({ first, second, gap, score });
    }
  }
  return matches;
}

function canMergeGroups<Item>(firstGroup: Session<Item>[], secondGroup: Session<Item>[]): boolean {
  return firstGroup.every((first) =>
    secondGroup.every(
      (second) =>
        first.siteId !== second.siteId &&
        Math.abs(first.startTime - second.startTime) <= MATCH_WINDOW_MS &&
        !areVenuesInConflict(first, second),
    ),
  );
}
