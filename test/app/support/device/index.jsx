import { View } from 'react-native';
import { createDocumentAdapters } from './documents.js';
import { createNotificationAdapters } from './notifications.js';
import { createMediaAdapters } from './media.js';

function createMemoryStorage() {
  const values = new Map();
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

function createMemoryKeychain() {
  let storedSecret = null;
  return {
    read: async () => storedSecret,
    async write(secret) {
      storedSecret = secret;
    },
    async clear() {
      storedSecret = null;
    },
  };
}

/** `emit(value)` calls the subscriber. A new subscriber first receives the latest value, if any. */
function createSubscribable(latestValue) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      if (latestValue !== undefined) listener(latestValue);
      return () => listeners.delete(listener);
    },
    emit(value) {
      latestValue = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export const createTestDevice = () => ({
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
  keychain: createMemoryKeychain(),
  storage: createMemoryStorage(),
  connectivity: createSubscribable(true),
  locale: {
    read: () => ({
      languageCode: 'en',
      timeZone: 'America/New_York',
      uses24HourClock: false,
      firstWeekday: 0,
    }),
  },
  links: { ...createSubscribable(), openUrl: jest.fn() },
  permissions: {
    check: jest.fn(async () => true),
    request: jest.fn(async () => true),
    openSettings: jest.fn(),
  },
  clipboard: { writeText: jest.fn() },
  ...createDocumentAdapters(),
  ...createNotificationAdapters(),
  ...createMediaAdapters(),
  screenReader: createSubscribable(false),
  DatePicker: (pickerProps) => <View testID="date-picker" {...pickerProps} />,
});
