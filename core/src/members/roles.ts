/** A `local` holds a day pass, and is not on the roster. */
export const ROLES = ['owner', 'pm', 'crew', 'local'] as const;
export type Role = (typeof ROLES)[number];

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
