import path from 'node:path';
import sharp from 'sharp';
import { writeFileAtomically } from '../../catalog/files.js';

const CAPTION_HEIGHT = 20;
const CAPTION_FONT_SIZE = 13;
const SHEET_QUALITY = 88;

function createCaption(text, width) {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${CAPTION_HEIGHT}">
      <text x="50%" y="${CAPTION_FONT_SIZE + 1}" text-anchor="middle" font-family="sans-serif"
        font-size="${CAPTION_FONT_SIZE}">${escapedText}</text>
    </svg>`,
  );
}

async function createSheet(picturePaths, { tileSize, columnCount }) {
  const cellHeight = tileSize + CAPTION_HEIGHT;
  const layers = [];
  for (const [index, picturePath] of picturePaths.entries()) {
    const left = (index % columnCount) * tileSize;
    const top = Math.floor(index / columnCount) * cellHeight;
    layers.push(
      { input: await sharp(picturePath).resize(tileSize, tileSize).png().toBuffer(), left, top },
      { input: createCaption(path.parse(picturePath).name, tileSize), left, top: top + tileSize },
    );
  }
  const width = columnCount * tileSize;
  const height = Math.ceil(picturePaths.length / columnCount) * cellHeight;
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .composite(layers)
    .jpeg({ quality: SHEET_QUALITY })
    .toBuffer();
}

/** Writes captioned grids to `<pathPrefix>-01.jpg` and so on, and returns their paths. */
export async function writeContactSheets({
  picturePaths,
  pathPrefix,
  tileSize,
  columnCount,
  rowCount,
}) {
  const tileCount = columnCount * rowCount;
  const sheetPaths = [];
  for (let start = 0; start < picturePaths.length; start += tileCount) {
    const sheetPath = `${pathPrefix}-${String(sheetPaths.length + 1).padStart(2, '0')}.jpg`;
    const sheet = await createSheet(picturePaths.slice(start, start + tileCount), {
      tileSize,
      columnCount,
    });
    await writeFileAtomically(sheetPath, sheet);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
