import { indexWords } from '@crew/core/talkback/search-words';
import { sql } from 'kysely';
import { isPostgres } from '../dialect';
import type { UntypedDb } from './columns';

// A message's words gain their other spellings, such as "psm1000" for PSM-1000.

const AT_A_TIME = 2_000;

interface Stored {
  sequence: number;
  body: string;
  file: string | null;
  words: string;
}

export async function up(db: UntypedDb): Promise<void> {
  if (isPostgres(db)) return rewriteWords(db);
  // Taking rows out of SQLite's index one at a time is far slower than filling it again.
  await sql`insert into "messageWords" ("messageWords") values ('delete-all')`.execute(db);
  await sql`update "indexedWords" set reach = 0`.execute(db);
  await rewriteWords(db);
  await sql`insert into "messageWords" (rowid, words)
    select sequence, '§' || "threadId" || words from messages where words != ''`.execute(db);
  await sql`update "indexedWords" set reach = (select coalesce(max(sequence), 0) from messages)`.execute(db);
}

async function rewriteWords(db: UntypedDb): Promise<void> {
  for (let after: number | undefined = 0; after !== undefined;) {
    const { rows }: { rows: Stored[] } = await sql<Stored>`select sequence, body, file, words from messages
      where sequence > ${after} order by sequence limit ${AT_A_TIME}`.execute(db);
    const changed = rows.flatMap(({ sequence, body, file, words: before }) => {
      const text = file ? `${body} ${(JSON.parse(file) as { name: string }).name}` : body;
      const words = ['', ...indexWords(text)].join(' ');
      return words === before ? [] : sql`(cast(${sequence} as bigint), ${words})`;
    });
    if (changed.length > 0) {
      await sql`with changed (at, rewritten) as (values ${sql.join(changed)})
        update messages set words = rewritten from changed where sequence = at`.execute(db);
    }
    after = rows.at(-1)?.sequence;
  }
}
