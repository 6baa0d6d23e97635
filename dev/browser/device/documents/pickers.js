import { PHOTO_EDGE_PIXELS, PHOTO_QUALITY } from '../../../../src/constants/documents.js';

const openFileDialog = (attributes) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });

async function scalePhoto(file) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
}

export function createPickers(permissions) {
  async function pickPhotos(permissionName, attributes) {
    if (!(await permissions.request(permissionName))) throw { code: `${permissionName}_denied` };
    const files = await openFileDialog({ accept: 'image/*', ...attributes });
    // Like the phone's library, it hands over a photo that it cannot decode unchanged.
    const photos = await Promise.all(files.map((file) => scalePhoto(file).catch(() => file)));
    return photos.map((photo) => ({ uri: URL.createObjectURL(photo), name: null }));
  }

  return {
    takePhoto: () => pickPhotos('camera', { capture: 'environment' }),
    choosePhotos: (maxCount) => pickPhotos('photos', { multiple: maxCount > 1 }),
    async chooseFile() {
      const files = await openFileDialog({ accept: 'application/pdf,image/*' });
      return files.map((file) => ({ uri: URL.createObjectURL(file), name: file.name }));
    },
  };
}
