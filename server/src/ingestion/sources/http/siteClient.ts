import parseRobots from 'robots-parser';
import type { z } from 'zod';
import { describeIssues, parseJson } from '../parsing/schemas.ts';
import { RequestFailedError, RobotsDisallowedError } from './errors.ts';
import { parseUrlOnOrigins } from './origins.ts';
import { sendRequest, type RequestOptions, type SiteRequest, type SiteResponse } from './sendRequest.ts';
import { createThrottle } from './throttle.ts';

type RobotsRules = ReturnType<typeof parseRobots>;

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export interface SiteClientOptions extends RequestOptions {
  origins: string[];
  requestDelayMs: number;
}

/** Both methods reject with `RequestFailedError` or `SourceBlockedError`. Calls must not overlap. */
export interface SiteClient {
  fetchText(url: string): Promise<string>;
  /** Sends a POST when `body` is given. */
  fetchJson<Data>(url: string, schema: z.ZodType<Data>, body?: object): Promise<Data>;
}

/** Holds one run's state for one site: its request schedule and each origin's robots.txt. */
export function createSiteClient(options: SiteClientOptions): SiteClient {
  const throttle = createThrottle(options.requestDelayMs, options.signal);
  const robotsRulesByOrigin = new Map<string, Promise<RobotsRules>>();

  function parseSiteUrl(text: string, baseUrl?: string): URL {
    const url = parseUrlOnOrigins(text, options.origins, baseUrl);
    if (!url) throw new RequestFailedError(`url (${text}) is not on ${options.origins.join(' or ')}`);
    return url;
  }

  async function followRedirects(
    firstRequest: SiteRequest,
    authorizeUrl?: (url: URL) => Promise<void>,
  ): Promise<SiteResponse> {
    let request = firstRequest;
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
      await authorizeUrl?.(request.url);
      const response = await throttle.scheduleRequest(() => sendRequest(request, options));
      const location = response.headers.get('location');
      if (!location || !REDIRECT_STATUSES.includes(response.status)) return response;
      const body = response.status >= 307 ? request.body : undefined;
      request = { url: parseSiteUrl(location, request.url.href), body };
    }
    throw new RequestFailedError(`${firstRequest.url.href} exceeds ${MAX_REDIRECT_COUNT} redirects`);
  }

  /** As in RFC 9309, a missing file allows every path and an unreachable one allows none. */
  async function fetchRobotsRules(origin: string): Promise<RobotsRules> {
    const url = new URL('/robots.txt', origin);
    const response = await followRedirects({ url });
    const rules = parseRobots(url.href, response.status === 200 ? response.text : '');
    throttle.raiseDelay((rules.getCrawlDelay(options.userAgent) ?? 0) * 1000);
    return rules;
  }

  async function assertRobotsAllow(url: URL): Promise<void> {
    const rules = robotsRulesByOrigin.get(url.origin) ?? fetchRobotsRules(url.origin);
    robotsRulesByOrigin.set(url.origin, rules);
    if ((await rules).isDisallowed(url.href, options.userAgent)) {
      throw new RobotsDisallowedError(`robots.txt disallows ${url.href}`);
    }
  }

  async function fetchText(url: string, body?: object): Promise<string> {
    const response = await followRedirects({ url: parseSiteUrl(url), body }, assertRobotsAllow);
    if (response.status !== 200) throw new RequestFailedError(`${url} returned status ${response.status}`);
    return response.text;
  }

  return {
    fetchText,
    async fetchJson(url, schema, body) {
      const json = parseJson(await fetchText(url, body));
      if (json === undefined) throw new RequestFailedError(`${url} returned invalid JSON`);
      const result = schema.safeParse(json);
      if (!result.success) throw new RequestFailedError(`${url} returned ${describeIssues(result.error)}`);
      return result.data;
    },
  };
}
