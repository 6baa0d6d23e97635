import { pressButton } from './actions.js';

export const getDocumentRow = (page, type) =>
  page.getByTestId(`document-${type}`).and(page.locator(':not([aria-hidden="true"] *)'));

export const pressDocumentRow = (page, type) =>
  getDocumentRow(page, type).getByRole('button').first().click();

/** Presses the sheet's option `optionName` and answers the picker with `buffers`. */
export async function pickFiles(page, optionName, buffers) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, optionName);
  const files = buffers.map((buffer) => ({
    name: 'scan',
    mimeType: 'application/octet-stream',
    buffer,
  }));
  await (await chooser).setFiles(files);
}

export const pressSend = (page) => page.getByTestId('send-document').click();
