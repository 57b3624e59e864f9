import { sql } from 'kysely';
import { addIndex, belongsTo, key, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('sendings')
    .addColumn('id', 'text', key)
    .addColumn('notificationId', 'text', required)
    .addColumn('threadId', 'text', belongsTo('threads'))
    .addColumn('kind', 'text', required)
    .addColumn('notification', 'text', required)
    .addColumn('sentAt', 'text', required)
    .execute();
  await addIndex(db, 'sendings', ['notificationId']);
  await addIndex(db, 'sendings', ['threadId']);

  await db.schema
    .createTable('deliveries')
    .addColumn('sendingId', 'text', belongsTo('sendings'))
    .addColumn('memberId', 'text', belongsTo('members'))
    .addColumn('notificationId', 'text', required)
    .addColumn('mattersUntil', 'text', required)
    .addColumn('receivedAt', 'text')
    .addColumn('mailedAt', 'text')
    .addColumn('linkUsedAt', 'text')
    .addPrimaryKeyConstraint('deliveries_key', ['sendingId', 'memberId'])
    .execute();
  await addIndex(db, 'deliveries', ['memberId', 'mattersUntil']);
  await addIndex(db, 'deliveries', ['notificationId', 'memberId']);

  await db.schema.alterTable('queuedMail').addColumn('sendingId', 'text').execute();
  await addIndex(db, 'queuedMail', ['sendingId', 'memberId']);
  await recordQueuedMail(db);
}

/** Mail that is already queued gets a delivery to be marked as mailed. No device is told of it again. */
async function recordQueuedMail(db: UntypedDb): Promise<void> {
  await sql`insert into sendings (id, "notificationId", "threadId", kind, notification, "sentAt")
    select id, "notificationId", "threadId",
      case when subject like 'Announcement:%' then 'announcement'
        when subject like 'Please confirm:%' then 'nudge'
        when subject like 'Call change:%' then 'call-change'
        when subject like 'Time change:%' then 'time-change'
        else 'cancellation' end,
      '{}', "queuedAt"
    from "queuedMail" where "threadId" is not null`.execute(db);
  await sql`update "queuedMail" set "sendingId" = id where "threadId" is not null`.execute(db);
  await sql`insert into deliveries ("sendingId", "memberId", "notificationId", "mattersUntil")
    select id, "memberId", "notificationId", "queuedAt" from "queuedMail" where "sendingId" is not null`.execute(
    db,
  );
}
