import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

// The user is explicit because pg and sqlx choose different defaults.
const DEFAULT_DATABASE_URL = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/second_pour`;

export function getDatabaseUrl() {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Runs one statement on a connection of its own and resolves with the result's rows. */
export async function queryDatabase(databaseUrl, sql, parameters) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const rows = await queryDatabase(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rows.length === 0) {
    await queryDatabase(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

/**
 * Creates an empty database on the server of `getDatabaseUrl()`.
 * @returns {Promise<{ databaseUrl: string, drop: () => Promise<void> }>}
 */
export async function createTemporaryDatabase() {
  const name = `second_pour_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfAbsent(databaseUrl);
  return {
    databaseUrl,
    async drop() {
      const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
      // WITH (FORCE) fails for an ordinary role while an autovacuum worker is in the database.
      await queryDatabase(
        maintenanceUrl,
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        [name],
      );
      await queryDatabase(maintenanceUrl, `DROP DATABASE ${escapeIdentifier(name)}`);
    },
  };
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}
