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
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
