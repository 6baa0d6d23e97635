import { createElement } from 'react';
import { View } from 'react-native';

const JPEG_HEADER = '\xff\xd8\xff\xe0';

/** Returns a picker's result. Its URI carries what the directory will measure. */
export const createPickedFile = ({
  name = null,
  header = JPEG_HEADER,
  sizeBytes = 500_000,
} = {}) => ({
  name,
  uri: JSON.stringify({ header, sizeBytes }),
});

function createMemoryDirectory() {
  const names = new Set();
  return {
    async importFile(name, pickedUri) {
      names.add(name);
      return JSON.parse(pickedUri);
    },
    findUri: async (name) => (names.has(name) ? `file:///${name}` : null),
    findFormPart: async (name) => (names.has(name) ? name : null),
    async downloadFile(name) {
      names.add(name);
      return 200;
    },
    listNames: async () => [...names],
    removeFile: async (name) => names.delete(name),
    removeAll: async () => names.clear(),
  };
}

export function createDocumentAdapters() {
  const directories = {};
  const createPicker = () => jest.fn(async () => [createPickedFile()]);
  return {
    pickers: {
      takePhoto: createPicker(),
      choosePhotos: createPicker(),
      chooseFile: createPicker(),
    },
    openDirectory: (userId, retention) =>
      (directories[`${userId}/${retention}`] ??= createMemoryDirectory()),
    PdfView: ({ label }) => createElement(View, { 'testID': 'pdf-view', 'aria-label': label }),
  };
}
