import { readFile, writeFile } from 'node:fs/promises';
import { XMLParser } from 'fast-xml-parser';
import sharp from 'sharp';

// Renders the app icons and launch images of both platforms from assets/brand/mark.svg.

const BRAND_COLOR = '#0A6A74';
const MARK_SIZE = 48;
const ICON_SIZE = 76;
// An adaptive icon is 108 units wide, of which every mask shows a centered circle of 66.
const ADAPTIVE_ICON_SIZE = 108;
const LAUNCH_MARK_POINTS = 120;
const LAUNCHER_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Larkway/Images.xcassets';

const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
const polygons = parser.parse(await readFile('assets/brand/mark.svg')).svg.polygon;

function renderMark({ canvasSize, pixelSize, background = '' }) {
  const offset = (canvasSize - MARK_SIZE) / 2;
  const shapes = polygons.map(
    ({ points, opacity = 1 }) => `<polygon points="${points}" opacity="${opacity}"/>`
  );
  const svg = `
    <svg width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${canvasSize} ${canvasSize}">
      ${background}<g fill="white" transform="translate(${offset} ${offset})">${shapes.join('')}</g>
    </svg>`;
  return sharp(Buffer.from(svg.trim()));
}

function renderIcon(pixelSize, cornerRadius) {
  const background = `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${BRAND_COLOR}"/>`;
  return renderMark({ canvasSize: ICON_SIZE, pixelSize, background });
}

function writeVectorDrawable(name, { canvasSize, dpSize }) {
  const offset = (canvasSize - MARK_SIZE) / 2;
  const paths = polygons.map(
    ({ points, opacity = 1 }) =>
      `        <path android:fillColor="#FFFFFF" android:fillAlpha="${Number(opacity)}" android:pathData="M${points.replaceAll(' ', 'L')}Z" />`
  );
  const xml = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dpSize}dp" android:height="${dpSize}dp"
    android:viewportWidth="${canvasSize}" android:viewportHeight="${canvasSize}">
    <group android:translateX="${offset}" android:translateY="${offset}">
${paths.join('\n')}
    </group>
</vector>
`;
  return writeFile(`${ANDROID_DIRECTORY}/drawable/${name}.xml`, xml);
}

await writeVectorDrawable('ic_launcher_foreground', {
  canvasSize: ADAPTIVE_ICON_SIZE,
  dpSize: ADAPTIVE_ICON_SIZE,
});
await writeVectorDrawable('ic_notification', { canvasSize: MARK_SIZE, dpSize: 24 });
for (const [density, pixelSize] of Object.entries(LAUNCHER_PIXELS)) {
  await renderIcon(pixelSize, 16).toFile(`${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher.png`);
}

// The App Store refuses an icon that has an alpha channel.
await renderIcon(1024, 0).removeAlpha().toFile(`${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);
for (const scale of [2, 3]) {
  const image = renderMark({ canvasSize: MARK_SIZE, pixelSize: LAUNCH_MARK_POINTS * scale });
  await image.toFile(`${IOS_DIRECTORY}/LaunchMark.imageset/LaunchMark@${scale}x.png`);
}
