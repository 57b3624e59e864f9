import { sql } from 'kysely';
import { addIndex, belongsTo, key, required, zeroAtFirst, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema.alterTable('members').addColumn('usedInviteCode', 'text').execute();
  await db.schema.alterTable('members').addColumn('inherited', 'integer', zeroAtFirst).execute();
  await addIndex(db, 'members', ['email']);
  await countByNetwork(db);

  await db.schema
    .createTable('pastCalls')
    .addColumn('id', 'text', key)
    .addColumn('showId', 'text', belongsTo('shows'))
    .addColumn('showDate', 'text', required)
    .addColumn('memberId', 'text', belongsTo('members'))
    .addColumn('role', 'text', required)
    .addColumn('callTime', 'text', required)
    .execute();
  await addIndex(db, 'pastCalls', ['showId']);
  await addIndex(db, 'pastCalls', ['memberId']);

  // A removed member's record can now come back into use. Its feed must not, and its hours must be theirs to correct.
  await sql`delete from "calendarFeeds"
    where "memberId" in (select id from members where status = 'removed')`.execute(db);
  await sql`insert into "formerAssignments" ("showId", "memberId")
    select distinct "showId", "memberId" from "timeEntries"
    where "memberId" in (select id from members where status = 'removed')
    on conflict do nothing`.execute(db);
  await mergeReturnedMembers(db);
}

async function countByNetwork(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('codesByNetwork')
    .addColumn('email', 'text', required)
    .addColumn('network', 'text', required)
    .addColumn('digest', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .addPrimaryKeyConstraint('signInCodes_key', ['email', 'network'])
    .execute();
  await sql`insert into "codesByNetwork" select email, '', digest, tries, "expiresAt" from "signInCodes"`.execute(
    db,
  );
  await db.schema.dropTable('signInCodes').execute();
  await db.schema.alterTable('codesByNetwork').renameTo('signInCodes').execute();

  await db.schema
    .createTable('familiarNetworks')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('network', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .addPrimaryKeyConstraint('familiarNetworks_key', ['userId', 'network'])
    .execute();
}

/** Each column that names a member, with the column that makes a row the same as one the kept record has. */
const REFERENCES: [table: string, column: string, sameBy?: string][] = [
  ['timeEntries', 'memberId'],
  ['timeEntries', 'reviewerId'],
  ['files', 'uploadedBy'],
  ['venueNotes', 'authorId'],
  ['scheduleRevisions', 'authorId'],
  ['scheduleShifts', 'memberId'],
  ['queuedMail', 'memberId'],
  ['scheduleViews', 'memberId', 'showId'],
  ['formerAssignments', 'memberId', 'showId'],
  ['threadMembers', 'memberId', 'threadId'],
  ['confirmations', 'memberId', 'messageId'],
];

/** Someone who was removed and invited back had a record for each stay. The active one takes over the others. */
async function mergeReturnedMembers(db: UntypedDb): Promise<void> {
  const { rows } = await sql<{ earlier: string; kept: string; orgId: string }>`
    select * from (
      select id as earlier, "orgId",
        first_value(id) over (partition by "orgId", "userId" order by status, id) as kept
      from members where "userId" is not null
    ) as stays where earlier != kept`.execute(db);

  for (const { earlier, kept, orgId } of rows) {
    await keepWhatBothHave(db, earlier, kept);
    for (const [name, column, sameBy] of REFERENCES) {
      const [table, member] = [sql.table(name), sql.id(column)];
      if (sameBy) {
        const same = sql.id(sameBy);
        await sql`delete from ${table} where ${member} = ${earlier}
          and ${same} in (select ${same} from ${table} where ${member} = ${kept})`.execute(db);
      }
      await sql`update ${table} set ${member} = ${kept} where ${member} = ${earlier}`.execute(db);
    }
    await mergeMessages(db, orgId, earlier, kept);
    await sql`update members set "userId" = null, email = '' where id = ${earlier}`.execute(db);
  }
}

async function keepWhatBothHave(db: UntypedDb, earlier: string, kept: string): Promise<void> {
  // A device may have sent one write in both stays, and a client id is unique for its member.
  for (const [name, column] of [
    ['timeEntries', 'memberId'],
    ['files', 'uploadedBy'],
    ['scheduleShifts', 'memberId'],
  ] as const) {
    const [table, member] = [sql.table(name), sql.id(column)];
    await sql`update ${table} set "clientId" = id where ${member} = ${earlier}
      and "clientId" in (select "clientId" from ${table} where ${member} = ${kept})`.execute(db);
  }
  await sql`update confirmations set "confirmedAt" = (
      select "confirmedAt" from confirmations as other
      where other."messageId" = confirmations."messageId" and other."memberId" = ${earlier})
    where "memberId" = ${kept} and "confirmedAt" is null`.execute(db);
}

async function mergeMessages(db: UntypedDb, orgId: string, earlier: string, kept: string): Promise<void> {
  const inOrganisation = sql`"threadId" in (select id from threads where "orgId" = ${orgId})`;
  for (const name of ['senderId', 'pinnedBy', 'causedBy', 'mentions']) {
    const column = sql.id(name);
    await sql`update messages set ${column} = replace(${column}, ${earlier}, ${kept})
      where ${inOrganisation} and ${column} like ${`%${earlier}%`}`.execute(db);
  }
  await sql`update messages set "confirmedCount" = (
      select count("confirmedAt") from confirmations
      join threads on threads.id = confirmations."threadId"
      join assignments on assignments."showId" = threads."showId" and assignments."memberId" = confirmations."memberId"
      where confirmations."messageId" = messages.id)
    where "assignedCount" is not null
      and id in (select "messageId" from confirmations where "memberId" = ${kept})`.execute(db);
}
