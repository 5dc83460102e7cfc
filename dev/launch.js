// Starts a server, Metro for the phone and the browser preview. Ctrl-C stops all of them.
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ROOT_DIRECTORY, runCommand } from './commands.js';
import { startFakeServer } from './fake-server/index.js';
import { startMailCatcher } from './mailCatcher.js';
import { createDatabaseIfAbsent, getDatabaseUrl } from './postgres.js';
import { buildServer, startRustServer } from './rustServer.js';

const API_PORT = Number(process.env.API_PORT ?? 3000);
const PHONE_PORT = '8081';
const PREVIEW_PORT = '8082';
const CATALOG_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/published');
const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

const childProcessController = new AbortController();
const { signal } = childProcessController;

function printCode({ email, code }) {
  console.log(`Sign-in code for ${email}: ${code}`);
}

async function publishCatalog() {
  await mkdir(CATALOG_DIRECTORY, { recursive: true });
  const args = ['publish', 'catalog', '--output-directory', CATALOG_DIRECTORY, '--confirm-retire'];
  try {
    await runCommand(process.execPath, ['tools/catalog/cli.js', ...args], { signal });
  } catch (error) {
    console.error(
      `The catalog was not published, so the server keeps its last release: ${error.message}`,
    );
  }
}

async function prepareDatabase() {
  const databaseUrl = getDatabaseUrl();
  try {
    await createDatabaseIfAbsent(databaseUrl);
    return databaseUrl;
  } catch (error) {
    const reason = error.message || error.code;
    throw new Error(
      `PostgreSQL is unreachable (${reason}). Start it, set DATABASE_URL or use "npm run dev:fake".`,
      { cause: error },
    );
  }
}

async function launchRustServer() {
  const databaseUrl = await prepareDatabase();
  console.log('Building the server. The first build takes a few minutes; the app works meanwhile.');
  await Promise.all([buildServer({ signal }), publishCatalog()]);
  const { smtpUrl } = await startMailCatcher({ onCode: printCode });
  await startRustServer({
    databaseUrl,
    smtpUrl,
    catalogDirectory: CATALOG_DIRECTORY,
    host: '0.0.0.0',
    port: API_PORT,
    env: {
      CORS_ALLOWED_ORIGINS: `http://localhost:${PREVIEW_PORT},http://127.0.0.1:${PREVIEW_PORT}`,
    },
  });
}

async function launchFakeServer() {
  await publishCatalog();
  await startFakeServer({ port: API_PORT, catalogDirectory: CATALOG_DIRECTORY, onCode: printCode });
}

/** Prefers Ethernet and Wi-Fi to the interfaces of containers and VPNs, which a phone cannot reach. */
function findLanAddress() {
  const candidates = Object.entries(networkInterfaces())
    .flatMap(([name, addresses]) => addresses.map((address) => ({ name, ...address })))
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  const physicalInterface = candidates.find(({ name }) => /^(en|eth|wl)/.test(name));
  return (physicalInterface ?? candidates[0])?.address ?? 'localhost';
}

function runMetro({ args, apiHost, stdio }) {
  return runCommand(process.execPath, [EXPO_CLI, 'start', ...args], {
    env: {
      EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://${apiHost}:${API_PORT}`,
    },
    stdio,
    signal,
  });
}

const { values: options } = parseArgs({ options: { 'fake-server': { type: 'boolean' } } });

process.once('exit', () => childProcessController.abort());
for (const signalName of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
  process.once(signalName, () => process.exit());
}

const launchServer = options['fake-server'] ? launchFakeServer : launchRustServer;
launchServer().then(
  () => console.log(`Server: http://localhost:${API_PORT}. Sign-in codes are printed here.`),
  (error) => console.error(`The app runs without a server: ${error.message}`),
);

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
try {
  // The phone's Metro reads the terminal in raw mode, so Ctrl-C reaches it alone and it exits.
  await Promise.race([
    runMetro({ args: ['--port', PHONE_PORT], apiHost: findLanAddress(), stdio: 'inherit' }),
    runMetro({
      args: ['dev/preview', '--web', '--port', PREVIEW_PORT],
      apiHost: 'localhost',
      // Its standard output would show a second QR code.
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  ]);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
process.exit();
