import { CITRUS_COLORS, getCitrusTexture } from '../../studio/citrusTexture.js';
import { formatColor } from '../../studio/pov.js';
import { formatBumpMap, formatImageMap } from '../../studio/texture.js';
import {
  formatColorMap,
  formatMaterial,
  formatMottling,
  mixColors,
  scaleColor,
} from '../materials.js';
import { groupParts, transformPart } from '../part.js';
import { createEllipsoid } from '../solids.js';
import { arrangeWithCut, sampleSpread } from './arrangements.js';
import { createCrosswiseCut, createLumps, createOvoid } from './forms.js';
import { createFruitLeaf } from './herbs.js';

/** `tip` is the height of the nipple at each pole; a negative one is a dimple. */
const CITRUS_SHAPES = {
  lemon: { radius: 3, halfLength: 3.8, tip: 0.65, rotation: [0, 0, 80] },
  lime: { radius: 2.7, halfLength: 3.05, tip: 0.22, rotation: [-12, 0, 68] },
  orange: { radius: 3.9, halfLength: 3.8, tip: -0.2, rotation: [-22, 0, 12] },
  grapefruit: { radius: 5, halfLength: 4.6, tip: -0.25, rotation: [-24, 0, 16] },
};
const PITH_COLOR = '#fbeed0';
const LEAF_PROBABILITY = 0.6;

/** With `pulpColor`, the texture is recoloured by its brightness and ringed with `zestColor`. */
function formatFlesh(texture, { radius, zestColor, pulpColor }) {
  const placement = `translate -.5 scale ${radius * 2.06}`;
  const image = `${formatImageMap(texture)} ${placement}`;
  const normal = `${formatBumpMap(texture, 1.6)} ${placement}`;
  if (!pulpColor) return formatMaterial({ pigment: image, finish: 'moist', normal });
  const stops = [
    [0.25, scaleColor(pulpColor, 0.85)],
    [0.48, pulpColor],
    [0.62, mixColors(scaleColor(pulpColor, 1.25), PITH_COLOR, 0.03)],
    [0.86, PITH_COLOR],
  ];
  const pigment = `pigment_pattern{spherical scale ${radius}}
    pigment_map{[.02 ${formatColor(zestColor)}][.08 ${formatColor(PITH_COLOR)}][.12 pigment_pattern{${image}} ${formatColorMap(stops)}]}`;
  return formatMaterial({ pigment, finish: 'moist', normal });
}

/** `color` is the zest and `accent` the pulp. */
function createCitrus(fruit, { color = CITRUS_COLORS[fruit].zest, accent, random }) {
  const { radius, halfLength, tip, rotation } = CITRUS_SHAPES[fruit];
  const skin = formatMaterial({
    pigment: formatMottling(
      scaleColor(color, 0.92),
      mixColors(color, '#f0dc40', 0.1),
      radius * 0.6,
    ),
    finish: 'waxy',
    normal: `crackle .45 form <1,0,0> scale ${radius * 0.05}`,
  });
  const addLumps = createLumps(0.03, radius * 0.7, random() * 50);
  const displacePoint = ([x, y, z], [directionX, directionY, directionZ]) =>
    addLumps([x, y + tip * directionY * Math.exp(-16 * (directionX ** 2 + directionZ ** 2)), z]);
  const top = addLumps([0, halfLength + tip, 0]);
  const body = groupParts([
    createOvoid([radius, halfLength, radius], skin, { displacePoint, resolution: 56 }),
    createEllipsoid(top, [0.24, 0.12, 0.24], formatMaterial({ color: '#6f7a2c' })),
  ]);
  const leaf = transformPart(createFruitLeaf(radius * 1.6), {
    rotation: [10, 0, -52 + sampleSpread(random, 12)],
    position: [radius * 0.35, radius * 0.5, radius * 0.5],
  });
  const whole = groupParts([
    transformPart(body, { rotation }),
    ...(random() < LEAF_PROBABILITY ? [leaf] : []),
  ]);
  const texture = getCitrusTexture(fruit);
  const cutRadius = radius * 0.94;
  const flesh = formatFlesh(texture, { radius: cutRadius, zestColor: color, pulpColor: accent });
  return arrangeWithCut(
    whole,
    createCrosswiseCut({ radius: cutRadius, depth: cutRadius, skin, flesh, textures: [texture] }),
  );
}

export const CITRUS_MODELS = Object.fromEntries(
  Object.keys(CITRUS_SHAPES).map((fruit) => [fruit, (options) => createCitrus(fruit, options)]),
);
