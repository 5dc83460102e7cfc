import { createStore } from 'zustand/vanilla';

import { saveSettings } from '../data/edits/settingsEdits.js';
import { attemptSave } from './failures.js';

const MAX_RECENT_RECIPE_COUNT = 10;

/** `unit` and `photoMode` are synced through the settings row; the other values are per device. */
export function createSettingsStore({ records, snapshot, preferences, noticeStore }) {
  let [settingsRow] = snapshot.rowsByTable.settings;

  const getSyncedValues = () => ({
    unit: settingsRow?.unit ?? preferences.getValues().unit,
    photoMode: settingsRow?.photoMode ?? 'onDemand',
  });

  function deriveState() {
    const { appearance, recentRecipeIds, seenRelease, previousSeenRelease, isPhotoModeChosenHere } =
      preferences.getValues();
    const { unit, photoMode } = getSyncedValues();
    return {
      unit,
      photoMode,
      isPhotoModeChosenHere: isPhotoModeChosenHere && photoMode === 'all',
      appearance,
      recentRecipeIds,
      seenRelease,
      previousSeenRelease,
    };
  }

  const savePreferences = (getChanges) =>
    attemptSave(noticeStore, async () => {
      await preferences.updateValues(getChanges);
      store.setState(deriveState());
    });

  const saveSyncedValues = (changes) =>
    attemptSave(noticeStore, () =>
      records.editRows((editor) => saveSettings(editor, changes, getSyncedValues())),
    );

  const store = createStore(() => ({
    ...deriveState(),
    setUnit: (unit) => saveSyncedValues({ unit }),
    // The preference is stored first, so that subscribers never see this choice as a synced one.
    setPhotoMode: async (photoMode) =>
      (await savePreferences(() => ({ isPhotoModeChosenHere: photoMode === 'all' }))) &&
      saveSyncedValues({ photoMode }),
    setAppearance: (appearance) => savePreferences(() => ({ appearance })),
    markReleaseSeen: (release) =>
      savePreferences(({ seenRelease }) =>
        release === seenRelease ? {} : { seenRelease: release, previousSeenRelease: seenRelease },
      ),
    recordRecipeView: (recipeId) =>
      savePreferences(({ recentRecipeIds }) => ({
        recentRecipeIds: [...new Set([recipeId, ...recentRecipeIds])].slice(
          0,
          MAX_RECENT_RECIPE_COUNT,
        ),
      })),
  }));

  records.subscribe(({ rowsByTable }) => {
    if (!rowsByTable.settings) return;
    const previous = getSyncedValues();
    [settingsRow] = rowsByTable.settings;
    const { unit, photoMode } = getSyncedValues();
    store.setState(deriveState());
    if (unit !== previous.unit) savePreferences(() => ({ unit }));
    if (previous.photoMode === 'all' && photoMode !== 'all') {
      savePreferences(() => ({ isPhotoModeChosenHere: false }));
    }
  });
  return store;
}
