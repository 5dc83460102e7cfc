import sharp from 'sharp';
import { memoizeByKey } from '../studio/memoize.js';
import { createRandom } from '../studio/random.js';
import { createPixelTexture } from '../studio/texture.js';

const JPEG_OPTIONS = { quality: 86, mozjpeg: true, chromaSubsampling: '4:4:4' };
/** Softens the stair steps that antialiasing leaves around highlights brighter than white. */
const SOFTENING_KERNEL = { width: 3, height: 3, kernel: [0, 1, 0, 1, 10, 1, 0, 1, 0] };
const NEUTRAL_GRAY = 128;
const GRAIN_AMPLITUDE = 4;

/** Grain hides banding in the backdrop's gradient. */
const getGrainPng = memoizeByKey((size) => {
  const random = createRandom('grain');
  const shadePixel = () => Array(3).fill(NEUTRAL_GRAY + GRAIN_AMPLITUDE * (random() - random()));
  return createPixelTexture(size, shadePixel).encodePng();
});

export async function encodeJpeg(imagePath, size) {
  return sharp(imagePath)
    .convolve(SOFTENING_KERNEL)
    .composite([{ input: await getGrainPng(size), blend: 'hard-light' }])
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}
