/**
 * Creates the writer of the stored slices. redux-remember writes each key separately and never
 * repeats a failed write. This writer stores the keys of one state change in one batch, so that a
 * destination is not stored without its queued write, and keeps them until a batch succeeds.
 */
export function createStorageWriter(storage, onWriteError) {
  let unsavedEntries = {};
  let lastBatch = Promise.resolve();

  async function writeBatch(onError) {
    const entries = unsavedEntries;
    if (Object.keys(entries).length === 0) {
      return;
    }
    unsavedEntries = {};
    try {
      await storage.setMany(entries);
    } catch {
      unsavedEntries = {...entries, ...unsavedEntries};
      onError?.();
    }
  }

  function scheduleBatch(onError) {
    lastBatch = lastBatch.then(() => writeBatch(onError));
  }

  return {
    /** Returns no promise: while redux-remember awaits one, it compares against outdated state. */
    setItem(key, text) {
      unsavedEntries[key] = text;
      scheduleBatch(onWriteError);
    },

    /** Writes what earlier batches failed to write, without reporting the same failure again. */
    retryWrites() {
      scheduleBatch();
    },
  };
}
