import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Most server tests wait on real sockets and timers, so even two cores keep four files going.
    maxWorkers: 4,
    projects: [
      {
        test: {
          name: 'server',
          include: ['{contracts,backend,scripts,bench,admin-panel}/**/*.test.ts'],
          globalSetup: 'backend/test/support/globalSetup.ts',
          // Mongoose's connection belongs to the process, so files take turns in each. They share its imports.
          pool: 'forks',
          isolate: false,
          restoreMocks: true,
          testTimeout: 60_000,
          hookTimeout: 90_000,
          expect: { poll: { timeout: 20_000, interval: 25 } },
        },
      },
      {
        test: {
          name: 'native',
          include: ['frontend/checks/**/*.test.ts'],
          // `npm test` gives these the lowest priority, so they may last as long as the whole run.
          testTimeout: 1_800_000,
          hookTimeout: 1_800_000,
        },
      },
    ],
  },
});
