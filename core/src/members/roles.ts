import { z } from 'zod';

export const roleSchema = z.enum(['owner', 'pm', 'crew']);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_NAMES: Record<Role, string> = { owner: 'Owner', pm: 'Production manager', crew: 'Crew' };

/** The owner has every right a production manager has. */
export function isManager(role: Role | undefined): boolean {
  return role === 'owner' || role === 'pm';
}
