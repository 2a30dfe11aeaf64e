import MockAdapter from 'axios-mock-adapter';
import { client } from '../api/generated/client.gen';

export const TEST_API_URL = 'http://localhost';

/** Answers the generated client's requests. URLs include the query string, so match them with a RegExp. Anything else gets 404. */
export const apiMock = new MockAdapter(client.instance);

export const FEED_URL = /\/events(\?|$)/;

/** The query parameters of each GET request whose URL matches `pattern`, oldest first. */
export function listRequestQueries(pattern: RegExp): Record<string, string>[] {
  return apiMock.history.get
    .filter(({ url = '' }) => pattern.test(url))
    .map(({ url = '' }) => Object.fromEntries(new URLSearchParams(url.split('?')[1])));
}

/** The JSON body of each `method` request whose URL matches `pattern`, oldest first. */
export function listRequestBodies(method: 'post' | 'patch', pattern: RegExp) {
  return apiMock.history[method]
    .filter(({ url = '' }) => pattern.test(url))
    .map(({ data }) => JSON.parse(data));
}

/** Pass `reply` to a handler of `apiMock`. The request stays pending until `sendResponse` is called. */
export function deferResponse(status: number, body: object) {
  let sendResponse!: () => void;
  const response = new Promise<[number, object]>((resolve) => (sendResponse = () => resolve([status, body])));
  return { reply: () => response, sendResponse };
}
