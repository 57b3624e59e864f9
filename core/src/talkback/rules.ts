import { isManager, type Role } from '../members/roles';
import { isMeantFor, type CrewPerson } from '../schedule/audience';
import { minutesBetween } from '../time/instants';
import type { Addressees } from './checks';
import type { Confirmation, Message, Quote } from './schemas';

export const PIN_LIMIT_REASON = 'Unpin one first';
export const FILE_DELETED = 'This file was deleted';
const LATE_MINUTES = 2;
export const EXCERPT_LIMIT = 200;

/** Authors delete their own and PMs any, except system posts. */
export function mayDelete(
  message: Pick<Message, 'kind' | 'senderId'>,
  member: { id: string; role: Role },
): boolean {
  return message.kind !== 'system' && (message.senderId === member.id || isManager(member.role));
}

/** A late message shows both its times, so that an old "On my way" does not mislead. */
export function wasDeliveredLate(message: Pick<Message, 'createdAt' | 'writtenAt'>): boolean {
  return minutesBetween(message.writtenAt, message.createdAt) > LATE_MINUTES;
}

/** For someone who confirms in the thread: whether this announcement asks them to. */
export function isAddressed(to: Addressees | undefined, person: CrewPerson): boolean {
  return !to || isMeantFor(to, person);
}

export function groupConfirmations(
  all: Confirmation[],
): Record<'confirmed' | 'read' | 'notSeen', Confirmation[]> {
  return {
    confirmed: all.filter((one) => one.confirmedAt),
    read: all.filter((one) => one.readAt && !one.confirmedAt),
    notSeen: all.filter((one) => !one.readAt),
  };
}

/** A message in short, for a quote, a notification or a row of the inbox. */
export function excerpt(message: Pick<Message, 'body' | 'file'>): string {
  const text = message.body || (message.file?.name ?? FILE_DELETED);
  if (text.length <= EXCERPT_LIMIT) return text;
  return `${text.slice(0, EXCERPT_LIMIT - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function quoteOf(message: Message): Quote {
  return { senderName: message.senderName, body: excerpt(message), position: message.position };
}
