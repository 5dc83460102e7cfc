import { lerp } from '../../studio/math.js';
import { sampleNoise } from '../../studio/random.js';
import { formatBumps, formatMaterial, formatMottling, scaleColor } from '../materials.js';
import { groupParts, transformPart } from '../part.js';
import { createEllipsoid, getRingPoint } from '../solids.js';
import { arrangeCopies } from './arrangements.js';
import { createBowedPath, createStem, createTube, getEndTaper } from './forms.js';

function createChiles({ radius, length, wrinkleDepth, skin, stemColor, random }) {
  const getRadius = (fraction, turn) => {
    const [x, , z] = getRingPoint(1.6, 0, turn);
    return (
      radius *
      getEndTaper(fraction, 12) *
      lerp(1, 0.26, fraction ** 2.2) *
      (1 + wrinkleDepth * sampleNoise(x, fraction * 7, z))
    );
  };
  const stalk = groupParts([
    createEllipsoid(
      [0, -0.1, 0],
      [radius * 0.72, 0.4, radius * 0.72],
      formatMaterial({ color: stemColor, normal: formatBumps(0.5, 0.2) }),
    ),
    createStem({ length: 2.2, lean: 0.9, radii: [0.22, 0.15], color: stemColor }),
  ]);
  const chile = groupParts([
    createTube(createBowedPath(length, 0.5, -lerp(0.6, 1.6, random())), getRadius, skin),
    transformPart(stalk, { rotation: [0, 0, 180] }),
  ]);
  const placements = [-1, 0, 1].map((index) => ({
    rotation: [-90, 0, 0],
    heading: 48 - index * 13,
    x: index * (radius + 0.7),
    z: -index * (radius + 0.7),
    scale: 1 - 0.08 * Math.abs(index),
  }));
  return arrangeCopies(chile, placements, 42);
}

function createFreshChiles(radius, { color = '#2c6a1a', random }) {
  const skin = formatMaterial({
    pigment: formatMottling(scaleColor(color, 0.7), color, 2),
    finish: 'glossy',
  });
  return createChiles({
    radius,
    length: 8.5,
    wrinkleDepth: 0.05,
    skin,
    stemColor: '#5c7c28',
    random,
  });
}

function createDriedChiles({ color = '#8c1810', random }) {
  const skin = formatMaterial({
    pigment: formatMottling(scaleColor(color, 0.4), color, 1),
    finish: 'waxy',
    normal: 'wrinkles .9 scale <.4,1,.4>',
  });
  return createChiles({
    radius: 0.85,
    length: 9,
    wrinkleDepth: 0.32,
    skin,
    stemColor: '#8c7438',
    random,
  });
}

export const CHILE_MODELS = {
  chiles: (options) => createFreshChiles(1.3, options),
  'slender-chiles': (options) => createFreshChiles(0.85, options),
  'dried-chiles': createDriedChiles,
};
