import { io } from 'socket.io-client';
import { BrowserDatePicker } from './BrowserDatePicker.jsx';
import { connectivity } from './connectivity.js';
import { links } from './links.js';
import { locale } from './locale.js';
import { createPermissions } from './permissions.js';
import { createKeychain, createStorage } from './storage.js';
import { createDocumentAdapters } from './documents/index.js';
import { createNotificationAdapters } from './notifications/index.js';
import { createMediaAdapters } from './media/index.js';

/** Browser stand-ins for the phone's adapters. Each `phoneId` has its own storage. */
export function createBrowserDevice(phoneId) {
  const permissions = createPermissions();
  return {
    httpAdapter: 'xhr',
    createSocket: io,
    keychain: createKeychain(phoneId),
    storage: createStorage(phoneId),
    connectivity,
    locale,
    links,
    permissions,
    clipboard: { writeText: (text) => navigator.clipboard.writeText(text) },
    ...createDocumentAdapters({ phoneId, permissions }),
    ...createNotificationAdapters({ phoneId }),
    ...createMediaAdapters(),
    screenReader: {
      // A browser cannot detect a screen reader.
      subscribe(onChange) {
        onChange(false);
        return () => {};
      },
    },
    DatePicker: BrowserDatePicker,
  };
}
