import { sql } from 'kysely';
import type { UntypedDb } from './columns';

// An announcement may be addressed, and may offer answers. Those stored so far are for everyone and offer none.

export async function up(db: UntypedDb): Promise<void> {
  for (const column of ['addressees', 'answers', 'answerCounts']) {
    await db.schema.alterTable('messages').addColumn(column, 'text').execute();
  }
  for (const column of ['answer', 'answeredAt']) {
    await db.schema.alterTable('confirmations').addColumn(column, 'text').execute();
  }
  await sql`create index messages_addressed on messages ("threadId") where addressees is not null`.execute(
    db,
  );
}
