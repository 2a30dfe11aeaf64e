import type { IncomingMessage } from 'node:http';

/**
 * Each trusted proxy appends its peer to X-Forwarded-For; earlier entries are the client's own text.
 * Express's `request.ip` follows the same rule, but a socket upgrade does not pass through Express.
 */
export function getClientAddress({ headers, socket }: IncomingMessage, trustedProxyCount: number): string {
  const forwardedFor = trustedProxyCount > 0 && headers['x-forwarded-for'];
  if (!forwardedFor) return socket.remoteAddress ?? 'unknown';
  return String(forwardedFor).split(',').slice(-trustedProxyCount)[0]!.trim();
}
