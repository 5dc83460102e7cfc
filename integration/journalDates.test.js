// Runs under node:test because a Jest test cannot change the process's time zone.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { endOfDay, startOfDay } from 'date-fns';

import { formatDay } from '../src/domain/dateText.js';
import { replaceLocalDay } from '../src/domain/journal.js';
import { createTestServices } from '../testing/createTestServices.js';
import { launchStores } from '../testing/launchStores.js';
import { saveNote } from './support/devices.js';

for (const [timeZone, now] of [
  ['Etc/GMT+8', '2026-07-20T00:05:00-08:00'],
  ['Etc/GMT+8', '2026-07-20T23:55:00-08:00'],
  ['Etc/GMT-13', '2026-07-20T00:05:00+13:00'],
  ['Etc/GMT-13', '2026-07-20T23:55:00+13:00'],
]) {
  describe(`at ${now}`, () => {
    /** Picks both ends of the day, as a date picker can return either; returns the feed's days. */
    async function saveJulyDay(dayOfMonth) {
      process.env.TZ = timeZone;
      const app = await launchStores(createTestServices({ getTime: () => Date.parse(now) }));
      const date = new Date(2026, 6, dayOfMonth);
      for (const pickedDate of [startOfDay(date), endOfDay(date)]) {
        await saveNote(app, '', { occurredAt: replaceLocalDay(Date.parse(now), pickedDate) });
      }
      const entries = await app.user.readJournalEntries();
      return entries.map((entry) => formatDay(entry.occurredAt, Date.parse(now)));
    }

    test('17 July stays 17 July', async () => {
      assert.deepEqual(await saveJulyDay(17), Array(2).fill('Friday 17 July 2026'));
    });

    test('today is accepted', async () => {
      assert.deepEqual(await saveJulyDay(20), ['Today', 'Today']);
    });

    test('tomorrow is refused', async () => {
      assert.deepEqual(await saveJulyDay(21), []);
    });
  });
}
