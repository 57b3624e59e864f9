import { plainFileName } from '@crew/core/files/names';
import type { Addressees } from '@crew/core/talkback/checks';
import type { Attachment, Mention, Message, Quote, Receipt } from '@crew/core/talkback/schemas';
import { indexWords } from '@crew/core/talkback/search-words';
import { sql, type AliasedRawBuilder, type Selectable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { hiddenUpTo, isSinceJoining } from '../../../access/group-threads';
import type { Db } from '../../../store/store';
import type { Tables } from '../../../store/tables';
import { asSeenAfter } from './latecomers';

export type MessageRow = Omit<Selectable<Tables['messages']>, 'sequence'>;
export type OwnReceipt = Record<'readAt' | 'confirmedAt' | 'answer' | 'answeredAt', string | null>;

// Written as the partial indexes are, so that both stores use them. Deleting a message clears both columns.
export const isPinned = sql<SqlBool>`messages."pinnedAt" is not null`;
export const isAnnouncement = sql<SqlBool>`messages."assignedCount" is not null`;

/** What a new message starts from. With every column here, all rows have one shape, which V8 copies fastest. */
export const BLANK_ROW: MessageRow = {
  id: '',
  threadId: '',
  position: 0,
  revision: 0,
  kind: 'text',
  body: '',
  words: '',
  createdAt: '',
  writtenAt: '',
  clientId: null,
  senderId: null,
  senderName: null,
  fileId: null,
  replyToId: null,
  file: null,
  quote: null,
  mentions: null,
  pinnedBy: null,
  pinnedAt: null,
  addressees: null,
  answers: null,
  answerCounts: null,
  confirmedCount: null,
  assignedCount: null,
  nudgedAt: null,
  causedBy: null,
  deleted: 0,
};

export function wordsColumn(text: string): string {
  const words = indexWords(text);
  return words.length > 0 ? ` ${words.join(' ')}` : '';
}

export function addresseesOf({ addressees }: Pick<MessageRow, 'addressees'>): Addressees | undefined {
  return addressees ? (JSON.parse(addressees) as Addressees) : undefined;
}

export function answersOf({ answers }: Pick<MessageRow, 'answers'>): string[] {
  return answers ? (JSON.parse(answers) as string[]) : [];
}

/** Only a check that was answered has an answer. */
export function toReceipt(row: Partial<OwnReceipt>): Omit<Receipt, 'threadId' | 'messageId'> {
  const { readAt = null, confirmedAt = null, answer, answeredAt } = row;
  return { readAt, confirmedAt, ...(answer && answeredAt && { answer, answeredAt }) };
}

/** The message as everyone in the room may see it. */
export function toMessage(row: MessageRow): Message {
  const message: Message = {
    id: row.id,
    threadId: row.threadId,
    clientId: row.clientId,
    senderId: row.senderId,
    senderName: row.senderName,
    kind: row.kind,
    body: row.body,
    fileId: row.fileId,
    replyToId: row.replyToId,
    pinned: row.pinnedAt !== null,
    pinnedBy: row.pinnedBy,
    pinnedAt: row.pinnedAt,
    createdAt: row.createdAt,
    writtenAt: row.writtenAt,
    position: row.position,
    revision: row.revision,
  };
  if (row.file) {
    message.file = JSON.parse(row.file) as Attachment;
    message.file.name = plainFileName(message.file.name);
  }
  if (row.quote) message.quote = JSON.parse(row.quote) as Quote;
  if (row.mentions) message.mentions = JSON.parse(row.mentions) as Mention[];
  if (row.assignedCount !== null) {
    message.confirmedCount = row.confirmedCount ?? 0;
    message.assignedCount = row.assignedCount;
  }
  if (row.addressees) message.to = addresseesOf(row);
  if (row.answerCounts) {
    message.answers = answersOf(row);
    message.answerCounts = JSON.parse(row.answerCounts) as number[];
  }
  if (row.deleted) message.deleted = true;
  return message;
}

/** The message as one member fetches it. */
export function toOwnMessage(row: MessageRow & Partial<OwnReceipt> & { afterPosition?: number }): Message {
  const message = asSeenAfter(row.afterPosition ?? 0, toMessage(row));
  return row.kind === 'announcement' ? { ...message, ...toReceipt(row) } : message;
}

type MessageQuery = SelectQueryBuilder<Tables, 'messages', MessageRow & OwnReceipt>;

/** Messages, deleted ones too, each with this member's receipt. Those from before they joined a group are left out. */
export function selectMessages(db: Db, memberId: string): MessageQuery {
  // Given a join, PostgreSQL may read every confirmation to fill one page.
  const own = (column: keyof OwnReceipt): AliasedRawBuilder<string | null, keyof OwnReceipt> =>
    sql<string | null>`case when messages.kind = 'announcement' then (
      select ${sql.ref(column)} from confirmations where "messageId" = messages.id and "memberId" = ${memberId}
    ) end`.as(column);
  return db
    .selectFrom('messages')
    .selectAll('messages')
    .select(hiddenUpTo(memberId, 'messages.threadId').as('afterPosition'))
    .where(isSinceJoining(memberId))
    .select([own('readAt'), own('confirmedAt'), own('answer'), own('answeredAt')]) as MessageQuery;
}
