import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const onPostgres = process.env.TEST_STORE === 'postgres';

export async function runAsAdmin(sql, values = []) {
  if (!process.env.TEST_DATABASE_URL)
    throw new Error('Set TEST_DATABASE_URL, or run these tests with npm test');
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createPostgresDatabase() {
  const name = `crew_test_${randomUUID().replaceAll('-', '')}`;
  await runAsAdmin(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { name, url: url.href, drop: () => runAsAdmin(`drop database ${name} with (force)`) };
}
