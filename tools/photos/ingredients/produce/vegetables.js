import { createRange, lerp, smoothstep } from '../../studio/math.js';
import {
  formatBumps,
  formatColorMap,
  formatMaterial,
  formatMottling,
  formatRadialGradient,
  formatSpeckles,
  scaleColor,
} from '../materials.js';
import { groupParts, placePart, transformPart } from '../part.js';
import { createEllipsoid, createRevolvedPart, createWire } from '../solids.js';
import { arrangeCopies } from './arrangements.js';
import {
  createBlade,
  createBowedPath,
  createCrosswiseCut,
  createOvoid,
  createRosette,
  createStem,
  createTube,
  formatBladeMaterial,
  getEndTaper,
} from './forms.js';

const PICK_MATERIAL = formatMaterial({ color: '#c9a468' });
const ONION_PROFILE = [
  [0, -1.05],
  [0.7, -1, 0.5],
  [1.25, 0, 0.8],
  [0.7, 0.9, 0.4],
  [0.2, 1.1, 0.15],
  [0.14, 1.3, 0.04],
  [0, 1.3],
];

/** Three pieces on a cocktail pick, with two loose ones in front. */
function arrangeOnPick(piece, spacing) {
  const skewer = groupParts([
    ...[-1, 0, 1].map((index) =>
      transformPart(piece, {
        rotation: [-62 + index * 14, index * 8, 0],
        position: [index * spacing, 0, 0],
      }),
    ),
    createWire(
      [
        [-2.2 * spacing, 0, 0],
        [2.1 * spacing, 0, 0],
      ],
      [0.04, 0.1],
      PICK_MATERIAL,
    ),
    createEllipsoid([2.1 * spacing, 0, 0], 0.3, PICK_MATERIAL),
  ]);
  const part = groupParts([
    placePart(skewer, { heading: -32, z: 1 }),
    placePart(piece, { rotation: [-80, 0, 0], heading: 55, x: 0.5, z: -2.6 }),
    placePart(piece, { rotation: [-75, 0, 0], heading: -30, x: 2.9, z: -1.2 }),
  ]);
  return { part, elevation: 32 };
}

function createOlives({ color = '#7f8a26', accent = '#c8341c' }) {
  const skin = formatMaterial({
    pigment: formatSpeckles(
      formatMottling(scaleColor(color, 0.8), color, 1),
      scaleColor(color, 1.4),
      0.2,
    ),
    finish: 'glossy',
    normal: formatBumps(0.06, 0.25),
  });
  const olive = groupParts([
    createEllipsoid([0, 0, 0], [1, 1.3, 1], skin),
    createEllipsoid(
      [0, 1.17, 0],
      [0.42, 0.17, 0.42],
      formatMaterial({ color: accent, finish: 'waxy' }),
    ),
  ]);
  return arrangeOnPick(olive, 2);
}

function createOnions({ color = '#eee6c8', accent = '#cfc294' }) {
  const pigment = `radial frequency 14 ${formatColorMap([
    [0, accent],
    [0.2, color],
    [0.8, color],
    [1, accent],
  ])}`;
  return arrangeOnPick(
    createRevolvedPart(ONION_PROFILE, formatMaterial({ pigment, finish: 'glossy' })),
    2.15,
  );
}

function createCucumber({ color = '#1e4a1a', accent = '#4c8028', random }) {
  const radius = 2.1;
  const length = lerp(14, 18, random());
  const skin = formatMaterial({
    pigment: formatSpeckles(formatMottling(color, accent, [0.4, 5, 0.4]), '#8cac54', 0.5),
    finish: 'waxy',
    normal: formatBumps(0.4, [0.25, 0.6, 0.25]),
  });
  const flesh = formatMaterial({
    pigment: formatRadialGradient(
      [
        [0, '#d4e2a4'],
        [0.5, '#b4d084'],
        [0.6, '#e0ecbc'],
        [0.86, '#c8e094'],
        [0.97, color],
      ],
      radius,
    ),
    finish: 'moist',
    normal: formatBumps(0.2, 0.1),
  });
  const seed = createEllipsoid(
    [0, 0.72, 0],
    [0.09, 0.27, 0.03],
    formatMaterial({ color: '#eef2d4' }),
  );
  const slice = groupParts([
    createCrosswiseCut({ radius, depth: 0.5, fullness: 0.03, skin, flesh }),
    ...createRange(9).map((index) =>
      transformPart(seed, { rotation: [0, 0, index * 30 + Math.floor(index / 3) * 30] }),
    ),
  ]);
  const whole = createTube(
    createBowedPath(length, -0.9),
    (fraction) => radius * getEndTaper(fraction, 8),
    skin,
  );
  const part = groupParts([
    placePart(whole, { rotation: [90, 0, 0], heading: 58, x: -7, z: -2 }),
    ...createRange(3).map((index) =>
      placePart(slice, {
        rotation: [48 + index * 8, 0, 0],
        heading: 10,
        x: 3.6 - index * 2.1,
        z: -0.6 - index * 1.7,
      }),
    ),
  ]);
  return { part, elevation: 32 };
}

function createTomatoes({ color = '#d42414' }) {
  const addLobes = ([x, y, z], direction) => {
    const lobe = 1 + 0.03 * smoothstep(-0.2, 0.8, direction[1]) * Math.cos(5 * Math.atan2(x, z));
    return [x * lobe, y * (1 - 0.16 * Math.exp(-0.7 * (x * x + z * z))), z * lobe];
  };
  const tomato = groupParts([
    createOvoid(
      [3.3, 2.8, 3.3],
      formatMaterial({ pigment: formatMottling(color, '#e4441c', 3), finish: 'glossy' }),
      { displacePoint: addLobes },
    ),
    createRosette(
      createBlade({ length: 2, width: 0.55, curl: -0.15 }, formatBladeMaterial('#3c7024')),
      { count: 6, tilt: 66, y: 2.45 },
    ),
    createStem({ base: [0, 2.3, 0], length: 1.3, lean: 0.4, radii: 0.16, color: '#4c7c28' }),
  ]);
  return arrangeCopies(tomato, [
    { x: -2, z: 2.6, rotation: [-12, 0, 6] },
    { x: 2, z: -2, rotation: [-32, 0, -16], scale: 0.85 },
  ]);
}

export const VEGETABLE_MODELS = {
  olives: createOlives,
  onions: createOnions,
  cucumber: createCucumber,
  tomatoes: createTomatoes,
};
