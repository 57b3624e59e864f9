export type NotificationKind =
  | 'message'
  | 'mention'
  | 'announcement'
  | 'nudge'
  /** Any system post but a cancellation. */
  | 'time-change'
  | 'call-change'
  | 'cancellation';

export interface Notification {
  /** One with the same id takes this one's place. For a message it is the message's id. */
  id: string;
  kind: NotificationKind;
  /** For one that stands for two, as a push with a reason does. Whoever wants either kind is shown it. */
  alsoKind?: NotificationKind;
  /** It is only for those who may open this thread. A call change names its day's. */
  threadId: string;
  /** Absent for a tour's or a group's thread. */
  showId?: string;
  title: string;
  body: string;
  /** Where a tap leads. Without it, to the show's schedule. */
  message?: { id: string; threadId: string; position: number };
  /** An earlier notification to take down: that of a merged post. */
  replacesId?: string;
}
