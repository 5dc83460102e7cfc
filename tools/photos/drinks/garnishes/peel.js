import { CITRUS_COLORS } from '../../studio/citrusTexture.js';
import { parseColor } from '../../studio/color.js';
import { getRadiusAt } from '../../studio/lathe.js';
import { lerp } from '../../studio/math.js';
import { createMesh } from '../../studio/mesh.js';
import { sampleNoise } from '../../studio/random.js';
import { mergeParts, transformPart } from '../part.js';
import { placeInside, placeOnRim } from './anchors.js';
import { formatZestTexture } from './citrus.js';
import { formatOrganicTexture } from './materials.js';

const ZEST_THICKNESS = 0.06;
const PITH_THICKNESS = 0.07;
const COLUMN_COUNT = 8;
const ROWS_PER_TURN = 44;

/** A strip of peel wound around y, zest outward. Its middle faces the camera. */
function createPeelHelix({ fruit, length, turnCount, halfWidth, getRadius, taper, seed }) {
  const createSide = (thickness) => {
    const getPoint = (u, v) => {
      const across = -Math.cos(u * Math.PI);
      const angle = (v - 0.5) * turnCount * 2 * Math.PI;
      const knifeMarks =
        1 + 0.13 * sampleNoise(v * 13 + seed, across * 3) + 0.04 * sampleNoise(v * 60, across * 3);
      const y =
        (v - 0.5) * length +
        across * halfWidth * Math.sin(Math.PI * lerp(0.005, 0.995, v)) ** taper * knifeMarks;
      const radius =
        getRadius(y) +
        thickness * Math.abs(Math.sin(u * Math.PI)) ** 0.4 -
        0.12 * halfWidth * across ** 2;
      return [radius * Math.sin(angle), y, -radius * Math.cos(angle)];
    };
    return createMesh([getPoint], COLUMN_COUNT, Math.ceil(turnCount * ROWS_PER_TURN) + 30);
  };
  const [pith, rind] = [CITRUS_COLORS[fruit].pith, CITRUS_COLORS[fruit].rind].map(parseColor);
  const pithTexture = formatOrganicTexture({
    colors: [lerp(pith, rind, 0.3), lerp(pith, rind, 0.65)],
    finish: 'translucent',
    grain: [0.3, 0.3, 0.3],
  });
  const radius = getRadius(0);
  return {
    sceneText: `object{${createSide(ZEST_THICKNESS)} ${formatZestTexture(fruit)}}
      object{${createSide(-PITH_THICKNESS)} ${pithTexture}}`,
    points: [-radius, radius].flatMap((x) => [
      [x, -length / 2, 0],
      [x, length / 2, 0],
    ]),
  };
}

/** A narrow corkscrew that hangs on the rim between two of its coils. */
function createRimTwist(fruit, serving, { azimuth }) {
  const { random } = serving;
  const helix = createPeelHelix({
    fruit,
    length: 5.4,
    turnCount: 2.5 + random() * 0.6,
    halfWidth: 0.5,
    taper: 0.3,
    seed: random() * 50,
    getRadius: (y) => 0.66 + 0.02 * y * y,
  });
  return placeOnRim(helix, serving, { azimuth: azimuth + 8, lift: 0.3, tilt: -38 - random() * 14 });
}

/** A broad strip tucked between the ice and the wall. */
function createTuckedTwist(fruit, serving, { azimuth }) {
  const { random } = serving;
  const helix = createPeelHelix({
    fruit,
    length: 5.6,
    turnCount: 1.25 + random() * 0.3,
    halfWidth: 0.95,
    taper: 0.45,
    seed: random() * 50,
    getRadius: (y) => 0.85 + 0.012 * y * y,
  });
  return placeInside(helix, serving, {
    azimuth: azimuth + 12,
    inset: 1.4,
    height: serving.surfaceHeight + 1.4,
    tilt: 16 + random() * 8,
  });
}

export function createTwist(fruit, serving, slot) {
  return (serving.hasCubes ? createTuckedTwist : createRimTwist)(fruit, serving, slot);
}

/** The peel of a whole lemon, wound down the inside of the wall, with its end over the rim. */
export function createLongSpiral(serving, slot) {
  const { inner, bottomHeight, rimHeight } = serving.vessel;
  const bottom = lerp(bottomHeight, rimHeight, 0.18);
  const middle = (bottom + rimHeight) / 2;
  const helix = createPeelHelix({
    fruit: 'lemon',
    length: rimHeight - bottom,
    turnCount: 2.4,
    halfWidth: 0.65,
    taper: 0.15,
    seed: 0,
    getRadius: (y) => getRadiusAt(inner, Math.min(rimHeight, middle + y)) - 0.2,
  });
  return mergeParts([
    transformPart(helix, { position: [0, middle, 0] }),
    createRimTwist('lemon', serving, slot),
  ]);
}
