import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

const HOSTS = [
  'www.biletix.com',
  'biletinial.com',
  'www.bubilet.com.tr',
  'platform.api.bubilet.com.tr',
  'ticketingweb.passo.com.tr',
  'api-v2.mobilet.com',
  'mobilet.com',
  'tickets.example',
];

export interface ReceivedRequest {
  /** Host and path, without the query. */
  route: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: Record<string, unknown> | undefined;
}

/** Returns the response body, or undefined after writing to `response` itself. */
export type RouteHandler = (request: ReceivedRequest, response: ServerResponse) => unknown;

/** Keyed by host and path. A string is sent as it is and an object as JSON; other routes return 404. */
export type Routes = Record<string, RouteHandler | string | object | undefined>;

export function createSiteOrigins(baseUrl: string): Record<string, string> {
  return Object.fromEntries(HOSTS.map((host) => [`https://${host}`, `${baseUrl}/${host}`]));
}

export function respondWith(status: number, headers: Record<string, string> = {}, body = ''): RouteHandler {
  return (_request, response) => void response.writeHead(status, headers).end(body);
}

/** Uses each handler for one request and the last one from then on. */
export function respondInSequence(...handlers: RouteHandler[]): RouteHandler {
  return (request, response) => (handlers.length > 1 ? handlers.shift() : handlers[0])?.(request, response);
}

export function serializeBody(body: unknown): string {
  return typeof body === 'string' ? body : JSON.stringify(body);
}

/** Serves `routes` on loopback until the current test ends. */
export async function startSiteServer(routes: Routes) {
  const requests: ReceivedRequest[] = [];
  const server = createServer((message, response) => {
    const url = new URL(message.url ?? '', 'http://localhost');
    const route = decodeURI(url.pathname.slice(1));
    void Promise.resolve(message.method === 'POST' ? json(message) : undefined).then((body) => {
      const request = { route, query: url.searchParams, headers: message.headers, body } as ReceivedRequest;
      requests.push(request);
      const handler = routes[route] ?? respondWith(404);
      const result: unknown = typeof handler === 'function' ? handler(request, response) : handler;
      if (result !== undefined) response.end(serializeBody(result));
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  const { port } = server.address() as AddressInfo;
  return { requests, siteOrigins: createSiteOrigins(`http://127.0.0.1:${port}`) };
}
