import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { ROOT_DIRECTORY, runCommand } from './commands.js';

const BINARY_NAME = 'second-pour-server';
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const DEVELOPMENT_SETTINGS = {
  JWT_SECRET: 'development-secret-that-must-not-be-deployed',
  MAIL_FROM: 'Second Pour <codes@second-pour.example>',
  // Every test client has the same address.
  SIGN_IN_REQUESTS_PER_IP: '1000000',
  // The "listening" entry, which has the port, is logged at the info level.
  RUST_LOG: 'warn,second_pour_server=info',
};

/** Runs cargo on the server crate. Queries are checked against `.sqlx/`, not a database. */
export function runCargo(args, { env, ...options } = {}) {
  return runCommand('cargo', args, {
    cwd: SERVER_DIRECTORY,
    env: { SQLX_OFFLINE: 'true', ...env },
    ...options,
  });
}

export function buildServer({ release = false, signal } = {}) {
  const profile = release ? 'release' : 'dev';
  return runCargo(['build', '--quiet', '--locked', '--profile', profile, '--bin', BINARY_NAME], {
    signal,
  });
}

/**
 * Starts the binary that `buildServer` built with the same `release`, and resolves once it listens.
 * Its warnings and errors go to standard error. `stop` shuts it down gracefully; `kill` does not.
 * @returns {Promise<{ url: string, pid: number, stop: () => Promise<void>, kill: () => Promise<void> }>}
 */
export async function startRustServer({
  databaseUrl,
  smtpUrl,
  catalogDirectory,
  host = '127.0.0.1',
  port = 0,
  release = false,
  env,
}) {
  const child = spawn(getBinaryPath(release), {
    env: {
      ...process.env,
      ...DEVELOPMENT_SETTINGS,
      BIND_ADDRESS: `${host}:${port}`,
      CATALOG_DIRECTORY: catalogDirectory,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      ...env,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const stopWithParent = () => child.kill();
  process.once('exit', stopWithParent);
  const exited = once(child, 'exit').finally(() => process.off('exit', stopWithParent));

  async function terminateWith(signal) {
    child.kill(signal);
    await exited;
  }

  const listeningPort = await Promise.race([
    readListeningPort(child.stdout),
    exited.then(([exitCode, signal]) => {
      throw new Error(`${BINARY_NAME} exited with ${exitCode ?? signal} during startup`);
    }),
  ]);
  return {
    url: `http://127.0.0.1:${listeningPort}`,
    pid: child.pid,
    stop: () => terminateWith('SIGTERM'),
    kill: () => terminateWith('SIGKILL'),
  };
}

/** Asks cargo, because CARGO_TARGET_DIR or its configuration can move the target directory. */
function getBinaryPath(release) {
  const metadata = execFileSync('cargo', ['metadata', '--no-deps', '--format-version=1'], {
    cwd: SERVER_DIRECTORY,
  });
  const targetDirectory = JSON.parse(metadata).target_directory;
  return path.join(targetDirectory, release ? 'release' : 'debug', BINARY_NAME);
}

/** Keeps reading after it resolves, to forward the entries above the info level. */
function readListeningPort(logStream) {
  return new Promise((resolve) => {
    createInterface({ input: logStream }).on('line', (line) => {
      const { level, message, address } = JSON.parse(line);
      if (message === 'listening') resolve(address.split(':').at(-1));
      if (level !== 'INFO') console.error(line);
    });
  });
}
