import { PDFDocument, rgb } from '@cantoo/pdf-lib';
import sharp from 'sharp';

// A letter page in points, measured from its top left corner.
const PAGE = { width: 612, height: 792, margin: 60, bandHeight: 110, valueX: 370, rowHeight: 46 };
const PHOTO_PIXELS_PER_POINT = 2;
const BAND_COLOR = [38, 62, 99];
const INK_COLOR = [16, 40, 45];
const PAPER_COLOR = [251, 250, 245];
const RULE_COLOR = [150, 160, 163];

const CARD = { width: 1400, height: 940 };
const BARCODE_WIDTHS = [6, 14, 4, 9, 4, 16, 7, 11];

/** Returns the `boxes` and `texts` of a page of documentTexts.js, for either renderer. */
function layOutPage({ issuer, title, rows }) {
  const { width, margin, bandHeight, valueX, rowHeight } = PAGE;
  const getBaseline = (index) => bandHeight + (index + 2.5) * rowHeight;
  return {
    boxes: [
      { x: 0, y: 0, width, height: bandHeight, color: BAND_COLOR },
      ...rows.map((_row, index) => ({
        x: margin,
        y: getBaseline(index) + 16,
        width: width - 2 * margin,
        height: 1,
        color: RULE_COLOR,
      })),
    ],
    texts: [
      { text: issuer, x: margin, y: 68, size: 28, color: PAPER_COLOR },
      { text: title, x: margin, y: bandHeight + 58, size: 22 },
      ...rows.flatMap(([label, value], index) => [
        { text: label, x: margin, y: getBaseline(index), size: 15 },
        { text: value, x: valueX, y: getBaseline(index), size: 15 },
      ]),
    ],
  };
}

const drawText = ({ text, x, y, size, color = INK_COLOR }) =>
  `<text x="${x}" y="${y}" font-family="sans-serif" font-size="${size}" fill="rgb(${color})">${text}</text>`;

const drawBox = ({ x, y, width, height, color }) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="rgb(${color})"/>`;

function renderJpeg({ width, height }, scale, elements) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}"
    viewBox="0 0 ${width} ${height}">${elements.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export function renderPageJpeg(page) {
  const { boxes, texts } = layOutPage(page);
  return renderJpeg(PAGE, PHOTO_PIXELS_PER_POINT, [
    drawBox({ ...PAGE, x: 0, y: 0, color: PAPER_COLOR }),
    ...boxes.map(drawBox),
    ...texts.map(drawText),
  ]);
}

export async function renderPdf(pages) {
  const document = await PDFDocument.create();
  const convertColor = (color = INK_COLOR) => rgb(...color.map((channel) => channel / 255));
  for (const { boxes, texts } of pages.map(layOutPage)) {
    const page = document.addPage([PAGE.width, PAGE.height]);
    for (const { y, color, ...box } of boxes) {
      page.drawRectangle({ ...box, y: PAGE.height - y - box.height, color: convertColor(color) });
    }
    for (const { text, y, color, ...options } of texts) {
      page.drawText(text, { ...options, y: PAGE.height - y, color: convertColor(color) });
    }
  }
  return Buffer.from(await document.save());
}

const drawCardField = (x, y, label, value) =>
  drawText({ text: label, x, y, size: 30, color: BAND_COLOR }) +
  drawText({ text: value, x, y: y + 66, size: 58 });

const drawCardFront = ({ legalName, dob }) => `
  <path d="M60 220V108a48 48 0 0 1 48-48h1184a48 48 0 0 1 48 48v112z" fill="rgb(${BAND_COLOR})"/>
  ${drawText({ text: 'SAMPLE IDENTIFICATION CARD', x: 120, y: 162, size: 56, color: PAPER_COLOR })}
  <rect x="120" y="290" width="380" height="500" rx="20" fill="#b7c5ce"/>
  <circle cx="310" cy="480" r="100" fill="#6d8391"/>
  <path d="M150 790a160 180 0 0 1 320 0z" fill="#6d8391"/>
  ${drawCardField(560, 330, 'NAME', legalName)}
  ${drawCardField(560, 510, 'DATE OF BIRTH', dob)}
  ${drawCardField(560, 690, 'NUMBER', `R ${dob.replaceAll('-', '')} 07`)}`;

function drawCardBack() {
  const bars = Array.from({ length: 58 }, (_item, index) =>
    drawBox({
      x: 120 + index * 20,
      y: 600,
      width: BARCODE_WIDTHS[(index * index + (index % 3)) % BARCODE_WIDTHS.length],
      height: 200,
      color: INK_COLOR,
    })
  );
  return `${drawBox({ x: 60, y: 150, width: 1280, height: 150, color: INK_COLOR })}
    ${drawCardField(120, 410, 'ADDRESS', '418 Alder Street, Apt 2, Riverbend')}${bars.join('')}`;
}

/** Returns JPEGs of both sides of an identity card. With `isBackCutOff`, the back leaves the frame. */
export function renderIdCardJpegs(user, { isBackCutOff = false } = {}) {
  const renderSide = (content, transform = '') =>
    renderJpeg(CARD, 1, [
      `<rect width="${CARD.width}" height="${CARD.height}" fill="#3b3835"/><g transform="${transform}">`,
      `<rect x="60" y="60" width="1280" height="820" rx="48" fill="#eef1e6"/>${content}</g>`,
    ]);
  return Promise.all([
    renderSide(drawCardFront(user)),
    renderSide(drawCardBack(), isBackCutOff ? 'translate(330 130) rotate(5)' : undefined),
  ]);
}
