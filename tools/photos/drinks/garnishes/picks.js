import { createRange } from '../../studio/math.js';
import { createMesh } from '../../studio/mesh.js';
import { formatNumber, formatVector } from '../../studio/pov.js';
import { sampleNoise } from '../../studio/random.js';
import { listDiscPoints, mergeParts, repeatText, transformPart } from '../part.js';
import { estimateTopHeight, isShallow, leanOnRim } from './anchors.js';
import { formatOrganicTexture } from './materials.js';

const PICK_RADIUS = 0.07;
const PICK_OVERHANG = 1.2;
const ITEM_SPACING = 1.9;
const PICK_TEXTURE = `texture{pigment{rgb <.5,.48,.45>}
  finish{diffuse .5 emission .12 specular .9 roughness .02 metallic reflection{.4 metallic}}}`;

export function createCherry(random) {
  const seed = random() * 50;
  const getPoint = (u, v) => {
    const [polar, azimuth] = [v * Math.PI, u * 2 * Math.PI];
    const [x, y, z] = [
      Math.sin(polar) * Math.cos(azimuth),
      Math.cos(polar),
      Math.sin(polar) * Math.sin(azimuth),
    ];
    const dimples = 0.26 * Math.exp(-7 * polar ** 2) + 0.07 * Math.exp(-6 * (Math.PI - polar) ** 2);
    const wrinkles =
      0.05 * sampleNoise(x * 2 + seed, y * 2, z * 2) +
      0.016 * sampleNoise(x * 6, y * 3 + seed, z * 6);
    const radius = 1.05 * (1 - dimples + wrinkles);
    return [x * radius, y * radius * 0.96, z * radius];
  };
  return {
    sceneText: `object{${createMesh([getPoint], 36, 28)}
      pigment{bozo turbulence .4 color_map{[0 rgb <.06,.001,.006>][1 rgb <.33,.005,.014>]}}
      normal{bumps .1 scale .14}
      finish{diffuse .7 emission .2 specular .35 roughness .008 reflection{0,.8 fresnel}}
      interior{ior 1.45} rotate <-35,0,50>}`,
    points: listDiscPoints(1.1),
  };
}

export function createOlive() {
  return {
    sceneText: `sphere{0,.88 scale <1,1.3,1> ${formatOrganicTexture({ colors: ['#6c7c1c', '#9ca434'], finish: 'wet', bumpSize: 0.05 })}}
      sphere{y*.86,.38 ${formatOrganicTexture({ colors: ['#c02c10', '#e04c1c'], finish: 'wet' })}}`,
    points: listDiscPoints(1.1),
  };
}

export function createOnion() {
  return {
    sceneText: `union{sphere{0,.9} cone{y*.7,.45,y*1.08,.16} cone{-y*.7,.45,-y*1,.22}
      pigment{radial frequency 14 sine_wave color_map{[0 rgb <.66,.6,.42>][.4 rgb <.84,.8,.64>]}}
      finish{diffuse .6 emission .36 specular .7 roughness .008}}`,
    points: listDiscPoints(1),
  };
}

export function createCandiedGinger(random) {
  const crystals = repeatText(130, () => {
    const position = [
      (random() - 0.5) * 1.7,
      (random() - 0.5) * 1.6,
      random() < 0.5 ? -0.38 : 0.38,
    ];
    return `box{-.04,.04 rotate ${formatNumber(random() * 90)} translate ${formatVector(position)}}`;
  });
  return {
    sceneText: `superellipsoid{<.5,.45> scale <1,.9,.4>
        ${formatOrganicTexture({ colors: ['#cc8c2c', '#ecc470'], finish: 'waxy', bumpSize: 0.6 })}}
      union{${crystals} pigment{rgb <1,.93,.76>} finish{diffuse .5 emission .5}}`,
    points: listDiscPoints(1.1),
  };
}

/** A pick along y from `bottom` to `top`, with the items centred on `itemCenter`. */
function createLoadedPick(items, { bottom, top, itemCenter }) {
  const pick = {
    sceneText: `union{cylinder{y*${formatNumber(bottom)},y*${formatNumber(top)},${PICK_RADIUS}}
      sphere{y*${formatNumber(top)},.26} ${PICK_TEXTURE}}`,
    points: [
      [0, bottom, 0],
      [0, top + 0.3, 0],
    ],
  };
  const placedItems = items.map((item, index) =>
    transformPart(item, {
      position: [0, itemCenter + (index - (items.length - 1) / 2) * ITEM_SPACING, 0],
    }),
  );
  return mergeParts([pick, ...placedItems]);
}

/** Sticks a pick into the front of the mound, with the lowest item resting on the ice. */
function placePickInMound(items, serving, { offsetRatio }) {
  const length = items.length * ITEM_SPACING;
  const pick = createLoadedPick(items, {
    bottom: -2.5,
    top: length + PICK_OVERHANG,
    itemCenter: length / 2,
  });
  const offset = serving.vessel.rimRadius * offsetRatio;
  return transformPart(pick, {
    rotation: [0, 0, items.length > 1 ? -52 : -25],
    position: [-0.6, estimateTopHeight(serving, Math.abs(offset)) - 0.3, offset],
  });
}

/** Lays a pick with `count` items across the rim. Crushed ice covers the rim and holds it instead. */
export function placePickAcrossRim({ createItem, count }, serving, { offsetRatio }) {
  const { vessel, random } = serving;
  const items = createRange(count).map(() => createItem(random));
  if (serving.ice === 'crushed') return placePickInMound(items, serving, { offsetRatio });
  const offset = vessel.rimRadius * offsetRatio;
  const halfChord = Math.sqrt(vessel.rimRadius ** 2 - offset ** 2);
  const pick = createLoadedPick(items, {
    bottom: -halfChord - 0.8,
    top: halfChord + PICK_OVERHANG,
    itemCenter: Math.max(0, halfChord - 0.7 - (count * ITEM_SPACING) / 2) * 0.7,
  });
  const height = Math.max(vessel.rimHeight, serving.surfaceHeight) + 2 * PICK_RADIUS;
  const lying = transformPart(pick, { rotation: [0, 0, 90], position: [0, height, offset] });
  return transformPart(lying, { rotation: [0, 14 + random() * 12, 0] });
}

/** Stands the pick in a drink served up, as for a Martini's olive; otherwise lays it across. */
export function placePickInDrink(load, serving, slot) {
  if (serving.ice !== 'none' || serving.foam || !isShallow(serving.vessel)) {
    return placePickAcrossRim(load, serving, slot);
  }
  const createModel = (depth) =>
    createLoadedPick([load.createItem(serving.random)], {
      bottom: -depth,
      top: 1.8,
      itemCenter: 2.9 - depth,
    });
  return leanOnRim(createModel, serving, {
    azimuth: 180 + slot.offsetRatio * 30,
    clearance: PICK_RADIUS,
  });
}
