import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildRelease } from '../testing/buildRelease.js';
import { describeEachBackend } from './support/contract.js';

describeEachBackend(({ getBackend, sendRequest }) => {
  test('the catalog and its photos need no token', async () => {
    const backend = getBackend();
    const release = buildRelease({ release: 2, recipes: [{ name: 'Gimlet' }] });
    await backend.catalog.publishRelease(release);
    await backend.catalog.publishFile('photos/gimlet.jpg', 'photo bytes');

    assert.deepEqual((await sendRequest('GET', '/catalog/meta')).body, release.meta);
    assert.deepEqual((await sendRequest('GET', '/catalog/release/2')).body, release);
    assert.equal((await sendRequest('GET', '/catalog/release/3')).body.code, 'not_found');
    assert.equal(await (await fetch(`${backend.url}/photos/gimlet.jpg`)).text(), 'photo bytes');
  });
});
