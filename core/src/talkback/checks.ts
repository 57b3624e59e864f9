import { z } from 'zod';
import { id, line } from '../fields';
import { fold } from '../fold';
import { isForEveryone } from '../schedule/audience';

const ANSWERS_LIMIT = 3;
export const ANSWER_LIMIT = 24;
const ADDRESSEES_LIMIT = 200;

/** Whom an announcement is addressed to. A department means whoever is in it now. */
export const addresseesSchema = z.object({
  memberIds: z.array(z.string()),
  departments: z.array(z.string()),
});
export type Addressees = z.infer<typeof addresseesSchema>;

const listOf = (name: z.ZodString, what: string): z.ZodDefault<z.ZodArray<z.ZodString>> =>
  z
    .array(name)
    .max(ADDRESSEES_LIMIT, `An announcement can name at most ${ADDRESSEES_LIMIT} ${what}`)
    .overwrite((names) => [...new Set(names)])
    .default([]);

export const addresseesInput = z
  .object({ memberIds: listOf(id, 'people'), departments: listOf(line('A department'), 'departments') })
  .refine((to) => !isForEveryone(to), 'Name a department or a person, or leave out "to" for everyone');

export const answerText = line('An answer', ANSWER_LIMIT);

/** The first is the one that the PM is waiting for, and is counted: "12/14 aboard". */
export const answersInput = z
  .array(answerText)
  .min(1, 'A check needs an answer')
  .max(ANSWERS_LIMIT, `A check has at most ${ANSWERS_LIMIT} answers`)
  .refine((answers) => new Set(answers.map(fold)).size === answers.length, 'Two answers are the same');

export const READY_MADE_CHECKS = [
  { body: 'Bus call: aboard?', answers: ['Aboard', 'Not yet', 'Not riding'] },
  { body: 'Ready for doors?', answers: ['Ready', 'Not ready'] },
];
