// Storage format 1. Retention classes: 'device' belongs to no account, 'cache' is removed when the
// session ends, and 'draft' is removed only when the account is deleted.

export const getKeyPrefix = (userId, retention) =>
  retention === 'device' ? 'v1/device/' : `v1/account/${userId}/${retention}/`;

const listKeys = async (storage, prefix) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** Returns the parsed values under `prefix`, by the rest of their key. */
export async function readEntries(storage, prefix) {
  const keys = await listKeys(storage, prefix);
  const values = await storage.getMany(keys);
  return Object.fromEntries(keys.map((key) => [key.slice(prefix.length), JSON.parse(values[key])]));
}

export async function removeEntries(storage, prefix) {
  await storage.removeMany(await listKeys(storage, prefix));
}
