import type { Router } from 'express';
import { ProblemError } from '../../src/http/problem.ts';
import { groupBy } from '../../src/ingestion/collections.ts';
import type { SiteId } from '../../src/vocabulary.ts';
import type { Offer, Performance } from '../catalogue/types.ts';

/** One performance as one site sells it. */
export interface SitePerformance extends Performance {
  /** Unique among the site's performances. */
  id: number;
  offer: Offer;
}

export type Show = [SitePerformance, ...SitePerformance[]];

export interface FakeSite {
  siteId: SiteId;
  /** The production hosts of its API, pages and images. */
  hosts: string[];
  /** Serves the paths of all its hosts. */
  createRouter(performances: SitePerformance[]): Router;
}

export function selectSitePerformances(catalogue: Performance[], siteId: SiteId): SitePerformance[] {
  return catalogue.flatMap((performance) => {
    const offer = performance.offers.find((candidate) => candidate.siteId === siteId);
    return offer
      ? [{ ...performance, offer, id: performance.production.id * 1000 + performance.sequence }]
      : [];
  });
}

export function groupShows(
  performances: SitePerformance[],
  getKey: (performance: SitePerformance) => string | number,
): Map<string, Show> {
  return groupBy(performances, (performance) => String(getKey(performance)));
}

/** Throws a 404 problem when `key` is unknown. */
export function getShow(shows: Map<string, Show>, key: string): Show {
  const show = shows.get(key);
  if (!show) throw new ProblemError('not_found', `key (${key}) matches no show of this site`);
  return show;
}

export function getMinPriceLira({ offer }: SitePerformance): number | undefined {
  return offer.tiers[0]?.priceLira;
}
