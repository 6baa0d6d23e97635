import { initialWindowMetrics } from 'react-native-safe-area-context';
import { io } from 'socket.io-client';
import { clipboard } from './clipboard.js';
import { createConnectivity } from './connectivity.js';
import { keychain } from './keychain.js';
import { links } from './links.js';
import { locale } from './locale.js';
import { permissions } from './permissions.js';
import { PhoneDatePicker } from './PhoneDatePicker.jsx';
import { screenReader } from './screenReader.js';
import { SERVER_URL } from './serverUrl.js';
import { storage } from './storage.js';
import { createDocumentAdapters } from './documents/index.js';
import { createNotificationAdapters } from './notifications/index.js';
import { createMediaAdapters } from './media/index.js';

export const createPhoneDevice = () => ({
  initialWindowMetrics,
  httpAdapter: 'xhr',
  createSocket: io,
  keychain,
  storage,
  connectivity: createConnectivity(SERVER_URL),
  locale,
  links,
  permissions,
  clipboard,
  screenReader,
  ...createDocumentAdapters(),
  ...createNotificationAdapters(),
  ...createMediaAdapters(),
  DatePicker: PhoneDatePicker,
});
