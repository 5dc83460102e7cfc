import { lerp } from '../../studio/math.js';
import { createMesh } from '../../studio/mesh.js';
import { formatColor, formatNumber, formatVector } from '../../studio/pov.js';
import { getPolarPoint, mergeParts, repeatText, transformPart } from '../part.js';
import { formatSurfacePoint, placeOnSurface } from './anchors.js';
import { formatOrganicTexture } from './materials.js';

const GRATINGS = {
  nutmeg: { colors: ['#5c3418', '#a06c38'], count: 520, size: 0.05 },
  cinnamon: { colors: ['#84401a', '#b46c30'], count: 900, size: 0.036 },
  chocolate: { colors: ['#2a140a', '#54301c'], count: 300, size: 0.09 },
  pepper: { colors: ['#14100c', '#484034'], count: 150, size: 0.055 },
};
const CINNAMON_STICK_HEIGHT = 2.6;
const BITTERS_DROP_COUNT = 5;

/** Grains scattered over the middle of the ice, foam or liquid. */
export function createGrating(spice, { surfaceRadius, random }) {
  const { colors, count, size } = GRATINGS[spice];
  const grains = repeatText(count, () => {
    const radiusRatio = Math.min(0.85, 0.27 * Math.sqrt(-2 * Math.log(1 - random())));
    const position = getPolarPoint(surfaceRadius * radiusRatio, 0, random() * 360);
    const scale = [1.6, 0.6, 0.9].map((ratio) => ratio * size * (0.35 + random() ** 2));
    return `sphere{0,1 scale ${formatVector(scale)} rotate y*${formatNumber(random() * 180)} translate ${formatSurfacePoint(position)}}`;
  });
  return {
    detailText: `union{${grains} ${formatOrganicTexture({ colors, finish: 'matte', grain: [0.1, 0.1, 0.1] })} no_shadow}`,
  };
}

/** A rolled quill along y that starts `depth` below the origin. */
export function createCinnamonStick(depth) {
  const getPoint = (u, v) => {
    const angle = u * 4.6 * Math.PI + 2.4;
    const radius = lerp(0.14, 0.52, u);
    return [
      radius * Math.cos(angle),
      lerp(-depth, CINNAMON_STICK_HEIGHT + 0.25 * (1 - u), v),
      radius * Math.sin(angle),
    ];
  };
  return {
    sceneText: `object{${createMesh([getPoint], 60, 2)}
      ${formatOrganicTexture({ colors: ['#6c3414', '#b06c34'], finish: 'matte', grain: [0.15, 2.5, 0.15], bumpSize: 0.5 })}}`,
    points: [
      [-0.5, CINNAMON_STICK_HEIGHT + 0.3, 0],
      [0.5, CINNAMON_STICK_HEIGHT + 0.3, 0],
    ],
  };
}

export function createStarAnise() {
  const formatRing = (object) =>
    repeatText(8, (index) => `object{${object} rotate y*${index * 45 + 10}}`);
  const star = {
    sceneText: `union{${formatRing('union{sphere{0,1 scale <.62,.24,.27> translate x*.75} cone{x,.2,<1.65,.14,0>,.02}}')}
        sphere{0,.25} ${formatOrganicTexture({ colors: ['#48200e', '#84461e'], finish: 'matte', grain: [0.3, 0.3, 0.3], bumpSize: 0.7 })}}
      union{${formatRing('sphere{0,1 scale <.3,.12,.12> translate <.78,.19,0>}')}
        ${formatOrganicTexture({ colors: ['#a8642c', '#c88844'], finish: 'wet' })}}`,
    points: [[0, 0.4, 1.6]],
  };
  return transformPart(star, { rotation: [-16, 0, 0], position: [0, 0.35, 0] });
}

export function createCoffeeBeans(serving) {
  const bean = {
    sceneText: `difference{sphere{0,1 scale <.68,.32,.48>} box{<-1,.16,-.04>,<1,1,.04> rotate y*5}
      ${formatOrganicTexture({ colors: ['#24120a', '#4c2814'], finish: 'waxy', bumpSize: 0.3 })} translate y*.1}`,
  };
  return mergeParts(
    [30, 150, 270].map((azimuth) =>
      placeOnSurface(transformPart(bean, { rotation: [0, azimuth, 0] }), serving, {
        radiusRatio: 0.92 / serving.surfaceRadius,
        azimuth,
      }),
    ),
  );
}

/** A ring of drops that bleed into the foam. */
export function createBittersDrops({ surfaceRadius, random }) {
  const firstAzimuth = random() * 360;
  const drops = repeatText(BITTERS_DROP_COUNT, (index) => {
    const position = getPolarPoint(
      surfaceRadius * 0.48,
      0,
      firstAzimuth + (index * 360) / BITTERS_DROP_COUNT,
    );
    return `disc{y*.08,y,1
      pigment{cylindrical turbulence .12 color_map{[.12 ${formatColor('#e09654')} transmit 1]
        [.42 ${formatColor('#cc7434')} transmit .25][.7 ${formatColor('#963416')}]}}
      finish{diffuse .6 emission .45} no_shadow
      scale ${formatNumber(0.55 + 0.15 * random())} translate ${formatSurfacePoint(position)}}`;
  });
  return { detailText: drops };
}
