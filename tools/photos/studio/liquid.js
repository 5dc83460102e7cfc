import { toLinearColor } from './color.js';
import { createLathe, getRadiusAt } from './lathe.js';
import { lerp, scaleVector, smoothstep } from './math.js';
import { formatColor, formatNumber, formatVector } from './pov.js';

/** The liquid reaches into the wall, because an air gap would reflect like a mirror. */
const WALL_OVERLAP = 0.03;
/** Pairs of [distance from the wall, height above the level]. */
const MENISCUS = [
  [0, 0.1],
  [0, 0.12],
  [0.04, 0.12],
  [0.09, 0.06],
  [0.18, 0.02],
  [0.35, 0],
  [0.6, 0],
];
const MIN_TRANSMITTANCE = 0.0002;
/** Extinction per centimetre at cloudiness 1. */
const MAX_TURBIDITY = 0.9;

function createLiquidProfile(inner, level) {
  const radius = getRadiusAt(inner, level + MENISCUS[0][1]) + WALL_OVERLAP;
  const wall = inner
    .filter(([, height]) => height < level - 0.05)
    .map(([wallRadius, height]) => [
      wallRadius && wallRadius + WALL_OVERLAP,
      height - WALL_OVERLAP,
    ]);
  const surface = MENISCUS.filter(([inset]) => inset < radius).map(([inset, rise]) => [
    radius - inset,
    level + rise,
  ]);
  return [...wall, ...surface, [0, level]];
}

/**
 * Absorption and emission per centimetre. Emission stands in for scattered light, which would cost
 * many times more to trace. The cloudier the liquid, the more of its colour comes from emission.
 */
export function getMediaCoefficients({ color, cloudiness = 0, depth = 6 }) {
  const linearColor = toLinearColor(color);
  const turbidity = MAX_TURBIDITY * cloudiness ** 1.5;
  const dyeWeight = lerp(1, 0.15, smoothstep(0, 0.6, cloudiness));
  return {
    absorption: linearColor.map(
      (channel) => turbidity - (dyeWeight * Math.log(Math.max(channel, MIN_TRANSMITTANCE))) / depth,
    ),
    emission: scaleVector(linearColor, turbidity),
    sampleCount: Math.ceil(3 + turbidity * 9),
  };
}

/** A density that makes a cloudy liquid brightest near the surface on the key light's side. */
export function formatLightFalloff(inner, level) {
  const radius = Math.max(...createLiquidProfile(inner, level).map(([pointRadius]) => pointRadius));
  const height = Math.max(level - inner[0][1], radius);
  return `density{spherical color_map{[0 rgb .4][1 rgb 1.08]}
    scale ${formatVector([radius * 2.4, height * 2, radius * 2.4])}
    translate ${formatVector([-0.65 * radius, level - 0.15 * height, -0.6 * radius])}}`;
}

function formatUniformMedia({ inner, level, ...appearance }) {
  const { absorption, emission, sampleCount } = getMediaCoefficients(appearance);
  if (!appearance.cloudiness) {
    return `media{method 2 intervals 1 samples 1 absorption ${formatColor(absorption)}}`;
  }
  const sampling = `method 3 intervals 1 samples ${formatNumber(sampleCount)} aa_level 1`;
  return `media{${sampling} absorption ${formatColor(absorption)}}
    media{${sampling} emission ${formatColor(emission)} ${formatLightFalloff(inner, level)}}`;
}

/**
 * Fills the `inner` profile up to `level`. `color` is the look of `depth` centimetres against
 * white; `cloudiness` runs from 0 (clear) to 1 (opaque). `media` replaces both for layered liquids.
 */
export function createLiquidObject({ displacePoint, media, ...liquid }) {
  const mesh = createLathe(createLiquidProfile(liquid.inner, liquid.level), { displacePoint });
  return `object{${mesh} hollow
    texture{pigment{rgbt 1} finish{Dielectric} normal{bumps .03 scale 1.5}}
    interior_texture{BackFace}
    interior{ior 1.36 ${media ?? formatUniformMedia(liquid)}}
    Transparent()}`;
}
