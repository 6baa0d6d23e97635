import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { PDF_TYPE } from '@larkway/domain/documentFiles';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PHOTO_EDGE_PIXELS, PHOTO_QUALITY } from '../../../constants/documents.js';
import { permissions } from '../permissions.js';

// Longer than the system's dismissal animation.
const IOS_DISMISSAL_DELAY_MS = 600;

// iOS converts HEIC to JPEG only when it re-encodes, which these options force.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_EDGE_PIXELS,
  maxHeight: PHOTO_EDGE_PIXELS,
  quality: PHOTO_QUALITY,
  assetRepresentationMode: 'compatible',
};

function readPhotoResponse({ errorCode, assets = [] }, deniedCode) {
  if (errorCode === 'permission') throw { code: deniedCode };
  if (errorCode === 'camera_unavailable') throw { code: errorCode };
  if (errorCode) throw { code: 'file_unreadable' };
  // The library's file names are random, so they are dropped.
  return assets.map(({ uri }) => ({ uri, name: null }));
}

async function copyPickedFile({ uri, name, isVirtual }) {
  const [copy] = await keepLocalCopy({
    destination: 'cachesDirectory',
    files: [{ uri, fileName: 'picked', ...(isVirtual && { convertVirtualFileToType: PDF_TYPE }) }],
  });
  if (copy.status !== 'success') throw new Error(copy.copyError);
  return { uri: copy.localUri, name };
}

export const pickers = {
  async takePhoto() {
    if (!(await permissions.request('camera'))) throw { code: 'camera_denied' };
    return readPhotoResponse(await launchCamera(PHOTO_OPTIONS), 'camera_denied');
  },

  async choosePhotos(maxCount) {
    const response = await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: maxCount });
    // On iOS the library resolves before its picker has closed. A modal below the picker that
    // unmounts in that time can stay on screen.
    if (Platform.OS === 'ios' && response.assets) {
      await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DELAY_MS));
    }
    return readPhotoResponse(response, 'photos_denied');
  },

  async chooseFile() {
    try {
      const [file] = await pick({ type: [types.pdf, types.images], allowVirtualFiles: true });
      return [await copyPickedFile(file)];
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return [];
      throw { code: 'file_unreadable' };
    }
  },
};
