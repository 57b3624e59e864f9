import { firstSync, noticingHang, reconnection, restart } from '../bench/weak-link/device';
import { Link } from '../bench/weak-link/link';
import { seedTour } from '../bench/weak-link/tour';
import { expect, test } from './support/test';

const PROBE_KILOBYTES = 1.6;

test.use({ serverOptions: { now: '2027-03-01T18:00:00Z' } });

test('a tour of 14 days syncs and catches up in a few small calls', async ({ server, open }) => {
  test.slow();
  const port = Number(new URL(server.url).port);
  const tour = await seedTour(port, '2027-03-01', 14);
  const link = await Link.open(port);
  try {
    const page = await open(null, '/', { baseURL: link.url });
    // One probe finds the server again. A loaded machine gets more, as a slow link does.
    const asked = ({ calls }) => calls.filter((path) => path !== '/health');

    const first = await firstSync(page, link, tour);
    expect(asked(first).length, first.calls.join()).toBeLessThanOrEqual(12);
    expect(first.kilobytes).toBeLessThan(100);

    // With a delay, the probe is answered while the socket is still shaking hands.
    link.speed = { kilobitsPerSecond: Infinity, roundTripMs: 100 };
    let socketsAnswered = 0;
    page.on('websocket', (socket) => socket.once('framereceived', () => (socketsAnswered += 1)));
    const again = await reconnection(page, link, tour, 'The truck is here');
    expect(socketsAnswered).toBe(1);
    expect(asked(again).length, again.calls.join()).toBeLessThanOrEqual(3);
    const probes = again.calls.length - asked(again).length;
    expect(again.kilobytes).toBeLessThan(15 + (probes - 1) * PROBE_KILOBYTES);

    // The server's work follows what changed too, also for an app that was closed.
    const reopened = await restart(page, link, tour, 'The bus is here');
    for (const { reads } of [again, reopened]) expect(reads.length, reads.join()).toBeLessThan(20);

    // Offline comes while the call is still waiting, and so before its own time limit.
    const failed = [];
    page.on('requestfailed', (request) => request.url().includes('when=past') && failed.push(request.url()));
    await noticingHang(page, link);
    expect(failed).toEqual([]);
  } finally {
    link.close();
  }
});
