import assert from 'node:assert/strict';
import { test } from 'node:test';

import { mapWithProgress } from '../progress.js';

async function collectProgressLines(context, durationMs) {
  let currentTime = 0;
  context.mock.method(performance, 'now', () => currentTime);
  const lines = [];
  context.mock.method(console, 'error', (line) => lines.push(line));
  await mapWithProgress('Publishing photos', ['a', 'b', 'c'], () => {
    currentTime = durationMs;
  });
  return lines;
}

test('a long step reports its progress', async (context) => {
  assert.deepEqual(await collectProgressLines(context, 3000), ['Publishing photos: 1 of 3']);
});

test('a short step prints nothing', async (context) => {
  assert.deepEqual(await collectProgressLines(context, 100), []);
});
