import { createAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getElapsedMs } from '../utils/clock';
import { AppError } from '../utils/errors';
import { PERSISTED_FIELDS, SAVE_INTERVALS_MS, STATE_VERSION } from './persistedFields';

const SLICE_NAMES = Object.keys(PERSISTED_FIELDS);

/** The payload maps slice names to their stored fields. */
export const stateRestored = createAction('persistence/stateRestored');

function getStorageKey(sliceName) {
  return `koban.state.${sliceName}`;
}

/**
 * Stores each slice's persisted fields under its own key. Unlike redux-persist, it reports a failed write to the
 * caller, which must not broadcast a transaction that was not stored, and never overwrites data after a failed read.
 */
export function createPersistence({ store, storage }) {
  const storedFields = {};
  const savedAt = {};
  let restorePromise = null;
  let lastSave = Promise.resolve();

  async function readSlice(sliceName) {
    const key = getStorageKey(sliceName);
    const text = await storage.getItem(key);
    if (text === null) return;
    let record;
    try {
      record = JSON.parse(text);
    } catch {
      // Retrying cannot repair the record, and it must not keep the user from their keys.
      await storage.setItem(`${key}.corrupt`, text);
      return;
    }
    if (record.version > STATE_VERSION) {
      throw new AppError(
        'unsupported_state_version',
        'Your data was saved by a newer Koban. Update the app to open it.',
      );
    }
    storedFields[sliceName] = record.fields;
  }

  async function readState() {
    try {
      await Promise.all(SLICE_NAMES.map(readSlice));
    } catch (error) {
      restorePromise = null;
      throw error;
    }
    store.dispatch(stateRestored({ ...storedFields }));
  }

  /** Loads the stored state once. After a rejection, the next call tries again. */
  function restoreState() {
    restorePromise ??= readState();
    return restorePromise;
  }

  async function writeSlice(sliceName) {
    const sliceState = store.getState()[sliceName];
    const fields = Object.fromEntries(PERSISTED_FIELDS[sliceName].map(field => [field, sliceState[field]]));
    if (shallowEqual(fields, storedFields[sliceName])) return;
    await storage.setItem(getStorageKey(sliceName), JSON.stringify({ version: STATE_VERSION, fields }));
    // The first write holds the initial state, so it does not start the slice's save interval.
    if (sliceName in storedFields) savedAt[sliceName] = Date.now();
    storedFields[sliceName] = fields;
  }

  function isSaveDue(sliceName) {
    return getElapsedMs(savedAt[sliceName] ?? 0, Date.now()) >= (SAVE_INTERVALS_MS[sliceName] ?? 0);
  }

  async function writeSlices(sliceNames, previousSave) {
    await Promise.allSettled([previousSave]);
    await restoreState();
    for (const sliceName of sliceNames) {
      await writeSlice(sliceName);
    }
  }

  /** Writes those of `sliceNames` that have changed, after any save in progress. Rejects if a write fails. */
  function saveState(sliceNames = SLICE_NAMES) {
    lastSave = writeSlices(sliceNames, lastSave);
    return lastSave;
  }

  /** Saves after every store update until the returned function is called. A failed write is retried on the next one. */
  function startAutoSave(onError) {
    return store.subscribe(() => saveState(SLICE_NAMES.filter(isSaveDue)).catch(onError));
  }

  return { restore: restoreState, save: saveState, startAutoSave };
}
