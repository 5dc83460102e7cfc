// An arrangement turns single pieces into a model: `{ part, elevation, uprightPart? }`. `elevation`
// is the camera's, and `uprightPart` replaces a flat part beside a container, where the camera is low.
import { lerp } from '../../studio/math.js';
import { formatMaterial } from '../materials.js';
import { getSize, groupParts, placePart, repeatPart, transformPart } from '../part.js';
import { createRevolvedPart } from '../solids.js';

const FRUIT_ELEVATION = 18;
const PILE_ELEVATION = 26;
export const FLAT_LAY_ELEVATION = 40;
/** [x, z, lift] in piece diameters: a pyramid of four with loose pieces around it. */
const PILE_POSITIONS = [
  [-0.5, 0.3, 0],
  [0.5, 0.3, 0],
  [0, -0.56, 0],
  [0, 0.02, 0.76],
  [-1.1, -0.6, 0],
  [1.12, -0.72, 0],
  [0.3, -1.7, 0],
];
const BUNCH_HEADING = 26;
const VASE_MATERIAL = formatMaterial({ color: '#cfc6b6', finish: 'waxy' });
const VASE_PROFILE = [
  [0, 0],
  [0.7, 0, 0.1],
  [1.1, 0.8, 0.6],
  [0.5, 1.7, 0.3],
  [0.6, 2, 0.04],
  [0.5, 2, 0.04],
  [0.3, 1.4],
  [0, 1.4],
];

/** Returns a random number between -`limit` and `limit`. */
export function sampleSpread(random, limit) {
  return lerp(-limit, limit, random());
}

/** A whole fruit with a cut piece in front of it. The cut face points toward -z. */
export function arrangeWithCut(whole, cut, { tilt = 32 } = {}) {
  const [wholeWidth, , wholeDepth] = getSize(whole);
  const [cutWidth] = getSize(cut);
  const part = groupParts([
    placePart(whole, { x: -0.22 * wholeWidth, z: 0.56 * wholeDepth }),
    placePart(cut, { rotation: [tilt, 0, 0], heading: -5, x: 0.36 * cutWidth, z: -0.5 * cutWidth }),
  ]);
  return { part, elevation: FRUIT_ELEVATION };
}

/** Copies of a piece at `placements`, each of which holds options for placePart. */
export function arrangeCopies(piece, placements, elevation = PILE_ELEVATION) {
  return {
    part: repeatPart(piece, (copy) => placements.map((placement) => placePart(copy, placement))),
    elevation,
  };
}

/** A small pile of round pieces, each tilted by up to `maxTilt` degrees. */
export function arrangePile(piece, { diameter, maxTilt = 100, random }) {
  const placements = PILE_POSITIONS.map(([x, z, lift]) => ({
    x: x * diameter,
    z: z * diameter,
    lift: lift * diameter,
    scale: lerp(0.93, 1.04, random()),
    rotation: [-lerp(0.3, 1, random()) * maxTilt, 0, 0],
    heading: sampleSpread(random, 140),
  }));
  return arrangeCopies(piece, placements);
}

/** Fans out stems that grow along +y by `spread` degrees and `gap` centimetres between neighbours. */
function createFan(stems, spread, gap) {
  return groupParts(
    stems.map((stem, index) => {
      const offset = index - (stems.length - 1) / 2;
      return transformPart(stem, {
        scale: 1 - 0.09 * Math.abs(offset),
        rotation: [0, 0, -offset * spread],
        position: [offset * gap, 0, 0.25 * Math.abs(offset)],
      });
    }),
  );
}

/** Stems that lie diagonally on the floor, or stand in a small vase beside a container. */
export function arrangeBunch(stems, { spread, gap = 0.2 }) {
  const fan = createFan(stems, spread, gap);
  const vaseScale = getSize(fan)[1] * 0.17;
  const uprightFan = createFan(stems, spread * 0.75, gap * 0.3);
  return {
    part: placePart(fan, { rotation: [83, 0, 0], heading: BUNCH_HEADING }),
    elevation: FLAT_LAY_ELEVATION,
    uprightPart: groupParts([
      transformPart(createRevolvedPart(VASE_PROFILE, VASE_MATERIAL), { scale: vaseScale }),
      transformPart(uprightFan, { position: [0, vaseScale, 0] }),
    ]),
  };
}
