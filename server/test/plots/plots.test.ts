import { expect, it } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { crewedShow } from '../timesheets/support';

const server = await serverForFile();
const mic = { type: 'mic', label: 'Lead vocal', x: 0.5, y: 0.8, rotation: 15 };

async function drawn() {
  const crew = await crewedShow(server);
  const plots = `/shows/${crew.show.id}/plots`;
  const plot = await crew.pm.post(plots, { title: 'Main stage', items: [mic] });
  return { ...crew, plots, plot, path: `/plots/${plot.id}` };
}

it('lets managers draw and crew look, live', async () => {
  const { pm, sam, plots, plot, path, show } = await drawn();
  const phone = await sam.connect();
  const saved = await pm.patch(path, { version: plot.version, items: [mic, { type: 'di', x: 0, y: 1 }] });
  expect(saved).toMatchObject({
    title: 'Main stage',
    items: [mic, { type: 'di', label: '', x: 0, y: 1, rotation: 0 }],
  });
  await phone.next('changed', ({ subject, showId }) => subject === 'plots' && showId === show.id);
  expect((await sam.get(plots)).items).toEqual([saved]);

  expect((await sam.attempt('POST', plots, { title: 'Mine' })).status).toBe(403);
  expect((await sam.attempt('PATCH', path, { version: saved.version, items: [] })).status).toBe(403);
  expect((await sam.attempt('DELETE', path)).status).toBe(403);
  await pm.delete(path);
  expect((await sam.attempt('GET', path)).status).toBe(404);
});

it('hides a plot from crew who are not on its show and from other organisations', async () => {
  const { pm, plots, path } = await drawn();
  const rival = await server.owner();
  for (const outsider of [await pm.invite('Alex'), rival]) {
    expect((await outsider.attempt('GET', plots)).status).toBe(404);
    expect((await outsider.attempt('GET', path)).status).toBe(404);
  }
  expect((await rival.attempt('PATCH', path, { version: 1, items: [] })).status).toBe(404);
  expect((await rival.attempt('DELETE', path)).status).toBe(404);
});

it('holds 200 shapes, each within the canvas', async () => {
  const { pm, plot, path } = await drawn();
  const save = (items) => pm.attempt('PATCH', path, { version: plot.version, items });
  expect(await save(Array(201).fill(mic))).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('at most 200 shapes') },
  });
  for (const wrong of [
    { x: 1.01 },
    { y: -0.01 },
    { type: 'piano' },
    { label: 'x'.repeat(41) },
    { rotation: 400 },
  ]) {
    expect((await save([{ ...mic, ...wrong }])).status).toBe(422);
  }
  expect(await pm.get(path)).toEqual(plot);
  expect((await save(Array(200).fill(mic))).body.items).toHaveLength(200);
});

it('lets one of several editors win and gives the others the current plot', async () => {
  const { pm, plot, path } = await drawn();
  const answers = await Promise.all(
    ['A', 'B', 'C', 'D'].map((title) => pm.attempt('PATCH', path, { version: plot.version, title })),
  );
  const current = await pm.get(path);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  for (const { body } of answers) expect(body.current ?? body).toEqual(current);

  // The winner's save, repeated after a lost reply.
  expect(await pm.patch(path, { version: plot.version, title: current.title })).toEqual(current);
});

it('goes with its show', async () => {
  const { pm, show, path } = await drawn();
  await pm.delete(`/shows/${show.id}`);
  expect((await pm.attempt('GET', path)).status).toBe(404);
});
