// Each closure takes the container's geometry and a colour, and returns a list of parts.
import { getRadiusAt } from '../../studio/lathe.js';
import { lerp, smoothstep } from '../../studio/math.js';
import { sampleNoise } from '../../studio/random.js';
import { formatBumps, formatMaterial, formatMottling } from '../materials.js';
import {
  createEllipsoid,
  createRevolvedPart,
  createWire,
  getRingPoint,
  listFractions,
} from '../solids.js';

const SLEEVE_THICKNESS = 0.06;
const WIRE_RADIUS = 0.085;
const CROWN_FLUTE_COUNT = 21;
const CORK = formatMaterial({
  pigment: formatMottling('#cfa672', '#98693a', 0.15),
  finish: 'matte',
});
const WOOD = formatMaterial({ pigment: formatMottling('#3a2114', '#664026', [0.08, 1.5, 0.08]) });
const BRASS = formatMaterial({ color: '#d8b25c', finish: 'metal' });
const STEEL = formatMaterial({ color: '#9a9da0', finish: 'metal' });
const PORCELAIN = formatMaterial({ color: '#efece4', finish: 'glossy' });
const RUBBER = formatMaterial({ color: '#232222' });

function createDisc({ radius, bottom, top, fillet = 0.12 }, material) {
  return createRevolvedPart(
    [
      [0, bottom],
      [radius, bottom, 0.05],
      [radius, top, fillet],
      [0, top],
    ],
    material,
  );
}

/** The profile of a thin layer over the glass between two heights. */
function createSleeveProfile({ outer }, bottom, top, thickness = SLEEVE_THICKNESS) {
  return listFractions(12).map((fraction) => {
    const y = lerp(bottom, top, fraction);
    return [getRadiusAt(outer, y) + thickness, y];
  });
}

function formatKnurling(color, finish) {
  return formatMaterial({ color, finish, normal: 'radial .5 frequency 36 sine_wave' });
}

function createCork({ mouthRadius, height, ...geometry }, color) {
  return [
    createDisc({ radius: mouthRadius - 0.17, bottom: height - 1.3, top: height + 0.4 }, CORK),
    createDisc(
      { radius: mouthRadius + 0.42, bottom: height + 0.25, top: height + 1.9, fillet: 0.3 },
      WOOD,
    ),
    createRevolvedPart(
      createSleeveProfile(geometry, height - 2.1, height - 0.9),
      formatMaterial({ color }),
    ),
  ];
}

function createStopper({ mouthRadius, height }, color) {
  const radius = mouthRadius + 0.45;
  return [
    createDisc({ radius: mouthRadius - 0.17, bottom: height - 1.6, top: height }, CORK),
    createDisc({ radius: mouthRadius + 0.15, bottom: height - 0.5, top: height + 0.45 }, BRASS),
    createEllipsoid(
      [0, height + 1.7, 0],
      [radius, 1.55, radius],
      formatMaterial({ color, finish: 'glossy' }),
    ),
  ];
}

function createScrewCap({ mouthRadius, height }, color) {
  const radius = mouthRadius + 0.16;
  const metal = formatMaterial({ color, finish: 'metal' });
  return [
    createDisc({ radius, bottom: height - 2.9, top: height - 1.4 }, metal),
    createDisc({ radius, bottom: height - 1.35, top: height + 0.4 }, metal),
    createDisc(
      { radius: radius + 0.04, bottom: height - 0.5, top: height + 0.2 },
      formatKnurling(color, 'metal'),
    ),
  ];
}

function createCapsule(geometry, color) {
  const { mouthRadius, height } = geometry;
  const bottom = height - 4.4;
  const lipRadius = mouthRadius + 0.22;
  const lip = [
    [lipRadius, height - 1.1, 0.1],
    [lipRadius, height + 0.25, 0.25],
    [0, height + 0.25],
  ];
  return [
    createRevolvedPart(
      [...createSleeveProfile(geometry, bottom, height - 1.25), ...lip],
      formatMaterial({ color, finish: 'glossy' }),
    ),
    createRevolvedPart(createSleeveProfile(geometry, bottom + 0.3, bottom + 0.7, 0.09), BRASS),
  ];
}

function createWaxSeal(geometry, color) {
  const { mouthRadius, height } = geometry;
  const bottom = height - 2.4;
  const profile = [
    ...createSleeveProfile(geometry, bottom, height - 0.9, 0.16),
    [mouthRadius + 0.36, height - 0.4, 0.3],
    [mouthRadius + 0.34, height + 1, 0.6],
    [0, height + 1],
  ];
  const displacePoint = ([x, y, z]) => [
    x,
    y + smoothstep(height - 1, bottom, y) * (0.25 * x + 0.3 * sampleNoise(x * 2, z * 2)),
    z,
  ];
  const wax = formatMaterial({ color, finish: 'waxy', normal: formatBumps(0.15, 0.6) });
  return [createRevolvedPart(profile, wax, { displacePoint })];
}

function createFoil(geometry, color) {
  const { mouthRadius, height } = geometry;
  const bottom = height - 8;
  const cork = [
    [mouthRadius + 0.35, height - 0.7, 0.2],
    [mouthRadius + 0.1, height + 0.1, 0.2],
    [mouthRadius + 0.55, height + 0.8, 0.5],
    [mouthRadius + 0.3, height + 2, 0.8],
    [0, height + 2.1],
  ];
  const foil = formatMaterial({
    color: '#dcb963',
    finish: 'metal',
    normal: 'wrinkles .45 scale .5',
  });
  return [
    createRevolvedPart([...createSleeveProfile(geometry, bottom, height - 1.1), ...cork], foil),
    createRevolvedPart(
      createSleeveProfile(geometry, bottom - 0.5, bottom + 1.4, 0.1),
      formatMaterial({ color }),
    ),
  ];
}

function createCrown({ mouthRadius, height }, color) {
  const displacePoint = ([x, y, z]) => {
    const flare =
      1 +
      0.06 *
        smoothstep(height + 0.2, height - 0.4, y) *
        Math.cos(Math.atan2(x, z) * CROWN_FLUTE_COUNT);
    return [x * flare, y, z * flare];
  };
  const profile = [
    [mouthRadius + 0.3, height - 0.45],
    [mouthRadius + 0.14, height + 0.3, 0.2],
    [0, height + 0.32],
  ];
  return [
    createRevolvedPart(profile, formatMaterial({ color, finish: 'metal' }), {
      displacePoint,
      segmentCount: CROWN_FLUTE_COUNT * 4,
    }),
  ];
}

function createLid({ mouthRadius, height }, color) {
  const metal = formatMaterial({ color, finish: 'metal' });
  return [
    createDisc(
      { radius: mouthRadius + 0.22, bottom: height - 1, top: height + 0.3, fillet: 0.25 },
      metal,
    ),
    createDisc({ radius: mouthRadius + 0.3, bottom: height - 1.1, top: height - 0.88 }, metal),
  ];
}

function createDasherCap({ mouthRadius, height }, color) {
  return [
    createDisc(
      { radius: mouthRadius + 0.25, bottom: height - 1.4, top: height + 0.3 },
      formatKnurling(color, 'waxy'),
    ),
    createDisc(
      { radius: mouthRadius - 0.2, bottom: height, top: height + 0.8, fillet: 0.3 },
      formatMaterial({ color, finish: 'waxy' }),
    ),
  ];
}

function createDropper({ mouthRadius, height }, color) {
  const bulb = [
    [0.95, height],
    [0.95, height + 0.6, 0.1],
    [0.6, height + 0.75, 0.2],
    [0.9, height + 3.3, 1.1],
    [0, height + 3.3],
  ];
  return [
    createDisc(
      { radius: mouthRadius + 0.22, bottom: height - 1.4, top: height + 0.3 },
      formatKnurling(color, 'waxy'),
    ),
    createRevolvedPart(bulb, RUBBER),
  ];
}

function createSwingTop({ mouthRadius, height, outer }, color) {
  const collarHeight = height - 2.3;
  const collarRadius = getRadiusAt(outer, collarHeight) + WIRE_RADIUS;
  const leverHeight = collarHeight - 2.2;
  const leverDepth = -getRadiusAt(outer, leverHeight) - WIRE_RADIUS;
  const mirrorPath = (points) => [...points, ...points.toReversed().map(([x, y, z]) => [-x, y, z])];
  const wires = [
    listFractions(16).map((turn) => getRingPoint(collarRadius, collarHeight, turn)),
    mirrorPath([
      [collarRadius + 0.1, collarHeight - 0.7, -0.6],
      [mouthRadius + 0.6, height - 0.6, -0.2],
      [mouthRadius + 0.2, height + 0.9, 0],
      [0.6, height + 1.2, 0],
    ]),
    mirrorPath([
      [collarRadius + 0.1, collarHeight, 0],
      [collarRadius, collarHeight - 0.8, -0.9],
      [0.6, leverHeight, leverDepth],
    ]),
  ];
  const stopper = [
    [mouthRadius, height + 0.4],
    [mouthRadius, height + 0.8, 0.2],
    [0.75, height + 1, 0.2],
    [0.65, height + 1.75, 0.35],
    [0, height + 1.75],
  ];
  return [
    createDisc(
      { radius: mouthRadius + 0.1, bottom: height + 0.05, top: height + 0.45 },
      formatMaterial({ color }),
    ),
    createRevolvedPart(stopper, PORCELAIN),
    ...wires.map((points) => createWire(points, WIRE_RADIUS, STEEL)),
  ];
}

export const CLOSURES = {
  cork: createCork,
  stopper: createStopper,
  'screw-cap': createScrewCap,
  capsule: createCapsule,
  wax: createWaxSeal,
  foil: createFoil,
  crown: createCrown,
  lid: createLid,
  dasher: createDasherCap,
  dropper: createDropper,
  'swing-top': createSwingTop,
  none: () => [],
};
