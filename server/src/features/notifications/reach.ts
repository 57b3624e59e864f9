import type { Reach } from '@crew/core/reach/schemas';
import type { Db } from '../../store/store';

interface Person {
  memberId: string;
  readAt?: string | null;
}

/**
 * Adds each person's best step with a message's notification and its nudges. Writing the message, or reading
 * it in the app, also shows that a device has it.
 */
export async function withReach<Each extends Person>(
  db: Db,
  message: { id: string; senderId: string | null },
  people: Each[],
): Promise<(Each & Reach)[]> {
  const steps = await db
    .selectFrom('deliveries')
    .select(({ fn }) => [
      'memberId',
      fn.max('receivedAt').as('receivedAt'),
      fn.max('mailedAt').as('mailedAt'),
      fn.min('linkUsedAt').as('linkUsedAt'),
    ])
    .where('notificationId', '=', message.id)
    .groupBy('memberId')
    .execute();
  const queued = await db
    .selectFrom('queuedMail')
    .select('memberId')
    .where('notificationId', '=', message.id)
    .execute();
  const stepsOf = new Map(steps.map((each) => [each.memberId, each]));
  const mailingIds = new Set(queued.map(({ memberId }) => memberId));

  return people.map((person) => {
    const { receivedAt, mailedAt, linkUsedAt } = stepsOf.get(person.memberId) ?? {};
    const readInApp = person.readAt && person.readAt !== linkUsedAt;
    const onDevice = receivedAt || readInApp || person.memberId === message.senderId;
    const reach = onDevice ? 'device' : mailedAt || linkUsedAt ? 'mail' : 'none';
    return { ...person, reach, mailing: reach === 'none' && mailingIds.has(person.memberId) };
  });
}
