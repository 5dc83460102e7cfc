// A texture's file name is a hash of its content, so the hash of a scene covers its textures.
import sharp from 'sharp';
import { hashContent } from './hash.js';

const CHANNEL_COUNT = 3;
const PNG_OPTIONS = { compressionLevel: 1 };

export function createSvgTexture(svgText) {
  return {
    fileName: `${hashContent(svgText)}.png`,
    encodePng: () => sharp(Buffer.from(svgText)).removeAlpha().png(PNG_OPTIONS).toBuffer(),
  };
}

/** `shadePixel(u, v)` returns sRGB channels in 0..255; v points up. */
export function createPixelTexture(size, shadePixel) {
  const pixels = new Uint8ClampedArray(size * size * CHANNEL_COUNT);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const color = shadePixel((column + 0.5) / size, 1 - (row + 0.5) / size);
      pixels.set(color, (row * size + column) * CHANNEL_COUNT);
    }
  }
  const raw = { width: size, height: size, channels: CHANNEL_COUNT };
  return {
    fileName: `${hashContent(pixels)}.png`,
    encodePng: () => sharp(pixels, { raw }).png(PNG_OPTIONS).toBuffer(),
  };
}

export function formatImageMap(texture) {
  return `image_map{png "${texture.fileName}" interpolate 2}`;
}

export function formatBumpMap(texture, bumpSize) {
  return `bump_map{png "${texture.fileName}" interpolate 2 bump_size ${bumpSize}}`;
}
