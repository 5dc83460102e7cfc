import { z } from 'zod';

import { UNITS } from '../domain/amounts.js';
import { createTaskQueue } from './taskQueue.js';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  // A copy of the synced unit; it applies while the device has no settings row.
  unit: z.enum(UNITS).catch('oz'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  recentRecipeIds: z.array(z.string()).catch([]),
  // The last two releases whose changes the Book tab showed.
  seenRelease: z.int().nullable().catch(null),
  previousSeenRelease: z.int().nullable().catch(null),
  isPhotoModeChosenHere: z.boolean().catch(false),
  isPhotoDownloadPaused: z.boolean().catch(false),
  lastUpdateCheckAt: z.number().nullable().catch(null),
});

async function readPreferences(keyValueStorage) {
  try {
    return preferencesSchema.parse(
      JSON.parse((await keyValueStorage.getItem(STORAGE_KEY)) ?? '{}'),
    );
  } catch (error) {
    // Preferences hold none of the user's records, so unreadable ones must not stop the launch.
    console.error(error);
    return preferencesSchema.parse({});
  }
}

/** Loads the per-device values, which are not synced or backed up. */
export async function loadPreferences(keyValueStorage) {
  const enqueueTask = createTaskQueue();
  let values = await readPreferences(keyValueStorage);
  return {
    getValues: () => values,

    /** Stores `getChanges(current values)`; the values change only if the write succeeds. */
    updateValues: (getChanges) =>
      enqueueTask(async () => {
        const nextValues = { ...values, ...getChanges(values) };
        await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(nextValues));
        values = nextValues;
      }),
  };
}
