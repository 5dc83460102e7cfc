import sharp from 'sharp';
import { sampleNoise } from '../studio/random.js';
import { createPixelTexture } from '../studio/texture.js';

const JPEG_OPTIONS = { quality: 82, mozjpeg: true, chromaSubsampling: '4:4:4' };
/** Softens the stair steps that the low antialiasing depth leaves. */
const SOFTENING_KERNEL = { width: 3, height: 3, kernel: [0, 1, 0, 1, 9, 1, 0, 1, 0] };
const GRAIN_TILE_SIZE = 64;
const GRAIN_AMPLITUDE = 4;

/** Grain hides banding in the backdrop's gradient. */
const GRAIN_TEXTURE = createPixelTexture(GRAIN_TILE_SIZE, (u, v) =>
  Array(3).fill(128 + GRAIN_AMPLITUDE * sampleNoise(u * 48, v * 48)),
);

export const MIN_PICTURE_SIZE = GRAIN_TILE_SIZE;

export async function encodeJpeg(imagePath) {
  return sharp(imagePath)
    .convolve(SOFTENING_KERNEL)
    .composite([{ input: await GRAIN_TEXTURE.encodePng(), tile: true, blend: 'hard-light' }])
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}
