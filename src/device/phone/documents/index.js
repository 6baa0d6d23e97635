import { openDirectory } from './directory.js';
import { PhonePdfView } from './PhonePdfView.jsx';
import { pickers } from './pickers.js';

export const createDocumentAdapters = () => ({ pickers, openDirectory, PdfView: PhonePdfView });
