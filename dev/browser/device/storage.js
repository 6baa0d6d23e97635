export function createStorage(phoneId) {
  const prefix = `phone-${phoneId}/storage/`;
  return {
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    getMany: async (keys) =>
      Object.fromEntries(keys.map((key) => [key, localStorage.getItem(prefix + key)])),
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => localStorage.setItem(prefix + key, value)),
    removeMany: async (keys) => keys.forEach((key) => localStorage.removeItem(prefix + key)),
  };
}

export function createKeychain(phoneId) {
  const key = `phone-${phoneId}/keychain`;
  return {
    read: async () => localStorage.getItem(key),
    write: async (secret) => localStorage.setItem(key, secret),
    clear: async () => localStorage.removeItem(key),
  };
}
