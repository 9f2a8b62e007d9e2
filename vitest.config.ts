import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,contract,server,app}/**/*.test.ts'],
    // Far from every zone that the tests use, so that nothing can lean on the server's own.
    env: { TZ: 'Pacific/Chatham' },
    setupFiles: ['domain/test/seed-properties.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
