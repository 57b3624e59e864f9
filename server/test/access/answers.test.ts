import { ANSWER_HEADER } from '@crew/core/answer-header';
import { expect, test } from 'vitest';
import { Person } from '../support/person';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
const pm = await server.owner();

test('every answer names the method that it answers, so that a device knows it from a proxy’s', async () => {
  const { id } = await pm.createShow();
  const calls = [
    [pm, 'GET', '/me', undefined, 200],
    [pm, 'DELETE', `/shows/${id}`, undefined, 204],
    [new Person(server), 'GET', '/me', undefined, 401],
    [pm, 'PUT', '/nothing', undefined, 404],
    [pm, 'POST', '/venues', { name: 'x'.repeat(2_000_000) }, 413],
    [pm, 'GET', '/shows/%E0%A4%A', undefined, 422],
  ];
  for (const [person, method, path, body, status] of calls) {
    const answer = await person.fetch(method, path, body);
    expect([answer.status, answer.headers.get(ANSWER_HEADER)], path).toEqual([status, method]);
  }
});

test('only someone who was taken off a show is told so', async () => {
  const [sam, lee] = [await pm.invite('Sam Okafor'), await pm.invite('Lee Park')];
  const show = await pm.createShow();
  const plot = await pm.post(`/shows/${show.id}/plots`, { title: 'Main stage', items: [] });
  await pm.assign(show, sam);
  const [assignment] = (await pm.get(`/shows/${show.id}/assignments`)).items;
  await pm.delete(`/assignments/${assignment.id}`);

  async function reasons(person) {
    const answers = await Promise.all(
      [`/shows/${show.id}`, `/plots/${plot.id}`].map((path) => person.fetch('GET', path)),
    );
    expect(answers.map(({ status }) => status)).toEqual([404, 404]);
    return Promise.all(answers.map(async (answer) => (await answer.json()).reason));
  }
  expect(await reasons(sam)).toEqual(['unassigned', 'unassigned']);
  expect(await reasons(lee)).toEqual([undefined, undefined]);
  await pm.delete(`/shows/${show.id}`);
  expect(await reasons(sam)).toEqual([undefined, undefined]);
});
