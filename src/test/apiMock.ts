import MockAdapter from 'axios-mock-adapter';
import { client } from '../api/generated/client.gen';

export const TEST_API_URL = 'http://localhost';

/** Answers the generated client's requests. URLs include the query string, so match them with a RegExp. Anything else gets 404. */
export const apiMock = new MockAdapter(client.instance);
