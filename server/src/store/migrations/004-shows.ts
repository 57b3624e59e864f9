import {
  addIndex,
  belongsTo,
  key,
  mayReferTo,
  refersTo,
  required,
  zeroAtFirst,
  type UntypedDb,
} from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await createShows(db);
  await createItems(db);
  await createScheduleRecords(db);
  await createCrew(db);
}

async function createShows(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('shows')
    .addColumn('id', 'text', key)
    .addColumn('orgId', 'text', refersTo('organisations'))
    .addColumn('tourId', 'text', mayReferTo('tours'))
    .addColumn('venueId', 'text', refersTo('venues'))
    .addColumn('date', 'text', required)
    .addColumn('timezone', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('threadId', 'text', (column) => column.notNull().unique())
    .addColumn('overAt', 'text', required)
    .addColumn('version', 'integer', zeroAtFirst)
    .addColumn('scheduleRevision', 'integer', zeroAtFirst)
    .addColumn('scheduleRevisedAt', 'text')
    .addColumn('scheduleEndsAt', 'text')
    .execute();
  await addIndex(db, 'shows', ['orgId', 'date', 'id', 'overAt']);
  await addIndex(db, 'shows', ['orgId', 'overAt', 'date']);
  await addIndex(db, 'shows', ['tourId', 'date', 'id']);
  await addIndex(db, 'shows', ['venueId']);
}

async function createItems(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('scheduleItems')
    .addColumn('id', 'text', key)
    .addColumn('showId', 'text', belongsTo('shows'))
    .addColumn('label', 'text', required)
    .addColumn('startsAt', 'text', required)
    .addColumn('endsAt', 'text')
    .addColumn('locked', 'integer', required)
    .addColumn('tbc', 'integer', required)
    .addColumn('stage', 'text')
    .addColumn('note', 'text')
    .addColumn('sortIndex', 'integer', required)
    .addColumn('version', 'integer', required)
    .addColumn('fieldVersions', 'text', required)
    .addColumn('clientId', 'text')
    .execute();
  await addIndex(db, 'scheduleItems', ['showId', 'sortIndex']);
}

async function createScheduleRecords(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('scheduleRevisions')
    .addColumn('showId', 'text', belongsTo('shows'))
    .addColumn('revision', 'integer', required)
    .addColumn('authorId', 'text', refersTo('members'))
    .addColumn('cause', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('details', 'text', required)
    .addPrimaryKeyConstraint('scheduleRevisions_key', ['showId', 'revision'])
    .execute();

  await db.schema
    .createTable('scheduleBursts')
    .addColumn('showId', 'text', (column) => belongsTo('shows')(column).primaryKey())
    .addColumn('postId', 'text')
    .addColumn('lastChangeAt', 'text', required)
    .addColumn('origins', 'text', required)
    .execute();

  await db.schema
    .createTable('scheduleShifts')
    .addColumn('id', 'text', key)
    .addColumn('showId', 'text', belongsTo('shows'))
    .addColumn('memberId', 'text', refersTo('members'))
    .addColumn('clientId', 'text', required)
    .addColumn('minutes', 'integer', required)
    .addColumn('revision', 'integer', required)
    .addColumn('details', 'text', required)
    .addColumn('undone', 'integer', zeroAtFirst)
    .addUniqueConstraint('scheduleShifts_once', ['showId', 'memberId', 'clientId'])
    .execute();

  await db.schema
    .createTable('scheduleViews')
    .addColumn('showId', 'text', belongsTo('shows'))
    .addColumn('memberId', 'text', refersTo('members'))
    .addColumn('revision', 'integer', required)
    .addColumn('seenAt', 'text', required)
    .addPrimaryKeyConstraint('scheduleViews_key', ['showId', 'memberId'])
    .execute();
}

async function createCrew(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('assignments')
    .addColumn('id', 'text', key)
    .addColumn('showId', 'text', belongsTo('shows'))
    .addColumn('memberId', 'text', refersTo('members'))
    .addColumn('role', 'text', required)
    .addColumn('callTime', 'text', required)
    .addColumn('followsItemId', 'text', mayReferTo('scheduleItems'))
    .addColumn('minutesBefore', 'integer', zeroAtFirst)
    .addColumn('version', 'integer', zeroAtFirst)
    .addUniqueConstraint('assignments_one_per_member', ['showId', 'memberId'])
    .execute();
  await addIndex(db, 'assignments', ['memberId', 'showId']);
  await addIndex(db, 'assignments', ['followsItemId']);

  for (const table of ['formerAssignments', 'showFollows']) {
    await db.schema
      .createTable(table)
      .addColumn('showId', 'text', belongsTo('shows'))
      .addColumn('memberId', 'text', refersTo('members'))
      .addPrimaryKeyConstraint(`${table}_key`, ['showId', 'memberId'])
      .execute();
    await addIndex(db, table, ['memberId', 'showId']);
  }

  await db.schema
    .createTable('calendarFeeds')
    .addColumn('memberId', 'text', (column) => refersTo('members')(column).primaryKey())
    .addColumn('digest', 'text', (column) => column.notNull().unique())
    .addColumn('createdAt', 'text', required)
    .execute();
}
