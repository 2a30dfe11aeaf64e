/** Settings for tests and benchmarks that must not reach a rate limit. */
export const UNLIMITED_RATES = { READS_PER_MINUTE: '100000000', WRITES_PER_MINUTE: '100000000' };
