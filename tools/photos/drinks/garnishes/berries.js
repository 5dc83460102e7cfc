import { createLathe, getRadiusAt, roundProfile } from '../../studio/lathe.js';
import { createRange, lerp } from '../../studio/math.js';
import { formatNumber, formatVector } from '../../studio/pov.js';
import { getPolarPoint, listDiscPoints, mergeParts, repeatText, transformPart } from '../part.js';
import { createLeafPart } from './herbs.js';
import { formatOrganicTexture } from './materials.js';

const GOLDEN_ANGLE = 137.508;
const BERRY_COLORS = { raspberry: ['#a80f2c', '#dc3450'], blackberry: ['#120812', '#381430'] };
const DRUPELET_COUNT = 64;
const STRAWBERRY_SEED_COUNT = 110;
const STRAWBERRY_PROFILE = roundProfile([
  [0, -1.9],
  [0.6, -1.85, 0.5],
  [1.95, 0.9, 1.6],
  [0.9, 1.75, 0.6],
  [0, 1.55],
]);

export function createBerry(kind, random) {
  const drupelets = repeatText(DRUPELET_COUNT, (index) => {
    const height = 1 - (2 * (index + 0.5)) / DRUPELET_COUNT;
    const center = getPolarPoint(
      0.68 * Math.sqrt(1 - height ** 2) * (1 - 0.14 * height),
      0.82 * height,
      index * GOLDEN_ANGLE,
    );
    return `sphere{${formatVector(center)},${formatNumber(0.2 + 0.05 * random())}}`;
  });
  return {
    sceneText: `union{sphere{0,.66} ${drupelets} ${formatOrganicTexture({ colors: BERRY_COLORS[kind], finish: 'wet', bumpSize: 0.02 })}}`,
    points: listDiscPoints(1),
  };
}

export function createStrawberry() {
  const seeds = repeatText(STRAWBERRY_SEED_COUNT, (index) => {
    const height = lerp(-1.75, 1.3, (index / STRAWBERRY_SEED_COUNT) ** 0.8);
    const center = getPolarPoint(
      getRadiusAt(STRAWBERRY_PROFILE, height) - 0.01,
      height,
      index * GOLDEN_ANGLE,
    );
    return `sphere{0,.04 scale <1,1.8,1> translate ${formatVector(center)}}`;
  });
  const fruit = {
    sceneText: `object{${createLathe(STRAWBERRY_PROFILE, { segmentCount: 36 })}
        ${formatOrganicTexture({ colors: ['#b80c14', '#e42c1c'], finish: 'wet', grain: [0.8, 0.8, 0.8], bumpSize: 0.4 })}}
      union{${seeds} ${formatOrganicTexture({ colors: ['#d8a83c', '#ecd070'], finish: 'waxy' })}}`,
    points: listDiscPoints(1.9),
  };
  const sepals = createRange(7).map((index) =>
    transformPart(createLeafPart({ herb: 'basil', length: 1.4, curl: 0.7, seed: index }), {
      rotation: [-42 - (index % 2) * 18, index * 51, 0],
      position: [0, 1.55, 0],
    }),
  );
  return mergeParts([fruit, ...sepals]);
}
