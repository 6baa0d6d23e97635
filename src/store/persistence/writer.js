/** Serializes writes to `storage`. Values queued during a write are merged into the next one. */
export function createStorageWriter(storage) {
  let pendingValues = new Map();
  let lastWrite = Promise.resolve();

  async function writePendingValues() {
    if (pendingValues.size === 0) return;
    const values = pendingValues;
    pendingValues = new Map();
    try {
      await storage.setMany(
        Object.fromEntries([...values].map(([key, value]) => [key, JSON.stringify(value)]))
      );
    } catch (error) {
      pendingValues = new Map([...values, ...pendingValues]);
      throw error;
    }
  }

  /** Resolves once every queued value is stored. Rejects if storage fails, as on a full disk. */
  function flush() {
    lastWrite = lastWrite.then(writePendingValues, writePendingValues);
    return lastWrite;
  }

  function enqueueWrite(key, value) {
    pendingValues.set(key, value);
    // A failed value stays queued for the next flush.
    flush().catch(() => {});
  }

  return { enqueueWrite, flush };
}
