import { SourceBlockedError } from '../../ticketSource.ts';
import { RequestFailedError, TransientRequestError } from './errors.ts';
import { replaceOrigin, type OriginMap } from './origins.ts';

const DEFAULT_TIMEOUT_MS = 20_000;
const MAX_RESPONSE_BYTES = 16 * 1024 * 1024;
const CHALLENGE_PAGE_PATTERN =
  /<title>\s*(Just a moment|Attention Required!|Bir dakika lütfen)|window\._cf_chl_opt|_Incapsula_Resource\?CWUDNSAI/i;
const WAITING_ROOM_URL_PATTERN = /^https?:\/\/[^/]+\.queue-it\.net\//;

export interface RequestOptions {
  userAgent: string;
  signal: AbortSignal;
  siteOrigins?: OriginMap;
  /** Covers the response body too. */
  timeoutMs?: number;
}

export interface SiteRequest {
  url: URL;
  /** Sent as JSON in a POST. */
  body?: object;
}

export interface SiteResponse {
  status: number;
  headers: Headers;
  text: string;
}

/** Sends one request without following redirects. Rejects on a block and on a transient failure. */
export async function sendRequest(request: SiteRequest, options: RequestOptions): Promise<SiteResponse> {
  const { href, origin } = request.url;
  if (options.siteOrigins && !options.siteOrigins[origin]) {
    throw new RequestFailedError(`origin (${origin}) is missing from siteOrigins`);
  }
  const response = await fetchResponse(request, options);
  if (isBlockResponse(response)) {
    throw new SourceBlockedError(`${href} returned a block or challenge page (status ${response.status})`);
  }
  if (response.status === 429 || response.status >= 500) {
    const retryAfterMs = parseRetryAfter(response.headers.get('retry-after') ?? '');
    throw new TransientRequestError(`${href} returned status ${response.status}`, retryAfterMs);
  }
  return response;
}

async function fetchResponse({ url, body }: SiteRequest, options: RequestOptions): Promise<SiteResponse> {
  const timeoutMs = options.timeoutMs ?? DEFAULT_TIMEOUT_MS;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort(new Error(`timeout after ${timeoutMs} ms`));
  const timer = setTimeout(abortRequest, timeoutMs);
  // AbortSignal.any would retain one entry per request on the run's signal.
  options.signal.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(replaceOrigin(url, options.siteOrigins), {
      method: body ? 'POST' : 'GET',
      headers: { 'user-agent': options.userAgent, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
      redirect: 'manual',
      signal: controller.signal,
    });
    return { status: response.status, headers: response.headers, text: await readText(response, url) };
  } catch (error) {
    options.signal.throwIfAborted();
    if (error instanceof RequestFailedError) throw error;
    const reason = error instanceof Error && error.cause instanceof Error ? error.cause : error;
    throw new TransientRequestError(`${url.href} failed: ${String(reason)}`);
  } finally {
    clearTimeout(timer);
    options.signal.removeEventListener('abort', abortRequest);
  }
}

/** Counts decompressed bytes, so the limit also holds for a compressed response. */
async function readText(response: Response, url: URL): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.byteLength;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new RequestFailedError(`${url.href} exceeds MAX_RESPONSE_BYTES (${MAX_RESPONSE_BYTES})`);
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

function isBlockResponse({ status, headers, text }: SiteResponse): boolean {
  return (
    status === 403 ||
    headers.get('cf-mitigated') === 'challenge' ||
    WAITING_ROOM_URL_PATTERN.test(headers.get('location') ?? '') ||
    (text.trimStart().startsWith('<') && CHALLENGE_PAGE_PATTERN.test(text))
  );
}

/** `header` is a number of seconds or an HTTP date. Returns 0 for anything else. */
function parseRetryAfter(header: string): number {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}
