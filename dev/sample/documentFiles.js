import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

const LINE_WIDTHS = [860, 790, 900, 640, 880, 830, 560];

const drawText = (x, y, size, text) =>
  `<text x="${x}" y="${y}" font-family="sans-serif" font-size="${size}" fill="#10282d">${text}</text>`;

const drawLines = (x, y, count, scale = 1) =>
  Array.from({ length: count }, (_item, index) => {
    const width = LINE_WIDTHS[index % LINE_WIDTHS.length] * scale;
    return `<path d="M${x} ${y + index * 56}h${width}" stroke="#52666a" stroke-width="12" stroke-dasharray="70 14 38 14 96 14"/>`;
  }).join('');

const renderSvg = (width, height, content) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`
    )
  );

/** Returns a JPEG of a printed page, 1200 by 1600 pixels. */
export const createPageJpeg = (title = 'Transcript', subtitle = '') =>
  renderSvg(
    1200,
    1600,
    `<rect width="1200" height="1600" fill="#fbfaf5"/>
    ${drawText(130, 190, 60, title)}${drawText(130, 270, 40, subtitle)}${drawLines(130, 390, 19)}`
  )
    .jpeg()
    .toBuffer();

/** Returns JPEGs of the front and back of an identity card. */
export function createIdCardJpegs({ legalName, dob }) {
  const card = `<rect width="1400" height="940" fill="#3b3835"/>
    <rect x="60" y="60" width="1280" height="820" rx="48" fill="#eef1e6"/>`;
  const front = `${drawText(120, 170, 54, 'SAMPLE IDENTIFICATION CARD')}
    <rect x="120" y="230" width="380" height="500" rx="20" fill="#b7c5ce"/>
    <circle cx="310" cy="420" r="100" fill="#6d8391"/>
    <path d="M150 730a160 180 0 0 1 320 0z" fill="#6d8391"/>
    ${drawText(560, 310, 64, legalName)}${drawText(560, 400, 48, `Born ${dob}`)}
    ${drawLines(560, 490, 5, 0.75)}`;
  const back = `<rect x="60" y="150" width="1280" height="130" fill="#10282d"/>${drawLines(130, 380, 8)}`;
  return Promise.all(
    [front, back].map((side) =>
      renderSvg(1400, 940, card + side)
        .jpeg()
        .toBuffer()
    )
  );
}

export async function createPdf({ title = 'Transcript', lines = [], pageCount = 1 } = {}) {
  const document = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const page = document.addPage([612, 792]);
    page.drawText(title, { x: 64, y: 700, size: 26 });
    page.drawText(lines.join('\n'), { x: 64, y: 650, size: 15, lineHeight: 30 });
    page.drawText(`Page ${pageNumber} of ${pageCount}`, { x: 64, y: 56, size: 11 });
  }
  return Buffer.from(await document.save());
}

/** Returns the body of POST /documents. A file is a Buffer, or a File for a chosen name and type. */
export function buildUploadForm(files, fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  for (const file of files) {
    form.append('file', file instanceof File ? file : new File([file], 'scan'));
  }
  return form;
}

export async function getChecklistItem(applicant, type) {
  const { items } = await applicant.api.get('/documents');
  return items.find((item) => item.requirement.type === type);
}
