import { z } from 'zod';
import { basedOnSchema } from '../edits';
import { email, id, line, phone } from '../fields';
import { ROLES, type Role } from '../members/roles';
import { memberSchema, organisationSchema } from '../members/schemas';

export const SESSION_DAYS = 30;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;
const PASSWORD_LIMIT = 200;

const typedPassword = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(PASSWORD_LIMIT, `A password can be at most ${PASSWORD_LIMIT} characters`);
const newPassword = typedPassword.min(8, 'Use at least 8 characters for the password');
const code = z
  .string('Enter the code')
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'The code is 6 digits');

export const signUpInput = z.object({ email, password: newPassword, displayName: line('Name') });
export type SignUpInput = z.infer<typeof signUpInput>;

export const codeRequestInput = z.object({ email });
export const passwordSignInInput = z.object({ email, password: typedPassword });
export const codeSignInInput = z.object({ email, code });
export const addressProofInput = z.object({ code });
export const signInInput = z
  .object({ email, password: typedPassword.optional(), code: code.optional() })
  .refine((input) => (input.password === undefined) !== (input.code === undefined), {
    error: 'Enter either your password or a code',
  });

export const renewInput = z.object({ orgId: id.optional() });
export const tokenSchema = z.object({ token: z.string() });

export interface TokenClaims {
  sub: string;
  sid: string;
  exp: number;
  iat: number;
  orgId?: string;
  role?: Role;
}

const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Empty after signing up by code, until the person gives one. */
  displayName: z.string(),
  phone: z.string().nullable(),
  mailWhenAway: z.boolean(),
  needsCurrentPassword: z.boolean(),
  /** The first code sign-in cleared a password that anyone could have set. */
  passwordCleared: z.boolean(),
});

export const PROFILE_FIELDS = { displayName: 'name', phone: 'phone number' };

export const profilePatch = z
  .object({
    displayName: line('Name'),
    phone,
    mailWhenAway: z.boolean(),
  })
  .partial()
  .extend({ basedOn: basedOnSchema(userSchema, PROFILE_FIELDS) });
export type ProfilePatch = z.infer<typeof profilePatch>;

/** `currentPassword` is not needed by an account without one, or just after signing in by code. */
export const passwordChangeInput = z.object({
  currentPassword: typedPassword.optional(),
  password: newPassword,
});
export type PasswordChangeInput = z.infer<typeof passwordChangeInput>;

export const accountDeletionInput = passwordChangeInput.pick({ currentPassword: true });
export type AccountDeletionInput = z.infer<typeof accountDeletionInput>;

/** What anyone may know about this installation. */
export const installationSchema = z.object({
  mailConfigured: z.boolean(),
  /** Whether anyone may create one. */
  newOrganisations: z.boolean(),
  /** A sign-in code goes only to a member or an invited address. */
  invitedOnly: z.boolean(),
  loopbackOnly: z.boolean(),
  publicUrl: z.string().nullable(),
  sentryDsn: z.string().nullable(),
});
export type Installation = z.infer<typeof installationSchema>;

export const meSchema = z.object({
  user: userSchema,
  /** Null before joining an organisation, and after removal from the token's. */
  member: memberSchema.nullable(),
  organisation: organisationSchema.nullable(),
  memberships: z.array(
    z.object({
      orgId: z.string(),
      name: z.string(),
      role: z.enum(ROLES),
      /** The invite that was accepted, whose link now leads here. */
      usedInviteCode: z.string().optional(),
      /** Joined before the address was proven, perhaps by someone else, and not opened since. */
      inherited: z.literal(true).optional(),
    }),
  ),
  mayCreateOrganisation: z.boolean(),
  /** The organisation sends no mail until its owner has proven their address. */
  mailHeld: z.boolean(),
});
export type Me = z.infer<typeof meSchema>;
