import { afterAll, onTestFinished } from 'vitest';
import { TestServer } from './server';

type Options = Parameters<typeof TestServer.start>[0];

/** One server for a whole file: `const server = await serverForFile()`. Each test makes its own organisation. */
export async function serverForFile(options?: Options) {
  const server = await TestServer.start(options);
  afterAll(() => server.stop());
  return server;
}

/** A server of this test's own, for other settings or a restart. */
export async function serverForTest(options?: Options) {
  const server = await TestServer.start(options);
  onTestFinished(() => server.stop());
  return server;
}
