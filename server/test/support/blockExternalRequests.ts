const LOOPBACK_HOSTNAMES = new Set(['localhost', '127.0.0.1', '[::1]']);
const originalFetch = globalThis.fetch;

globalThis.fetch = (input, init) => {
  const { hostname } = new URL(input instanceof Request ? input.url : input);
  return LOOPBACK_HOSTNAMES.has(hostname)
    ? originalFetch(input, init)
    : Promise.reject(new Error(`tests must not request hostname (${hostname})`));
};
