import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import createStaticHandler from 'sirv';

import { ROOT_DIRECTORY, runCommand } from './commands.js';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');

/** Builds the browser preview as a production bundle. */
export function exportPreview() {
  const args = ['expo', 'export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY];
  return runCommand('npx', args, {
    cwd: path.join(ROOT_DIRECTORY, 'dev/preview'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Serves the result of `exportPreview` on a free loopback port. */
export async function servePreview() {
  // A phone has these files on disk, so the browser need not revalidate them.
  const server = createServer(
    createStaticHandler(PREVIEW_DIRECTORY, { single: true, maxAge: 3600 }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

export function findChromium() {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}
