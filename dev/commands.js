import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs a program in the repository root and rejects unless it exits with status 0.
 * @param {import('node:child_process').SpawnOptions} [options] `env` extends this process's.
 * @returns {Promise<string | null>} The standard output, if `stdio` pipes it.
 */
export async function runCommand(program, args, { env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  const [[exitCode, signal], output] = await Promise.all([
    once(child, 'exit'),
    child.stdout && text(child.stdout),
  ]);
  if (exitCode !== 0) {
    throw new Error(`${program} ${args.join(' ')} exited with ${exitCode ?? signal}`);
  }
  return output;
}
