import { sql } from 'kysely';
import { isPostgres } from '../dialect';
import { addIndex, belongsTo, key, refersTo, required, zeroAtFirst, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('threads')
    .addColumn('id', 'text', key)
    .addColumn('showId', 'text', (column) => belongsTo('shows')(column).unique())
    .addColumn('orgId', 'text', required)
    .addColumn('revision', 'integer', zeroAtFirst)
    .addColumn('lastPosition', 'integer', zeroAtFirst)
    .addColumn('activeAt', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  await addIndex(db, 'threads', ['orgId', 'activeAt', 'id']);

  await createMessages(db);
  await (isPostgres(db) ? indexWordsOnPostgres(db) : indexWordsOnSqlite(db));

  await db.schema
    .createTable('confirmations')
    .addColumn('messageId', 'text', belongsTo('messages'))
    .addColumn('memberId', 'text', refersTo('members'))
    .addColumn('threadId', 'text', required)
    .addColumn('readAt', 'text', required)
    .addColumn('confirmedAt', 'text')
    .addPrimaryKeyConstraint('confirmations_key', ['messageId', 'memberId'])
    .execute();
  await addIndex(db, 'confirmations', ['threadId', 'memberId', 'readAt']);

  await db.schema
    .createTable('threadMembers')
    .addColumn('threadId', 'text', belongsTo('threads'))
    .addColumn('memberId', 'text', refersTo('members'))
    .addColumn('readPosition', 'integer', zeroAtFirst)
    .addColumn('muted', 'integer', zeroAtFirst)
    .addPrimaryKeyConstraint('threadMembers_key', ['threadId', 'memberId'])
    .execute();
  await indexSome(db, 'threadMembers', 'muted', ['threadId', 'memberId'], 'muted = 1');

  await db.schema
    .createTable('queuedMail')
    .addColumn('id', 'text', key)
    .addColumn('notificationId', 'text', required)
    .addColumn('showId', 'text', belongsTo('shows'))
    .addColumn('memberId', 'text', refersTo('members'))
    .addColumn('subject', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('queuedAt', 'text', required)
    .addColumn('dueAt', 'text', required)
    .execute();
  await addIndex(db, 'queuedMail', ['notificationId']);
  await addIndex(db, 'queuedMail', ['dueAt']);
}

async function createMessages(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('messages')
    .addColumn('sequence', isPostgres(db) ? 'bigserial' : 'integer', key)
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('threadId', 'text', belongsTo('threads'))
    .addColumn('position', 'integer', required)
    .addColumn('revision', 'integer', required)
    .addColumn('deleted', 'integer', zeroAtFirst)
    .addColumn('clientId', 'text')
    .addColumn('senderId', 'text')
    .addColumn('senderName', 'text')
    .addColumn('kind', 'text', required)
    .addColumn('words', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('fileId', 'text')
    .addColumn('replyToId', 'text')
    .addColumn('file', 'text')
    .addColumn('quote', 'text')
    .addColumn('mentions', 'text')
    .addColumn('pinnedBy', 'text')
    .addColumn('pinnedAt', 'text')
    .addColumn('confirmedCount', 'integer')
    .addColumn('assignedCount', 'integer')
    .addColumn('nudgedAt', 'text')
    .addColumn('causedBy', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('writtenAt', 'text', required)
    .addUniqueConstraint('messages_one_per_position', ['threadId', 'position'])
    .execute();
  await addIndex(db, 'messages', ['threadId', 'revision']);
  await indexSome(db, 'messages', 'pinned', ['threadId', 'pinnedAt'], '"pinnedAt" is not null');
  await indexSome(db, 'messages', 'replies', ['replyToId'], '"replyToId" is not null');
  await indexSome(db, 'messages', 'files', ['fileId'], '"fileId" is not null');
  await indexSome(
    db,
    'messages',
    'announcements',
    ['threadId', 'assignedCount'],
    '"assignedCount" is not null',
  );
  await indexSome(db, 'messages', 'quick', ['threadId', 'senderId', 'writtenAt'], "kind = 'quick'");
}

/** A partial index, which costs a plain message nothing. */
async function indexSome(
  db: UntypedDb,
  table: string,
  name: string,
  columns: string[],
  condition: string,
): Promise<void> {
  await db.schema
    .createIndex(`${table}_${name}`)
    .on(table)
    .columns(columns)
    .where(sql.raw<boolean>(condition))
    .execute();
}

// Both indexes hold a message's thread as one more word, after a "§" that no real word starts with.

// Each word starts with its message's block, so that search can stop at the latest blocks. Every block asked
// reads the whole pending list, which is therefore as short as it can be.
async function indexWordsOnPostgres(db: UntypedDb): Promise<void> {
  await sql`create index messages_words on messages
    using gin (array_to_tsvector(string_to_array(ltrim(replace(
      ' §' || "threadId" || words, ' ', ' ' || (sequence / 16384)::text || '/')), ' ')))
    with (gin_pending_list_limit = 64)`.execute(db);
}

// Indexing each message as it arrives would slow every send, so each 256th indexes the run that it ends.
// Search reads the latest messages directly. `indexedWords` is how far the index reaches.
async function indexWordsOnSqlite(db: UntypedDb): Promise<void> {
  const indexed = '(select reach from "indexedWords")';
  const statements = [
    `create virtual table "messageWords" using fts5(
      words, content = '', tokenize = "ascii tokenchars '-'",
      detail = none, columnsize = 0, prefix = '1 2 3 4 5')`,
    `insert into "messageWords" ("messageWords", rank) values ('secure-delete', 1)`,
    `create table "indexedWords" as select 0 as reach`,
    `create trigger messages_index after insert on messages when new.sequence >= ${indexed} + 256 begin
      insert into "messageWords" (rowid, words)
        select sequence, '§' || "threadId" || words from messages
        where sequence > ${indexed} and words != '';
      update "indexedWords" set reach = new.sequence;
    end`,
    `create trigger messages_erase after update of words on messages
      when old.sequence <= ${indexed} and old.words != '' begin
      insert into "messageWords" ("messageWords", rowid, words)
        values ('delete', old.sequence, '§' || old."threadId" || old.words);
      insert into "messageWords" (rowid, words)
        select new.sequence, '§' || new."threadId" || new.words where new.words != '';
    end`,
    `create trigger messages_drop after delete on messages when old.sequence <= ${indexed} begin
      insert into "messageWords" ("messageWords", rowid, words)
        select 'delete', old.sequence, '§' || old."threadId" || old.words where old.words != '';
      update "indexedWords" set reach = min(reach, (select coalesce(max(sequence), 0) from messages));
    end`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}
