import { defineConfig } from 'vitest/config';

// A zone no test show is in, so nothing passes by sharing the machine's clock.
process.env.TZ = 'Pacific/Auckland';

// Each test has its own organisation or server, so a worker loads the code once for all its files.
// Some tests walk every route, which takes a busy machine over a minute.
const shared = { isolate: false, testTimeout: 180_000, hookTimeout: 60_000 };
const behindProxies = ['server/test/proxies/*.test.ts'];
const server = {
  ...shared,
  include: ['server/test/**/*.test.ts'],
  exclude: behindProxies,
  globalSetup: 'scripts/build/towns.ts',
};

export default defineConfig({
  test: {
    projects: [
      { test: { ...shared, name: 'core', include: ['core/test/**/*.test.ts'] } },
      { test: { ...server, name: 'sqlite' } },
      { test: { ...server, name: 'postgres', env: { TEST_STORE: 'postgres' } } },
      { test: { ...shared, name: 'https', include: behindProxies } },
      ...['webkit', 'firefox'].map((name) => ({
        test: { ...server, name, include: ['e2e/engines/*.test.ts'], env: { TEST_ENGINE: name } },
      })),
    ],
  },
});
