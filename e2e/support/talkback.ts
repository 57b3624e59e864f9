import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { button } from './controls';

/** A PM's show with these people assigned to it. */
export async function crewOn(server, ...names: string[]) {
  const pm = await server.owner();
  const show = await pm.createShow();
  const crew = [];
  for (const name of names) {
    const person = await pm.invite(name);
    await pm.assign(show, person);
    crew.push(person);
  }
  return { pm, show, crew, path: talkbackOf(show) };
}

export const talkbackOf = (show) => `/shows/${show.id}/talkback`;

export function say(person, show, body: string, fields = {}) {
  return person.post(`/threads/${show.threadId}/messages`, {
    clientId: randomUUID(),
    kind: 'text',
    body,
    ...fields,
  });
}

export async function sayMany(person, show, count: number) {
  for (let number = 1; number <= count; number += 1) await say(person, show, `Case ${number}.`);
}

export async function bodiesOnServer(person, show): Promise<string[]> {
  const { messages } = await person.get(`/threads/${show.threadId}/messages`);
  return messages.map(({ body }) => body);
}

export const row = (page: Page, text: string | RegExp) => page.getByRole('article').filter({ hasText: text });
export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message', exact: true });

export async function write(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

export async function act(page: Page, text: string, action: string) {
  await button(row(page, text), 'Message actions').click();
  await page.getByRole('menuitem', { name: action, exact: true }).click();
}

/** The texts in the system's tray, a line each. */
export async function notifications(page: Page) {
  const bodies = await page.evaluate(async () =>
    (await (await navigator.serviceWorker.ready).getNotifications()).map(({ body }) => body),
  );
  return bodies.sort().join('\n');
}

/** Sends the page what the service worker sends when a notification is tapped. */
export function openNotification(page: Page, show, message) {
  return page.evaluate(
    (opened) => navigator.serviceWorker.dispatchEvent(new MessageEvent('message', { data: { opened } })),
    { showId: show.id, messageId: message.id },
  );
}
