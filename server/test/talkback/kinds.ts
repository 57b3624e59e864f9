import { randomUUID } from 'node:crypto';

export const THREAD_KINDS = ['day', 'tour', 'group', 'direct'] as const;

export const idsOf = (people) => people.map(({ memberId }) => memberId);

export const createTour = (pm, name = 'Spring') =>
  pm.post('/tours', { name, startDate: '2027-03-01', endDate: '2027-03-31' });

export const setParty = (pm, tour, people) =>
  pm.put(`/tours/${tour.id}/party`, {
    people: idsOf(people).map((memberId) => ({ memberId, role: 'Tech' })),
  });

export async function startGroup(starter, others, title?: string) {
  const thread = await starter.post('/threads', { clientId: randomUUID(), memberIds: idsOf(others), title });
  return { ...thread, threadId: thread.id };
}

/** Something with a `threadId` that these people are in, and all confirm in. A direct one has only the first of the crew. */
export async function threadOfKind(kind: (typeof THREAD_KINDS)[number], pm, crew) {
  if (kind === 'direct') return startGroup(pm, [crew[0]]);
  if (kind === 'group') return startGroup(pm, crew, 'Audio');
  const subject = await (kind === 'day' ? pm.createShow() : createTour(pm));
  if (kind === 'tour') await setParty(pm, subject, [pm, ...crew]);
  else for (const person of [pm, ...crew]) await pm.assign(subject, person);
  return subject;
}
