import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], testTimeout: number) => ({
  test: {
    name,
    include,
    testTimeout,
    hookTimeout: 120_000,
    retry: process.env.CI ? 1 : 0,
    globalSetup: 'apps/api/test/support/global-setup.ts',
  },
});

export default defineConfig({
  test: {
    projects: [
      project('quick', ['packages/*/test/**/*.test.ts', 'apps/api/test/**/*.test.ts'], 120_000),
      project('faults', ['apps/api/test/**/*.faults.ts'], 3_600_000),
      project('cluster', ['apps/api/test/**/*.cluster.ts'], 300_000),
    ],
  },
});
