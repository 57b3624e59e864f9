import { z } from 'zod';
import { basedOnSchema } from '../edits';
import { email, line, optionalLine, phone } from '../fields';
import { repeatFields } from '../repeats';
import { ROLES } from './roles';

export const INVITE_DAYS = 14;

export const organisationSchema = z.object({ id: z.string(), name: z.string(), createdAt: z.string() });
export type Organisation = z.infer<typeof organisationSchema>;

export const organisationInput = z.object({ name: line('Organisation name'), ...repeatFields });
export type OrganisationInput = z.infer<typeof organisationInput>;

/** The name is typed again, since nothing brings the organisation back. */
export const organisationDeletionInput = organisationInput.pick({ name: true });

export const memberSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  userId: z.string().nullable(),
  /** Until the invite is accepted, the name on it, or else its address. */
  displayName: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  role: z.enum(ROLES),
  department: z.string().nullable(),
  /** Someone `listed` has no address and never signs in. */
  status: z.enum(['invited', 'active', 'removed', 'listed']),
  inviteCode: z.string().nullable(),
  inviteExpiresAt: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

/** A new or renewed invite, and whether the mail server took a copy of it. */
export const inviteSchema = memberSchema.extend({ mailed: z.boolean() });
export type Invite = z.infer<typeof inviteSchema>;

const grantedRole = z.enum(['pm', 'crew'], 'Choose production manager or crew');

export const inviteInput = z.object({
  email,
  displayName: optionalLine('Name'),
  /** Shown until they give their own. */
  phone,
  role: grantedRole,
  department: optionalLine('Department'),
  ...repeatFields,
});
export type InviteInput = z.infer<typeof inviteInput>;

export const listedInput = inviteInput
  .omit({ email: true, role: true })
  .extend({ displayName: line('Name') });
export type ListedInput = z.infer<typeof listedInput>;

export const addressInput = inviteInput.pick({ email: true });
export type AddressInput = z.infer<typeof addressInput>;

export const MEMBER_FIELDS = {
  displayName: 'name',
  phone: 'phone number',
  role: 'role',
  department: 'department',
};

/** A name and a phone number can be changed only until the invite is accepted. */
export const memberPatch = inviteInput
  .pick({ displayName: true, phone: true, role: true, department: true })
  .partial()
  .extend({ basedOn: basedOnSchema(memberSchema, MEMBER_FIELDS) });
export type MemberPatch = z.infer<typeof memberPatch>;

export const acceptInviteInput = z.object({ code: line('Invite code', 64) });

/** A code as it is stored, however it was typed. */
export function plainInviteCode(typed: string): string {
  return typed.toUpperCase().replace(/[\s-]/g, '');
}

/** What accepting a pending invite would give, and whom it was made for. */
export const invitePreviewSchema = memberSchema
  .pick({ email: true, role: true })
  .extend({ organisationName: z.string() });
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const joinedSchema = z.object({
  token: z.string(),
  organisation: organisationSchema,
  member: memberSchema,
});
export type Joined = z.infer<typeof joinedSchema>;

export function inviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}/invite/${code}`;
}
