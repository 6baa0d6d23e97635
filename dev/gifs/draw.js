// Draws the GIF catalog: `npm run gifs`. The files that it writes are committed.
import { copyFile, mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { GIF_SIZE, GIFS } from '@larkway/domain/gifs';
import sharp from 'sharp';
import { transformShape } from './motion.js';
import { SCENES } from './scenes.js';

const resolvePath = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

const SERVER_DIRECTORY = resolvePath('server/features/messaging/gifs');
const BUNDLE_DIRECTORY = resolvePath('assets/gifs');
// Android names a resource by its path without the extension, so stills need their own directory.
const BUNDLE_STILLS_DIRECTORY = join(BUNDLE_DIRECTORY, 'stills');
const FONT_FILE = resolvePath('assets/fonts/BricolageGrotesque-Bold.ttf');

const FRAME_COUNT = 12;
const FRAME_DELAY_MS = 100;
const STILL_FRAME_INDEX = 4;
const COLOR_COUNT = 32;
const LETTERING = { centerY: 218, maxWidth: 264, fontSize: 40, renderSize: 120 };

/** Returns `text` as an SVG image, because SVG text cannot load a font file. */
async function renderLettering(text, color) {
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${color}">${text}</span>`,
      font: `Bricolage Grotesque Bold ${LETTERING.renderSize}`,
      fontfile: FONT_FILE,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const scale = Math.min(LETTERING.fontSize / LETTERING.renderSize, LETTERING.maxWidth / width);
  const bounds = `x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}"`;
  const image = `<image ${bounds} href="data:image/png;base64,${data.toString('base64')}"/>`;
  return transformShape({ x: GIF_SIZE.width / 2, y: LETTERING.centerY, scale }, image);
}

function renderFrame(scene, lettering, phase) {
  const { width, height } = GIF_SIZE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="${width}" height="${height}" fill="${scene.background}"/>
    ${scene.drawLayers(phase).flat().join('')}${lettering}
  </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().png().toBuffer();
}

async function writeGif({ id, design, title }) {
  const scene = SCENES[design];
  const lettering = await renderLettering(title, scene.textColor);
  const frames = await Promise.all(
    Array.from({ length: FRAME_COUNT }, (_, index) =>
      renderFrame(scene, lettering, index / FRAME_COUNT)
    )
  );
  await sharp(frames, { join: { animated: true } })
    .gif({
      delay: frames.map(() => FRAME_DELAY_MS),
      loop: 0,
      colors: COLOR_COUNT,
      dither: 0,
      effort: 10,
      interFrameMaxError: 4,
    })
    .toFile(join(SERVER_DIRECTORY, `${id}.gif`));
  await sharp(frames[STILL_FRAME_INDEX])
    .png({ palette: true, dither: 0 })
    .toFile(join(SERVER_DIRECTORY, `${id}.png`));
}

await mkdir(SERVER_DIRECTORY, { recursive: true });
for (const gif of GIFS) await writeGif(gif);
const bundledFileNames = await readdir(BUNDLE_DIRECTORY);
for (const { id } of GIFS.filter((gif) => bundledFileNames.includes(`${gif.id}.gif`))) {
  await copyFile(join(SERVER_DIRECTORY, `${id}.gif`), join(BUNDLE_DIRECTORY, `${id}.gif`));
  await copyFile(join(SERVER_DIRECTORY, `${id}.png`), join(BUNDLE_STILLS_DIRECTORY, `${id}.png`));
}
