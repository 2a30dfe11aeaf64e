import type { z } from 'zod';
import type { SourceRun } from '../ticketSource.ts';
import { RequestFailedError, RobotsDisallowedError } from './http/errors.ts';
import type { SiteClient } from './http/siteClient.ts';
import { describeIssues } from './parsing/schemas.ts';

const MAX_PAGE_COUNT = 500;

/** One run against one site. */
export interface Crawl {
  run: SourceRun;
  client: SiteClient;
}

interface ListingPage {
  items: unknown[];
  hasMore: boolean;
}

/** Counts a failed request and resolves to undefined. A block or an abort still rejects. */
export async function catchRequestFailure<Result>(
  crawl: Crawl,
  request: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await request;
  } catch (error) {
    if (!(error instanceof RequestFailedError)) throw error;
    crawl.run.reportFailedRequest(error.message);
    return undefined;
  }
}

/** For an optional page: resolves to undefined when robots.txt disallows it. */
export async function skipIfDisallowed<Result>(request: Promise<Result>): Promise<Result | undefined> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof RobotsDisallowedError) return undefined;
    throw error;
  }
}

/** Counts and skips each item that does not match `schema`. */
export function parseItems<Item>(crawl: Crawl, schema: z.ZodType<Item>, items: unknown[]): Item[] {
  return items.flatMap((item) => {
    const result = schema.safeParse(item);
    if (!result.success) crawl.run.reportMalformedItem(describeIssues(result.error));
    return result.success ? [result.data] : [];
  });
}

/**
 * Rejects when the first page fails; a later failure keeps the pages already read.
 * An empty or repeated page ends the listing, whatever total the site reports.
 */
export async function fetchAllPages(
  crawl: Crawl,
  fetchPage: (cursor: { offset: number; pageNumber: number }) => Promise<ListingPage>,
): Promise<unknown[]> {
  let items: unknown[] = [];
  let previousPageJson = '';
  for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
    const request = fetchPage({ offset: items.length, pageNumber });
    const page = await (pageNumber === 1 ? request : catchRequestFailure(crawl, request));
    const pageJson = JSON.stringify(page?.items);
    if (!page?.items.length || pageJson === previousPageJson) return items;
    items = items.concat(page.items);
    if (!page.hasMore) return items;
    previousPageJson = pageJson;
  }
  crawl.run.reportFailedRequest(`listing exceeds MAX_PAGE_COUNT (${MAX_PAGE_COUNT})`);
  return items;
}
