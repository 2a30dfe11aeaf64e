/** Maps a production origin to a replacement base URL, which may have a path prefix. */
export type OriginMap = Record<string, string>;

export function replaceOrigin(url: URL, originMap: OriginMap = {}): string {
  const baseUrl = originMap[url.origin]?.replace(/\/$/, '') ?? url.origin;
  return baseUrl + url.pathname + url.search;
}

/** Returns undefined unless `text` is a valid URL on one of `origins`. */
export function parseUrlOnOrigins(text: string, origins: string[], baseUrl?: string): URL | undefined {
  const url = URL.parse(text, baseUrl);
  return url?.protocol === 'https:' && origins.includes(url.origin) ? url : undefined;
}
