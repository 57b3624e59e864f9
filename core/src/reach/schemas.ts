import { z } from 'zod';
import { MISSED_LIMIT } from './limits';

/** How long a device has to say that it has a notification, before its member is mailed. */
export const MAIL_AFTER_SECONDS = 30;

/** How far a notification has got with one person. */
export const reachFields = {
  /** `device`: one of their devices said that it has it. `mail`: the mail server took their mail. */
  reach: z.enum(['device', 'mail', 'none']),
  /** Their mail is waiting for its turn, or for the mail server. */
  mailing: z.boolean(),
};
export type Reach = z.infer<z.ZodObject<typeof reachFields>>;

export const receivedInput = z.object({ ids: z.array(z.string().max(200)).max(MISSED_LIMIT) });
