import { z } from 'zod';

/** A `time-change` is any system post but a cancellation. */
const notificationKind = z.enum([
  'message',
  'mention',
  'announcement',
  'nudge',
  'time-change',
  'call-change',
  'cancellation',
]);
export type NotificationKind = z.infer<typeof notificationKind>;

export const notificationSchema = z.object({
  /** One with the same id takes this one's place. For a message it is the message's id. */
  id: z.string(),
  /** Differs each time that an id is sent. Messages and mentions have none, since nobody waits to hear of their arrival. */
  sendingId: z.string().optional(),
  kind: notificationKind,
  /** For one that stands for two, as a push with a reason does. Whoever wants either kind is shown it. */
  alsoKind: notificationKind.optional(),
  /** It is only for those who may open this thread. A call change names its day's. */
  threadId: z.string(),
  /** Absent for a tour's or a group's thread. */
  showId: z.string().optional(),
  title: z.string(),
  body: z.string(),
  /** Where a tap leads. Without it, to the show's schedule. */
  message: z.object({ id: z.string(), threadId: z.string(), position: z.number() }).optional(),
  /** An earlier notification to take down: that of a merged post. */
  replacesId: z.string().optional(),
});
export type Notification = z.infer<typeof notificationSchema>;
