import { BrowserPdfView } from './BrowserPdfView.jsx';
import { openDirectory } from './directory.js';
import { createPickers } from './pickers.js';

export const createDocumentAdapters = ({ phoneId, permissions }) => ({
  pickers: createPickers(permissions),
  openDirectory: (userId, retention) => openDirectory(`phone-${phoneId}/${userId}/${retention}/`),
  PdfView: BrowserPdfView,
});
