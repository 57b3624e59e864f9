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
}
