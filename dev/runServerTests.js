// Runs the server's tests. Arguments go to `cargo test`: npm run test:server -- sign_in
import { createTemporaryDatabase } from './postgres.js';
import { runCargo } from './rustServer.js';

// Each test opens up to 15 connections, and PostgreSQL allows 100 by default.
const TEST_THREAD_COUNT = process.env.RUST_TEST_THREADS ?? '4';

// sqlx::test creates one database per test, and keeps its list of them in this one.
const { databaseUrl, drop } = await createTemporaryDatabase();
try {
  await runCargo(['test', '--locked', ...process.argv.slice(2)], {
    env: { DATABASE_URL: databaseUrl, RUST_TEST_THREADS: TEST_THREAD_COUNT },
  });
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await drop();
}
