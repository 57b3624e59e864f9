import { z } from 'zod';

/** A `local` holds a day pass, and is not on the roster. */
export const roleSchema = z.enum(['owner', 'pm', 'crew', 'local']);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_NAMES: Record<Role, string> = {
  owner: 'Owner',
  pm: 'Production manager',
  crew: 'Crew',
  local: 'Day pass',
};

/** The owner has every right a production manager has. */
export function isManager(role: Role | undefined): boolean {
  return role === 'owner' || role === 'pm';
}
