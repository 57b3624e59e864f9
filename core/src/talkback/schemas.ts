import { z } from 'zod';
import { clientId, id, instant, paragraph, storableText } from '../fields';
import { PAGE_LIMIT } from '../reads/limits';
import { addresseesInput, addresseesSchema, answersInput, answerText } from './checks';
import { reachFields } from '../reach/schemas';
import { QUICK_REPLIES } from './quick-replies';

export const BODY_LIMIT = 10_000;
export const PIN_LIMIT = 3;
const THREAD_PAGE = 50;
/** How many messages one `read` event can name. */
const READ_LIMIT = 200;

const messageKind = z.enum(['text', 'quick', 'file', 'system', 'announcement']);
export type MessageKind = z.infer<typeof messageKind>;

/** Whom "@name" in a body means. */
const mentionSchema = z.object({
  kind: z.enum(['member', 'department', 'everyone']),
  name: z.string(),
  memberId: z.string().optional(),
});
export type Mention = z.infer<typeof mentionSchema>;

const quoteSchema = z.object({ senderName: z.string().nullable(), body: z.string(), position: z.number() });
export type Quote = z.infer<typeof quoteSchema>;

const attachmentSchema = z.object({ name: z.string(), mimeType: z.string(), sizeBytes: z.number() });
export type Attachment = z.infer<typeof attachmentSchema>;

/** What one person answered to a check. They can change it, so the later of two is the true one. */
const ownAnswer = { answer: z.string().optional(), answeredAt: z.string().optional() };

export const messageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  clientId: z.string().nullable(),
  /** A member's id. A system post has no sender. */
  senderId: z.string().nullable(),
  senderName: z.string().nullable(),
  kind: messageKind,
  body: z.string(),
  fileId: z.string().nullable(),
  file: attachmentSchema.optional(),
  replyToId: z.string().nullable(),
  /** The start of the message replied to. A reply without one answers a deleted message. */
  quote: quoteSchema.optional(),
  mentions: z.array(mentionSchema).optional(),
  pinned: z.boolean(),
  pinnedBy: z.string().nullable(),
  pinnedAt: z.string().nullable(),
  createdAt: z.string(),
  /** When the sender wrote it, which is before `createdAt` if it waited for a connection. */
  writtenAt: z.string(),
  position: z.number(),
  revision: z.number(),
  /** An announcement without it is for everyone. */
  to: addresseesSchema.optional(),
  /** An announcement with these is a check. `answerCounts` says how many gave each. */
  answers: z.array(z.string()).optional(),
  answerCounts: z.array(z.number()).optional(),
  confirmedCount: z.number().optional(),
  assignedCount: z.number().optional(),
  /** The caller's own receipt of an announcement. Never in a room's events. */
  readAt: z.string().nullable().optional(),
  confirmedAt: z.string().nullable().optional(),
  ...ownAnswer,
  /** Only in the answer to a repeated send. */
  deleted: z.literal(true).optional(),
});
export type Message = z.infer<typeof messageSchema>;

const messageBody = paragraph('A message', BODY_LIMIT);
const caption = storableText('A message', BODY_LIMIT).default('');
const sent = {
  clientId,
  replyToId: id.nullish(),
  writtenAt: instant.nullish(),
  /** The time of sending by the clock that gave `writtenAt`, so that a wrong clock cancels out. */
  sentAt: instant.nullish(),
};
const noFile = z.null('Send a file with the kind "file"').optional();
const unaddressed = {
  to: z.null('Only an announcement is addressed. Everyone in the thread can read a message').optional(),
  answers: z.null('Only an announcement has answers').optional(),
};

export const messageInput = z.discriminatedUnion(
  'kind',
  [
    z.object({ ...sent, ...unaddressed, kind: z.literal('text'), body: messageBody, fileId: noFile }),
    z
      .object({
        ...sent,
        kind: z.literal('announcement'),
        body: caption,
        fileId: id.nullish(),
        to: addresseesInput.nullish(),
        answers: answersInput.nullish(),
      })
      .refine(({ body, fileId }) => body !== '' || fileId, {
        path: ['body'],
        error: 'A message is required',
      }),
    z.object({
      ...sent,
      ...unaddressed,
      kind: z.literal('quick'),
      body: z.enum(QUICK_REPLIES, `A quick reply is one of ${QUICK_REPLIES.join(', ')}`),
      fileId: noFile,
    }),
    z.object({
      ...sent,
      ...unaddressed,
      kind: z.literal('file'),
      body: caption,
      fileId: z.string('Choose a file to send').pipe(id),
    }),
  ],
  'A message is of the kind text, quick, file or announcement',
);
export type MessageInput = z.infer<typeof messageInput>;

/** Positions and revisions are stored as 32-bit integers. */
const counter = z.number().int().min(0).max(2_147_483_647);
const counterInQuery = z.coerce.number().pipe(counter);

/** The latest page, unless one of the three positions is given. `around` includes its own. */
export const threadQuery = z
  .object({
    limit: z.coerce.number().int().min(1).max(PAGE_LIMIT).default(THREAD_PAGE),
    before: counterInQuery.optional(),
    after: counterInQuery.optional(),
    around: counterInQuery.optional(),
  })
  .refine(
    ({ before, after, around }) => [before, after, around].filter((at) => at !== undefined).length < 2,
    {
      error: 'Give only one of before, after and around',
    },
  );
export type ThreadQuery = z.infer<typeof threadQuery>;

export const threadPageSchema = z.object({
  /** Oldest first. */
  messages: z.array(messageSchema),
  /** Latest pinned first. */
  pinned: z.array(messageSchema),
  revision: z.number(),
  hasOlder: z.boolean(),
  hasNewer: z.boolean(),
});
export type ThreadPage = z.infer<typeof threadPageSchema>;

const receiptSchema = z.object({
  threadId: z.string(),
  messageId: z.string(),
  readAt: z.string().nullable(),
  confirmedAt: z.string().nullable(),
  ...ownAnswer,
});
export type Receipt = z.infer<typeof receiptSchema>;

/** The current state of every message that changed after `since`, up to `revision`. */
const threadChangesSchema = z.object({
  threadId: z.string(),
  since: z.number(),
  revision: z.number(),
  messages: z.array(messageSchema),
  removedIds: z.array(z.string()),
  /** In a fetch only: it stops short of the latest revision. */
  more: z.boolean().optional(),
  /** In a fetch only: the caller's latest receipts, since a read raises no revision. */
  receipts: z.array(receiptSchema).optional(),
});
export type ThreadChanges = z.infer<typeof threadChangesSchema>;

export const changesQuery = z.object({ since: z.coerce.number().int().min(0) });
export const changesReplySchema = z.union([threadChangesSchema, z.object({ reload: z.literal(true) })]);
export type ChangesReply = z.infer<typeof changesReplySchema>;

export const threadRef = z.object({ threadId: id });
export const answerInput = z.object({ answer: answerText, clientId: clientId.optional() });
export const confirmInput = answerInput.partial().extend({ messageId: id });
export const readInput = z.object({ messageIds: z.array(id).max(READ_LIMIT) });
export const seenInput = threadRef.extend({ position: counter });

export const personSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  department: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

const contactSchema = personSchema.extend({ phone: z.string().nullable() });
export type Contact = z.infer<typeof contactSchema>;

export const reachedSchema = contactSchema.extend(reachFields);
export type Reached = z.infer<typeof reachedSchema>;

/** One for each member addressed now, whether or not they have seen the announcement. */
export const confirmationSchema = reachedSchema.extend({
  messageId: z.string(),
  readAt: z.string().nullable(),
  confirmedAt: z.string().nullable(),
  ...ownAnswer,
});
export type Confirmation = z.infer<typeof confirmationSchema>;

export const NUDGE_SECONDS = 60;

/** Everyone who has not confirmed, the PM who nudges aside, by what could be done to reach them. */
export const nudgeSchema = z.object({
  /** A device of theirs said that it has the nudge. */
  notified: z.array(contactSchema),
  /** The mail server took their mail, which does not mean that it has arrived. */
  mailed: z.array(contactSchema),
  /** The mail server had not answered when the wait ran out. Their mail may yet go, or fail. */
  stillMailing: z.array(contactSchema),
  unreachable: z.array(contactSchema),
});
export type Nudge = z.infer<typeof nudgeSchema>;

/** A person's latest "On my way" or "Running late" of the show's day. */
export const arrivalSchema = z.object({
  memberId: z.string(),
  messageId: z.string(),
  body: z.string(),
  writtenAt: z.string(),
});
export type Arrival = z.infer<typeof arrivalSchema>;
