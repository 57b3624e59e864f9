import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { addDays } from '@crew/core/time/dates';
import { dateIn } from '@crew/core/time/zones';
import { expect } from 'vitest';
import { createCast, Scene } from '../access/scene';
import { Command, installationForTest } from '../support/process';

export const say = (person, threadId, body) =>
  person.post(`/threads/${threadId}/messages`, { clientId: randomUUID(), kind: 'text', body });

/** A server with one of everything, on the suite's store unless `settings` say otherwise. */
export async function runningInstallation(settings = {}) {
  const env = { ...(await installationForTest()).env, ...settings };
  const server = await Command.serve(env);
  // This server has the real clock, and a day that is over can have no pass.
  const scene = await new Scene(await createCast(server)).makeEverything({ except: 'dayPass' });
  const coming = await scene.owner.createShow({ date: addDays(dateIn(Date.now(), 'UTC'), 2) });
  await scene.owner.post(`/shows/${coming.id}/day-passes`);
  const { dataDir: elsewhere } = await installationForTest();
  return {
    env,
    server,
    scene,
    threadId: await scene.id('thread'),
    elsewhere,
    archive: join(elsewhere, 'crew.tar'),
  };
}

export const refusal = (words: string) => ({ code: 1, output: expect.stringContaining(words) });

/** What a PM sees of the scene, through `server`. */
export async function view(server, scene) {
  const pm = server.as(scene.owner);
  const show = `/shows/${await scene.id('show')}`;
  const paths = [
    show,
    `${show}/schedule-items`,
    `${show}/assignments`,
    `${show}/files`,
    `${show}/plots`,
    '/members',
    '/templates',
    '/time-entries',
    '/search?q=gaffer',
    `/files/${await scene.id('file')}/content`,
  ];
  const { messages } = await pm.get(`/threads/${await scene.id('thread')}/messages`);
  return { messages, records: await Promise.all(paths.map(pm.get)) };
}
