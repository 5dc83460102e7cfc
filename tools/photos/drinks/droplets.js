import { getRadiusAt } from '../studio/lathe.js';
import { lerp } from '../studio/math.js';
import { formatNumber, formatVector } from '../studio/pov.js';
import { sampleNoise } from '../studio/random.js';
import { getPolarPoint, repeatText } from './part.js';

const BUBBLES_PER_CM = 70;
const DROPLETS_PER_CM = 120;

export function createBubbles({ vessel, level, body, isSparkling, random }) {
  if (!isSparkling || vessel.material !== 'glass') return {};
  const bottom = vessel.bottomHeight + 0.5;
  const count = Math.round((level - bottom) * BUBBLES_PER_CM * Math.sqrt(body.carbonation));
  const bubbles = repeatText(count, () => {
    const height = lerp(bottom, level, random() ** 0.7);
    const radius = 0.03 + 0.065 * random() ** 3;
    const distance = (getRadiusAt(vessel.inner, height) - 2 * radius) * random() ** 0.2;
    return `sphere{${formatVector(getPolarPoint(distance, height, random() * 200 - 10))},${formatNumber(radius)}}`;
  });
  return {
    detailText: `union{${bubbles}
      texture{pigment{rgbt <1,1,1,.74>} finish{Dielectric emission 1}} interior_texture{BackFace}
      interior{ior 1.1} no_shadow no_reflection}`,
  };
}

/** Condensation on the side of an iced glass that faces the camera. */
export function createCondensation({ vessel, level, ice, random }) {
  const isHiddenByIce = ice === 'crushed' && vessel.material === 'glass';
  if (ice === 'none' || isHiddenByIce || vessel.material === 'ceramic') return {};
  const bottom = vessel.bottomHeight + (vessel.hasStem ? 2 : 0.5);
  const droplets = repeatText(Math.round((level - bottom) * DROPLETS_PER_CM), () => {
    const height = lerp(bottom, level, random());
    const azimuth = lerp(22, 158, random());
    // Large droplets turn into dark spots, so nearly all stay small.
    const radius = 0.026 + 0.09 * random() ** 8;
    const isDryPatch = sampleNoise(azimuth / 30, height / 2) < -0.25;
    if (isDryPatch) return '';
    return `sphere{0,${formatNumber(radius)} scale ${formatVector([0.45, 1 + random() * 0.4, 1])}
      translate ${formatVector([getRadiusAt(vessel.outer, height), height, 0])} rotate y*${formatNumber(azimuth)}}`;
  });
  return {
    detailText: `union{${droplets}
      texture{pigment{rgbt <1,1,1,.975>} finish{diffuse 0 emission 1 specular .9 roughness .012}}
      interior_texture{BackFace} interior{ior 1.14} no_shadow no_reflection}`,
  };
}
