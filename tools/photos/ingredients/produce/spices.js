// Whole spices that are large enough to show without a bowl.
import { createRange, lerp } from '../../studio/math.js';
import { sampleNoise } from '../../studio/random.js';
import {
  formatBumps,
  formatColorMap,
  formatMaterial,
  formatMottling,
  scaleColor,
} from '../materials.js';
import { groupParts, placePart, transformPart } from '../part.js';
import { createEllipsoid, createSurfacePart, getRingPoint } from '../solids.js';
import {
  arrangeBunch,
  arrangeCopies,
  arrangeWithCut,
  FLAT_LAY_ELEVATION,
  sampleSpread,
} from './arrangements.js';
import { createFlower } from './flowers.js';
import {
  createBowedPath,
  createCrosswiseCut,
  createLumps,
  createOvoid,
  createRosette,
  createTube,
  getEndTaper,
} from './forms.js';

const QUILL = {
  halfLength: 4.5,
  turnCount: 2.3,
  innerRadius: 0.18,
  outerRadius: 0.78,
  thickness: 0.13,
};

/** A strip of bark rolled into a spiral around the y axis. */
function createQuill(bark, cutEdge) {
  const { halfLength, turnCount, innerRadius, outerRadius, thickness } = QUILL;
  const getPoint = (along, y, depth) =>
    getRingPoint(
      lerp(innerRadius, outerRadius, along) -
        depth * thickness +
        0.025 * sampleNoise(along * 9, y * 0.7),
      y,
      along * turnCount,
    );
  const getY = (fraction) => lerp(-halfLength, halfLength, fraction);
  return groupParts([
    ...[0, 1].map((depth) =>
      createSurfacePart((u, v) => getPoint(u, getY(v), depth), bark, {
        columnCount: 60,
        rowCount: 8,
      }),
    ),
    ...[0, 1].map((end) =>
      createSurfacePart((u, v) => getPoint(u, getY(end), v), cutEdge, {
        columnCount: 60,
        rowCount: 1,
      }),
    ),
    createSurfacePart((u, v) => getPoint(1, getY(v), u), cutEdge, { columnCount: 1, rowCount: 8 }),
  ]);
}

function createCinnamon({ color = '#96502a' }) {
  const bark = formatMaterial({
    pigment: formatMottling(scaleColor(color, 0.55), scaleColor(color, 1.15), [0.15, 2, 0.15]),
    finish: 'matte',
    normal: formatBumps(0.6, [0.06, 0.9, 0.06]),
  });
  const quill = createQuill(
    bark,
    formatMaterial({ color: scaleColor(color, 1.5), finish: 'matte' }),
  );
  const placements = [
    { x: -1.15, z: 1, heading: 42, roll: 20 },
    { x: 0, z: 0, heading: 44, roll: 140 },
    { x: 1.5, z: -0.8, heading: 50, roll: 80 },
    { x: -0.2, z: 0.9, lift: 1.15, heading: 43, roll: 100 },
    { x: 1.3, z: 0.1, lift: 1.15, heading: 48, roll: 50 },
  ];
  return arrangeCopies(
    quill,
    placements.map(({ roll, ...placement }) => ({ ...placement, rotation: [90, 0, roll] })),
    30,
  );
}

function createStarAnise({ color = '#6a3418', accent = '#b87430' }) {
  const husk = formatMaterial({
    pigment: formatMottling(scaleColor(color, 0.5), scaleColor(color, 1.2), 0.2),
    normal: 'wrinkles .9 scale .15',
  });
  const displacePoint = ([x, y, z]) => {
    const taper = 1 - 0.75 * Math.max(0, y) ** 1.4;
    const split = z < 0 ? 1 - 0.9 * Math.exp(-((x / 0.15) ** 2)) : 1;
    return [x * taper, y + 0.9, z * taper * split];
  };
  const carpel = groupParts([
    createOvoid([0.32, 0.9, 0.36], husk, { displacePoint }),
    createEllipsoid(
      [0, 0.85, -0.12],
      [0.13, 0.32, 0.13],
      formatMaterial({ color: accent, finish: 'glossy' }),
    ),
  ]);
  const placements = [
    { x: -1.6, z: 1.5, rotation: [-14, 10, 0], scale: 0.9 },
    { x: 1.8, z: 1.2, rotation: [-16, -20, 0], scale: 0.8 },
    { x: 0, z: -1.5, rotation: [-12, 14, 0], scale: 1.05 },
  ];
  return arrangeCopies(
    createRosette(carpel, { count: 8, tilt: 86 }),
    placements,
    FLAT_LAY_ELEVATION,
  );
}

function createNutmeg({ color = '#7c5030', accent = '#b88c5c' }) {
  const skin = formatMaterial({
    pigment: formatMottling(color, accent, [0.12, 0.7, 0.12]),
    finish: 'matte',
    normal: 'wrinkles 1 scale <.16,.8,.16>',
  });
  const flesh = formatMaterial({
    pigment: `crackle turbulence .6 ${formatColorMap([
      [0.04, '#4c2410'],
      [0.22, accent],
    ])} scale .36`,
    finish: 'matte',
  });
  const whole = createOvoid([1.15, 1.45, 1.15], skin, {
    displacePoint: createLumps(0.03, 0.4),
    resolution: 48,
  });
  return arrangeWithCut(
    transformPart(whole, { rotation: [-15, 0, 65] }),
    createCrosswiseCut({ radius: 1.05, depth: 1.1, skin, flesh }),
  );
}

function createVanilla({ color = '#2e1a12', accent = '#f4e6a8', random }) {
  const skin = formatMaterial({
    pigment: formatMottling(color, scaleColor(color, 2), [0.1, 2, 0.1]),
    finish: 'waxy',
    normal: formatBumps(1, [0.07, 1.2, 0.07]),
  });
  const pods = createRange(4).map(() =>
    createTube(
      createBowedPath(15, 0.6, sampleSpread(random, 1.4)),
      (fraction) => 0.34 * getEndTaper(fraction, 4),
      skin,
      { columnCount: 12 },
    ),
  );
  const flower = createFlower({
    color: accent,
    accent: '#e4cc5c',
    petalCount: 5,
    petalWidth: 0.95,
    roundness: 0.8,
    centerRadius: 0.34,
  });
  const { part, uprightPart, elevation } = arrangeBunch(pods, { spread: 7, gap: 0.3 });
  return {
    part: groupParts([
      part,
      placePart(flower, { scale: 1.7, rotation: [-20, 0, 0], x: 6.4, z: 2.4 }),
    ]),
    uprightPart: groupParts([
      uprightPart,
      transformPart(flower, { scale: 1.6, rotation: [-70, 0, 0], position: [0.8, 6.6, -1] }),
    ]),
    elevation,
  };
}

export const SPICE_MODELS = {
  cinnamon: createCinnamon,
  'star-anise': createStarAnise,
  nutmeg: createNutmeg,
  vanilla: createVanilla,
};
