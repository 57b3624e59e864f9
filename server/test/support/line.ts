import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** A line to the server that can go silent, as a lost signal does: nothing passes, and neither end is told. */
export async function openLine(serverUrl: string) {
  const ends: Socket[] = [];
  const line = createServer((near) => {
    const far = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const end of [near, far]) ends.push(end.on('error', () => undefined));
    near.pipe(far).pipe(near);
  });
  await new Promise<void>((resolve) => line.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => {
    ends.forEach((end) => end.destroy());
    line.close();
  });
  return {
    url: `http://127.0.0.1:${(line.address() as AddressInfo).port}`,
    goSilent: () => ends.forEach((end) => end.unpipe()),
  };
}
