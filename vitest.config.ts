import { defineConfig } from 'vitest/config';

// A zone no test show is in, so nothing passes by sharing the machine's clock.
process.env.TZ = 'Pacific/Auckland';

const server = { include: ['server/test/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/test/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { ...server, name: 'sqlite' } },
      { test: { ...server, name: 'postgres', env: { TEST_STORE: 'postgres' } } },
    ],
  },
});
