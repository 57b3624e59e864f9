import { createHash, randomUUID } from 'node:crypto';
import type { Actor } from './access/actor';

/** A new record's id. It is made from its author and client id, so the index on ids also finds a repeat. */
export function repeatableId(
  { orgId, userId }: Pick<Actor, 'userId'> & { orgId?: string },
  clientId: string | undefined,
): string {
  if (!clientId) return randomUUID();
  const digest = createHash('sha256').update(`${orgId}/${userId}/${clientId.toLowerCase()}`).digest('hex');
  return digest.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-a$4-$5');
}
