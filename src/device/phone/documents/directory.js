import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { FILE_HEADER_BYTES } from '@larkway/domain/documentFiles';
import { REQUEST_TIMEOUT_MS } from '../../../network/http.js';

// The system may empty the cache directory, so unsent pages are kept outside it.
const ROOT_PATHS = { draft: DocumentDirectoryPath, cache: CachesDirectoryPath };

async function removePath(path) {
  if (await exists(path)) await unlink(path);
}

const requestDownload = (options) =>
  new Promise((resolve, reject) => {
    const rejectDownload = () => reject({ code: 'network' });
    downloadFile({
      ...options,
      cacheable: false,
      connectionTimeout: REQUEST_TIMEOUT_MS,
      readTimeout: REQUEST_TIMEOUT_MS,
      // On iOS, an interrupted download that could be resumed calls this and never settles.
      resumable: rejectDownload,
    }).promise.then(resolve, rejectDownload);
  });

// Callers store names, never paths: iOS moves the app's container on each update.
export function openDirectory(userId, retention) {
  const directoryPath = `${ROOT_PATHS[retention]}/documents/${userId}`;
  const getPath = (name) => `${directoryPath}/${name}`;
  const createDirectory = () => mkdir(directoryPath, { NSURLIsExcludedFromBackupKey: true });
  const findUri = async (name) =>
    (await exists(getPath(name))) ? `file://${getPath(name)}` : null;

  return {
    findUri,

    async importFile(name, pickedUri) {
      await createDirectory();
      // The library strips `file://` but does not decode the rest.
      await moveFile(decodeURIComponent(pickedUri), getPath(name));
      const sizeBytes = Number((await stat(getPath(name))).size);
      // On Android, reading an empty file throws.
      const header = sizeBytes > 0 ? await read(getPath(name), FILE_HEADER_BYTES, 0, 'ascii') : '';
      return { sizeBytes, header };
    },

    async findFormPart(name, type) {
      const uri = await findUri(name);
      return uri && { uri, name, type };
    },

    async downloadFile(name, url, headers) {
      await createDirectory();
      const partialPath = getPath(`${name}.partial`);
      const { statusCode } = await requestDownload({ fromUrl: url, toFile: partialPath, headers });
      if (statusCode === 200) await moveFile(partialPath, getPath(name));
      return statusCode;
    },

    listNames: async () => ((await exists(directoryPath)) ? readdir(directoryPath) : []),
    removeFile: (name) => removePath(getPath(name)),
    removeAll: () => removePath(directoryPath),
  };
}
