import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startFakeServer } from '../../dev/fake-server/index.js';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { createTemporaryDatabase, queryDatabase } from '../../dev/postgres.js';
import { buildServer, startRustServer } from '../../dev/rustServer.js';

async function createCatalogDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'second-pour-'));

  async function publishFile(relativePath, contents) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, contents);
  }

  return {
    directory,
    publishFile,
    async publishRelease(release, text = JSON.stringify(release)) {
      await publishFile(`releases/${release.meta.release}.json`, text);
      await publishFile('meta.json', JSON.stringify(release.meta));
    },
    remove: () => rm(directory, { recursive: true }),
  };
}

export async function startFakeBackend() {
  const catalog = await createCatalogDirectory();
  const codesByEmail = new Map();
  const server = await startFakeServer({
    host: '127.0.0.1',
    catalogDirectory: catalog.directory,
    onCode: ({ email, code }) => codesByEmail.set(email, code),
  });
  return {
    ...server,
    catalog,
    receiveCode: async (email) => codesByEmail.get(email),
    close: () => Promise.all([server.close(), catalog.remove()]),
  };
}

/** Starts the Rust server with its own PostgreSQL database, SMTP server and catalog directory. */
export async function startRustBackend({ release = false, env } = {}) {
  await buildServer({ release });
  const catalog = await createCatalogDirectory();
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const mailCatcher = await startMailCatcher();
  const runQuery = (sql, parameters) => queryDatabase(databaseUrl, sql, parameters);
  const instances = [];

  async function startInstance(options) {
    const { smtpUrl } = mailCatcher;
    const instance = await startRustServer({
      databaseUrl,
      smtpUrl,
      catalogDirectory: catalog.directory,
      release,
      env,
      ...options,
    });
    instances.push(instance);
    return instance;
  }

  const { url, pid } = await startInstance();
  return {
    url,
    pid,
    databaseUrl,
    catalog,
    runQuery,
    startInstance,

    /** Also resets the rate limits, so that the next device need not wait a minute for its code. */
    async receiveCode(email) {
      await runQuery(
        'DELETE FROM rate_limit_counters WHERE ctid IN (SELECT ctid FROM rate_limit_counters FOR UPDATE SKIP LOCKED)',
      );
      return mailCatcher.waitForCode(email);
    },

    async close() {
      await Promise.all(instances.map((instance) => instance.kill()));
      await Promise.all([mailCatcher.close(), drop(), catalog.remove()]);
    },
  };
}
