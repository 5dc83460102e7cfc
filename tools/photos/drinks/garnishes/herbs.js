import { createLeaf } from '../../studio/leaf.js';
import { getLeafTextures } from '../../studio/leafTexture.js';
import { lerp } from '../../studio/math.js';
import { formatNumber, formatVector } from '../../studio/pov.js';
import { mergeParts, repeatText, transformPart } from '../part.js';
import { estimateTopHeight, placeInside } from './anchors.js';
import { formatOrganicTexture } from './materials.js';

/** Opposite pairs of leaves, from the lowest up. */
const MINT_TIERS = [
  { height: 0, length: 3.2, tilt: 52 },
  { height: 0.9, length: 3, tilt: 38 },
  { height: 1.7, length: 2.3, tilt: 26 },
  { height: 2.2, length: 1.5, tilt: 12 },
];
const MINT_BOUQUET = [
  { scale: 1, rotation: [-22, 0, -8], position: [0.3, 0, -0.2] },
  { scale: 0.85, rotation: [-10, 40, 22], position: [-0.8, 0.4, 0.5] },
];
const WOODY_HERBS = {
  rosemary: {
    leavesPerCm: 13,
    leafSize: [0.11, 0.85, 0.05],
    spread: 36,
    stemRadius: 0.09,
    colors: ['#2f5528', '#64884c'],
  },
  thyme: {
    leavesPerCm: 7,
    leafSize: [0.16, 0.36, 0.04],
    spread: 55,
    stemRadius: 0.045,
    colors: ['#48702c', '#7c9c50'],
  },
};

/** A leaf with its base at the origin; see createLeaf. */
export function createLeafPart(leaf) {
  const { herb, length, curl } = leaf;
  return {
    sceneText: createLeaf(leaf),
    textures: Object.values(getLeafTextures(herb)),
    points: [[0, (length * Math.sin(curl)) / curl, (-length * (1 - Math.cos(curl))) / curl]],
  };
}

/** A nearly flat leaf in the xy plane, centred on the origin. */
export function createHerbLeaf(herb, length, random) {
  const leaf = createLeafPart({ herb, length, curl: 0.4, seed: random() * 90 });
  return transformPart(leaf, { rotation: [11, 0, 0], position: [0, -length / 2, 0] });
}

/** A leaf that lies on one edge and shows its face to the camera. */
export function createFloatingLeaf(herb, random) {
  const length = herb === 'mint' ? 3.8 : 4.5;
  const sideways = transformPart(createHerbLeaf(herb, length, random), { rotation: [0, 0, -72] });
  return transformPart(sideways, { rotation: [66, 0, 0], position: [0, 0.62, 0] });
}

function createMintSprig(stemLength, random) {
  const leaves = MINT_TIERS.flatMap(({ height, length, tilt }, tier) =>
    [0, 180].map((side) =>
      transformPart(
        createLeafPart({ herb: 'mint', length, curl: 0.7 + random() * 0.6, seed: random() * 90 }),
        {
          rotation: [-tilt - random() * 12, tier * 90 + side + 35 + random() * 25, 0],
          position: [0, height, 0],
        },
      ),
    ),
  );
  const stem = `cylinder{-y*${stemLength},y*2.3,.075 pigment{rgb <.2,.33,.06>} finish{emission .3}}`;
  return mergeParts([{ sceneText: stem }, ...leaves]);
}

/** A bouquet planted in the ice, or one small sprig at the edge of a drink without ice. */
export function createMintGarnish(serving, { azimuth }) {
  const { vessel, random } = serving;
  if (serving.ice === 'none') {
    const sprig = transformPart(createMintSprig(1, random), { scale: 0.75, rotation: [-20, 0, 0] });
    return placeInside(sprig, serving, {
      azimuth,
      inset: 1.4,
      height: serving.surfaceHeight + 0.3,
      tilt: 18,
    });
  }
  const inset = 1.9;
  const bouquet = mergeParts(
    MINT_BOUQUET.map((placement) => transformPart(createMintSprig(2.8, random), placement)),
  );
  const height = Math.max(
    vessel.rimHeight - 0.2,
    estimateTopHeight(serving, vessel.rimRadius - inset),
  );
  return placeInside(bouquet, serving, { azimuth, inset, height, tilt: 12 });
}

/** A rosemary or thyme stem along y, from `depth` below the origin to `height` above it. */
export function createWoodySprig(herb, { depth, height, random }) {
  const { leavesPerCm, leafSize, spread, stemRadius, colors } = WOODY_HERBS[herb];
  const lowestLeaf = -Math.min(depth, 3);
  const leafCount = Math.round((height - lowestLeaf) * leavesPerCm);
  const leaves = repeatText(leafCount, (index) => {
    const fraction = index / leafCount;
    return `sphere{y,1 scale ${formatVector(leafSize)} scale ${formatNumber(lerp(1.1, 0.7, fraction ** 2))}
      rotate ${formatVector([0, random() * 180, spread * (0.7 + 0.6 * random())])} rotate y*${index * 137}
      translate y*${formatNumber(lerp(lowestLeaf, height, fraction))}}`;
  });
  return {
    sceneText: `cone{-y*${formatNumber(depth)},${stemRadius},y*${formatNumber(height)},${stemRadius / 2}
        ${formatOrganicTexture({ colors: ['#5c4828', '#7c7840'], finish: 'matte' })}}
      union{${leaves} ${formatOrganicTexture({ colors, finish: 'waxy' })}}`,
    points: [
      [-0.8, height + leafSize[1] * 1.4, 0],
      [0.8, height + leafSize[1] * 1.4, 0],
    ],
  };
}

/** Thyme is thin, so three stems fan out from the rim. */
export function createThymeBunch(depth, random) {
  return mergeParts([
    createWoodySprig('thyme', { depth, height: 4.4, random }),
    ...[-17, 19].map((angle) =>
      transformPart(createWoodySprig('thyme', { depth: 0.1, height: 3.5, random }), {
        rotation: [angle / 2, 0, angle],
      }),
    ),
  ]);
}
