import { invalid } from '@crew/core/refusal';
import type { z } from 'zod';

export const NESTING_LIMIT = 32;

function nestsPast(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsPast(levels - 1, inner));
}

/** Parses what a caller sent, or refuses with the first problem. A schema's own wording wins. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  if (nestsPast(NESTING_LIMIT, input))
    throw invalid(`JSON can be nested at most ${NESTING_LIMIT} levels deep`);
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  // zod parses at half the speed when it is given options, so only a refusal pays for them.
  const { error } = schema.safeParse(input, {
    error: (issue) =>
      `${issue.path?.join('.') || 'The request'} is ${issue.input === undefined ? 'missing' : 'not valid'}`,
  });
  throw invalid(error?.issues[0]?.message ?? 'The request is not valid');
}
