import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    setupFiles: 'test/support/blockExternalRequests.ts',
    testTimeout: 90_000,
    hookTimeout: 180_000,
  },
});
