import type { IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';

/** A subscriber gets a whole /64, which is four 16-bit groups, and can use any address within it. */
const IPV6_PREFIX_GROUP_COUNT = 4;

/** The client's key for rate limits: its IPv4 address, or the /64 network of its IPv6 address. */
export function getClientAddress(request: IncomingMessage, trustedProxyCount: number): string {
  const addressText = getPeerAddress(request, trustedProxyCount);
  if (!ipaddr.IPv6.isValid(addressText)) return addressText;
  const address = ipaddr.IPv6.parse(addressText);
  // A dual-stack socket reports an IPv4 peer as ::ffff:a.b.c.d, and all of those lie in one /64.
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  const prefixGroups = address.parts.slice(0, IPV6_PREFIX_GROUP_COUNT);
  return `${prefixGroups.map((group) => group.toString(16)).join(':')}::/64`;
}

/**
 * Each trusted proxy appends its peer to X-Forwarded-For; earlier entries are the client's own text.
 * Express's `request.ip` follows the same rule, but a socket upgrade does not pass through Express.
 */
function getPeerAddress({ headers, socket }: IncomingMessage, trustedProxyCount: number): string {
  const forwardedFor = trustedProxyCount > 0 && headers['x-forwarded-for'];
  if (!forwardedFor) return socket.remoteAddress ?? 'unknown';
  return String(forwardedFor).split(',').slice(-trustedProxyCount)[0]!.trim();
}
