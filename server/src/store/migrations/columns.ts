import type { ColumnDefinitionBuilder as Column, Kysely } from 'kysely';

// Both stores hold the same values: instants and dates as ISO text, booleans as 0 or 1.

/** A migration knows no table types, since those describe the latest format only. */
export type UntypedDb = Kysely<unknown>;

export const key = (column: Column): Column => column.primaryKey().notNull();
export const required = (column: Column): Column => column.notNull();
export const zeroAtFirst = (column: Column): Column => column.notNull().defaultTo(0);

export const refersTo =
  (table: string) =>
  (column: Column): Column =>
    column.notNull().references(`${table}.id`);

/** The row is deleted with the one it belongs to. */
export const belongsTo =
  (table: string) =>
  (column: Column): Column =>
    refersTo(table)(column).onDelete('cascade');

/** The row outlives the one it refers to. */
export const mayReferTo =
  (table: string) =>
  (column: Column): Column =>
    column.references(`${table}.id`).onDelete('set null');

export async function addIndex(db: UntypedDb, table: string, columns: string[]): Promise<void> {
  await db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
}
