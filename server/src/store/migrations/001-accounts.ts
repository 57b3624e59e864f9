import { sql } from 'kysely';
import { addIndex, belongsTo, key, refersTo, required, zeroAtFirst, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('organisations')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('passwordHash', 'text')
    .addColumn('passwordCleared', 'integer', zeroAtFirst)
    .addColumn('emailProven', 'integer', zeroAtFirst)
    .addColumn('mailWhenAway', 'integer', (column) => column.notNull().defaultTo(1))
    .addColumn('lastOrgId', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('codeUsedAt', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'sessions', ['userId']);

  await db.schema
    .createTable('signInCodes')
    .addColumn('email', 'text', key)
    .addColumn('digest', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await db.schema
    .createTable('members')
    .addColumn('id', 'text', key)
    .addColumn('orgId', 'text', refersTo('organisations'))
    .addColumn('userId', 'text', (column) => column.references('users.id'))
    .addColumn('displayName', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('department', 'text')
    .addColumn('status', 'text', required)
    .addColumn('inviteCode', 'text', (column) => column.unique())
    .addColumn('inviteExpiresAt', 'text')
    .execute();
  await addIndex(db, 'members', ['orgId', 'sortName', 'id']);
  await addIndex(db, 'members', ['userId', 'orgId']);
  await db.schema
    .createIndex('members_one_per_address')
    .unique()
    .on('members')
    .columns(['orgId', 'email'])
    .where(sql.ref('status'), '!=', 'removed')
    .execute();

  await db.schema
    .createTable('processes')
    .addColumn('id', 'text', key)
    .addColumn('connectedMemberIds', 'text', required)
    .addColumn('seenAt', 'text', required)
    .execute();
}
