import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const LOWEST_PRIORITY = '19';
const COMMAND_NOT_FOUND_STATUS = 127;
const MAX_LOG_BYTES = 64 * 1024 * 1024;
const ERROR_LINE_COUNT = 6;

function describeFailure(error) {
  if (error.code === COMMAND_NOT_FOUND_STATUS) return 'povray is not on PATH: install POV-Ray 3.7';
  const log = error.stderr || error.message;
  return `povray failed:\n${log.trim().split('\n').slice(-ERROR_LINE_COUNT).join('\n')}`;
}

/** Renders `sceneText` in `directory` on one thread at the lowest priority; returns the PNG's path. */
export async function runPovray({ directory, name, sceneText, size, options }) {
  await writeFile(path.join(directory, `${name}.pov`), sceneText);
  const povrayArguments = [
    `+I${name}.pov`,
    `+O${name}.png`,
    `+W${size}`,
    `+H${size}`,
    '-D',
    '-V',
    '+WT1',
    ...options,
  ];
  try {
    await promisify(execFile)('nice', ['-n', LOWEST_PRIORITY, 'povray', ...povrayArguments], {
      cwd: directory,
      maxBuffer: MAX_LOG_BYTES,
    });
  } catch (error) {
    throw new Error(describeFailure(error), { cause: error });
  }
  return path.join(directory, `${name}.png`);
}
