// Compiled by `npm run lint` and never run. It fails if a call marked as wrong compiles.
import type { StagePlot } from '@crew/core/plots/schemas';
import { call, fetchAll, fetchText } from '@/lib/sync/api';
import { askSocket, getSocket, listenTo } from '@/lib/sync/socket';

const id = 'an-id';

export const plot: StagePlot = await call('PATCH /plots/:id', { id, body: { version: 1, title: 'Main' } });
export const plots: StagePlot[] = await fetchAll('GET /shows/:id/plots', { id, query: { limit: 5 } });
export const calendar: string = await fetchText('GET /schedule-items/:id/calendar', { id });

// @ts-expect-error There is no such path.
await call('GET /plot/:id', { id });
// @ts-expect-error The path has no such method.
await call('PUT /plots/:id', { id });
// @ts-expect-error The id is missing.
await call('GET /plots/:id');
// @ts-expect-error The body is missing.
await call('PATCH /plots/:id', { id });
// @ts-expect-error The body lacks a required field.
await call('PATCH /plots/:id', { id, body: { title: 'Main' } });
// @ts-expect-error The body has no such field.
await call('PATCH /plots/:id', { id, body: { version: 1, name: 'Main' } });
// @ts-expect-error The route takes no body.
await call('DELETE /plots/:id', { id, body: { version: 1 } });
// @ts-expect-error The route takes a file.
await call('POST /shows/:id/files', { id, body: { name: 'Rider' } });
// @ts-expect-error The query is missing.
await call('GET /threads/:id/changes', { id });
// @ts-expect-error The query has no such field.
await fetchAll('GET /shows', { query: { tour: id } });
// @ts-expect-error A limit is a number.
await fetchAll('GET /shows', { query: { limit: 'all' } });
// @ts-expect-error The reply has no such field.
export const { name } = await call('GET /plots/:id', { id });
// @ts-expect-error The reply is not a list.
await fetchAll('GET /plots/:id', { id });
// @ts-expect-error The reply is a file, not JSON.
await call('GET /schedule-items/:id/calendar', { id });

export const revision: number = (await askSocket('join', { threadId: id })).revision;
listenTo<'unread'>({ unread: ({ threadId }) => threadId });

// @ts-expect-error A device sends no such event.
await askSocket('enter', { threadId: id });
// @ts-expect-error The payload lacks a field.
await askSocket('seen', { threadId: id });
// @ts-expect-error The acknowledgement has no such field.
export const { message } = await askSocket('join', { threadId: id });
// @ts-expect-error The server sends no such event.
getSocket().on('deleted', () => undefined);
// @ts-expect-error The event has no such field.
listenTo<'unread'>({ unread: ({ count }) => count });
// @ts-expect-error An event has no listener.
listenTo<'unread' | 'withdrawn'>({ unread: () => undefined });
