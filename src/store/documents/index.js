import { combineCleanups } from '../../utils/cleanup.js';
import { removeDirectory, startFileCleanup } from './localFiles.js';
import { startSender } from './sender.js';
import { uploadProgressSlice, uploadsSlice } from './uploads.js';

export const documentsModule = {
  slices: { draft: [uploadsSlice], memory: [uploadProgressSlice] },
  start: (store, services) =>
    combineCleanups([startSender(store, services), startFileCleanup(store, services)]),
  clear: {
    cache: (services) => removeDirectory(services, 'cache'),
    draft: (services) => removeDirectory(services, 'draft'),
  },
};
