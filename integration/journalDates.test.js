// Runs under node:test because a Jest test cannot change the process's time zone.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { endOfDay, format, startOfDay } from 'date-fns';

import { createTestServices } from '../testing/createTestServices.js';
import { launchStores } from '../testing/launchStores.js';
import { saveNote } from './support/devices.js';

for (const [timeZone, now] of [
  ['Etc/GMT+8', '2026-07-20T00:05:00-08:00'],
  ['Etc/GMT+8', '2026-07-20T23:55:00-08:00'],
  ['Etc/GMT-13', '2026-07-20T00:05:00+13:00'],
  ['Etc/GMT-13', '2026-07-20T23:55:00+13:00'],
]) {
  test(`at ${now}, 17 July stays 17 July, today is accepted and tomorrow is not`, async () => {
    process.env.TZ = timeZone;
    const app = await launchStores(createTestServices({ getTime: () => Date.parse(now) }));

    async function saveAndReadDay(date) {
      const id = await saveNote(app, '', { occurredAt: date.getTime() });
      return id && format((await app.user.readJournalEntries())[0].occurredAt, 'd MMMM');
    }

    // A date picker can return either end of the chosen day.
    for (const pickDay of [startOfDay, endOfDay]) {
      assert.equal(await saveAndReadDay(pickDay(new Date(2026, 6, 17))), '17 July');
      assert.equal(await saveAndReadDay(pickDay(new Date(2026, 6, 20))), '20 July');
      assert.equal(await saveAndReadDay(pickDay(new Date(2026, 6, 21))), false);
    }
  });
}
