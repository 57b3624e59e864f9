import { randomUUID } from 'node:crypto';
import { at, createCast, Scene } from '../access/scene';
import type { TestServer } from '../support/server';

/** A day with a pass, and what its tests ask of it. */
export async function dayWithPass(server: TestServer) {
  const scene = new Scene(await createCast(server));
  const { owner } = scene;
  const [show, pass] = [await scene.get('show'), await scene.get('dayPass')];
  const [day, thread] = [`/shows/${show.id}`, `/threads/${show.threadId}`];
  return {
    scene,
    owner,
    show,
    pass,
    day,
    thread,
    locals: () => owner.get(`${day}/locals`),
    crewList: async (viewer = owner) => (await viewer.get(`${day}/assignments`)).items,
    say: (person, body, kind = 'text') =>
      person.post(`${thread}/messages`, { clientId: randomUUID(), kind, body }),
    logHours: (person) =>
      person.post('/time-entries', {
        clientId: randomUUID(),
        showId: show.id,
        start: at('08:00'),
        end: at('12:00'),
        breakMinutes: 0,
      }),
  };
}
