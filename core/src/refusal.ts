import { z } from 'zod';

export const refusalBodySchema = z.object({
  message: z.string(),
  /** Set when the caller has no place in the token's organisation, or was taken off the show's crew. */
  reason: z.enum(['not-a-member', 'unassigned']).optional(),
  /** On a 409, the record as it now stands. */
  current: z.unknown().optional(),
});
type RefusalBody = z.infer<typeof refusalBodySchema>;

/** A "no" with an HTTP status, in words a crew member can act on. Thrown by rules, server and client alike. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly details: Omit<RefusalBody, 'message'> & Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export const forbidden = (message: string): Refusal => new Refusal(403, message);
export const notFound = (thing: string): Refusal => new Refusal(404, `That ${thing} was not found`);
export const conflict = (message: string, current: unknown): Refusal =>
  new Refusal(409, message, { current });
export const invalid = (message: string): Refusal => new Refusal(422, message);

/** The record as it now stands, when someone else's change is why a call was refused. */
export function conflictingRecord<Current>(error: unknown): Current | undefined {
  return error instanceof Refusal && error.status === 409 ? (error.details.current as Current) : undefined;
}

/** Whether the same call may succeed later. No answer at all (any other error) counts. */
export function isTemporary(error: unknown): boolean {
  return !(error instanceof Refusal) || error.status === 429 || error.status >= 500;
}
