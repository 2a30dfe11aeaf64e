import type { IncomingMessage } from 'node:http';
import { expect, it } from 'vitest';
import { getClientAddress } from '../../src/http/clientAddress.ts';

function createRequest(remoteAddress: string, forwardedFor?: string) {
  return {
    headers: { 'x-forwarded-for': forwardedFor },
    socket: { remoteAddress },
  } as unknown as IncomingMessage;
}

it.each([
  [0, 'a, b', 'peer'],
  [1, 'a, b', 'b'],
  [2, 'a,b , c', 'b'],
  [2, 'a', 'a'],
  [1, undefined, 'peer'],
])('behind %i proxies with X-Forwarded-For "%s" is %s', (proxyCount, header, expectedAddress) => {
  expect(getClientAddress(createRequest('peer', header), proxyCount)).toBe(expectedAddress);
});

it.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['::ffff:cb00:7108', '203.0.113.8'],
  ['2001:db8:0:1::7', '2001:db8:0:1::/64'],
  ['2001:0DB8:0000:0001:aaaa:bbbb:cccc:dddd', '2001:db8:0:1::/64'],
  ['2001:db8:0:2::7', '2001:db8:0:2::/64'],
  ['fe80::1%eth0', 'fe80:0:0:0::/64'],
])('counts %s as %s', (address, expectedAddress) => {
  expect(getClientAddress(createRequest(address), 0)).toBe(expectedAddress);
});
