import { createHash } from 'node:crypto';
import { lerp, smoothstep } from './math.js';

const UINT32_RANGE = 2 ** 32;

function hashCell(x, y, z) {
  let hash = (Math.imul(x, 374761393) + Math.imul(y, 668265263) + Math.imul(z, 1440662683)) | 0;
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  hash = Math.imul(hash ^ (hash >>> 15), 2246822519);
  return ((hash ^ (hash >>> 16)) >>> 0) / UINT32_RANGE;
}

/** Returns a generator of numbers in [0, 1) that depends only on `seed` (a string or a number). */
export function createRandom(seed) {
  const stream = createHash('sha256').update(String(seed)).digest().readInt32BE();
  let counter = 0;
  return () => hashCell(counter++, stream, 0);
}

/** Value noise in [-1, 1] with features about one unit wide. */
export function sampleNoise(x, y, z = 0) {
  const cellX = Math.floor(x);
  const cellY = Math.floor(y);
  const cellZ = Math.floor(z);
  const weightX = smoothstep(0, 1, x - cellX);
  const weightY = smoothstep(0, 1, y - cellY);
  const sampleRow = (row, layer) =>
    lerp(hashCell(cellX, row, layer), hashCell(cellX + 1, row, layer), weightX);
  const sampleLayer = (layer) =>
    lerp(sampleRow(cellY, layer), sampleRow(cellY + 1, layer), weightY);
  return lerp(sampleLayer(cellZ), sampleLayer(cellZ + 1), smoothstep(0, 1, z - cellZ)) * 2 - 1;
}

/** Distances to the two nearest cell centres, and a value in [0, 1) for the nearest cell. */
export function sampleVoronoi(x, y, seed = 0) {
  let nearest = Infinity;
  let secondNearest = Infinity;
  let cellValue = 0;
  for (let cellX = Math.floor(x) - 1; cellX <= Math.floor(x) + 1; cellX++) {
    for (let cellY = Math.floor(y) - 1; cellY <= Math.floor(y) + 1; cellY++) {
      const offsetX = cellX + hashCell(cellX, cellY, seed) - x;
      const offsetY = cellY + hashCell(cellX, cellY, seed + 50) - y;
      const distance = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
      secondNearest = Math.min(secondNearest, Math.max(nearest, distance));
      if (distance < nearest) {
        nearest = distance;
        cellValue = hashCell(cellX, cellY, seed + 99);
      }
    }
  }
  return { nearest, secondNearest, cellValue };
}
