import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      // Each file has its own database. Sharing the loaded modules nearly halves the run time.
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{domain,contract,server}/**/*.test.ts'],
          isolate: false,
        },
      },
      { extends: true, test: { name: 'app', include: ['app/**/*.test.ts'] } },
    ],
    // Differs from every organisation's zone, so that no result can depend on the server's.
    env: { TZ: 'Pacific/Chatham' },
    setupFiles: ['domain/test/seed-properties.ts'],
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    restoreMocks: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
