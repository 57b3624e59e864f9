import { z } from 'zod';
import { clientId, id, optionalLine } from '../fields';
import { inviteInput } from '../members/schemas';
import { PARTY_LIMIT } from '../party/schemas';
import { listPreviewSchema } from '../tables/lists';

export const CREW_LIST_LIMIT = PARTY_LIMIT;
export const TOO_MANY_PEOPLE = `Add at most ${CREW_LIST_LIMIT} people at a time`;

export const CREW_LIST_FIELDS = [
  { value: 'name', label: 'Name' },
  { value: 'lastName', label: 'Last name' },
  { value: 'email', label: 'Email' },
  { value: 'phone', label: 'Phone' },
  { value: 'department', label: 'Department' },
  { value: 'job', label: 'Role' },
] as const;
export type CrewListField = (typeof CREW_LIST_FIELDS)[number]['value'];

const readPersonSchema = z.object({
  line: z.number(),
  displayName: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  department: z.string().nullable(),
  /** Their role in a party, such as Monitors. */
  job: z.string().nullable(),
  /** Their rights. A list never makes a production manager, so it is read as `crew`. */
  role: inviteInput.shape.role,
  guesses: z.array(z.string()),
});
export type ReadPerson = z.infer<typeof readPersonSchema>;

const listedPersonSchema = readPersonSchema.extend({
  /** Null for someone who would be invited. */
  memberId: z.string().nullable(),
  /** What they cannot be saved without. */
  missing: z.enum(['email', 'phone', 'length']).nullable(),
  /** An earlier line has their address. */
  repeated: z.boolean(),
  warnings: z.array(z.string()),
});
export type ListedPerson = z.infer<typeof listedPersonSchema>;

export const crewListPreviewSchema = listPreviewSchema.extend({ people: z.array(listedPersonSchema) });
export type CrewListPreview = z.infer<typeof crewListPreviewSchema>;

export const listedPersonInput = inviteInput
  .pick({ displayName: true, email: true, phone: true, department: true, role: true })
  .extend({ job: optionalLine('Role') });
export type ListedPersonInput = z.infer<typeof listedPersonInput>;

/** Takes a preview's people as they are. Someone on the roster is not invited again, and only their blanks are filled. */
export const crewImportInput = z.object({
  people: z.array(listedPersonInput).max(CREW_LIST_LIMIT, TOO_MANY_PEOPLE),
  /** They also join this tour's party. */
  tourId: id.optional(),
  clientId: clientId.optional(),
});
export type CrewImportInput = z.infer<typeof crewImportInput>;

export const crewImportResultSchema = z.object({
  invited: z.number(),
  /** How many of those invites the mail server took. */
  mailed: z.number(),
  joinedParty: z.number(),
});
export type CrewImportResult = z.infer<typeof crewImportResultSchema>;
