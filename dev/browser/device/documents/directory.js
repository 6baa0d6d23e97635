import { FILE_HEADER_BYTES } from '@larkway/domain/documentFiles';
import { del, delMany, get, keys, set } from 'idb-keyval';

/** A directory in IndexedDB: the blobs whose keys start with `prefix`. */
export function openDirectory(prefix) {
  const listKeys = async () => (await keys()).filter((key) => key.startsWith(prefix));

  return {
    async importFile(name, pickedUri) {
      const response = await fetch(pickedUri);
      const bytes = new Uint8Array(await response.arrayBuffer());
      URL.revokeObjectURL(pickedUri);
      // An image is recognized by its bytes, but the PDF viewer needs the type.
      await set(prefix + name, new Blob([bytes], { type: 'application/pdf' }));
      const header = String.fromCharCode(...bytes.subarray(0, FILE_HEADER_BYTES));
      return { sizeBytes: bytes.length, header };
    },

    async findUri(name) {
      const blob = await get(prefix + name);
      return blob ? URL.createObjectURL(blob) : null;
    },

    async findFormPart(name, type) {
      const blob = await get(prefix + name);
      return blob ? new File([blob], name, { type }) : null;
    },

    async downloadFile(name, url, headers) {
      try {
        const response = await fetch(url, { headers });
        if (response.ok) await set(prefix + name, await response.blob());
        return response.status;
      } catch {
        throw { code: 'network' };
      }
    },

    listNames: async () => (await listKeys()).map((key) => key.slice(prefix.length)),
    removeFile: (name) => del(prefix + name),
    removeAll: async () => delMany(await listKeys()),
  };
}
