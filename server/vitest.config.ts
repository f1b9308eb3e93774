import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker opens its own PostgreSQL connections.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'server', include: ['test/**/*.test.ts'], exclude: ['test/seaweedfs'] },
      },
      { extends: true, test: { name: 'seaweedfs', include: ['test/seaweedfs/*.test.ts'] } },
    ],
  },
});
