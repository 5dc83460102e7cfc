import { toLinearColor } from '../studio/color.js';
import { lerp, scaleVector } from '../studio/math.js';
import { formatColor, formatNumber, formatVector } from '../studio/pov.js';

/** `ambient` is the emission of a surface that faces upward; `highlight` is POV-Ray finish text. */
const FINISHES = {
  matte: { diffuse: 0.74, ambient: 0.42, highlight: 'specular .03 roughness .2' },
  satin: { diffuse: 0.74, ambient: 0.42, highlight: 'specular .2 roughness .04' },
  waxy: { diffuse: 0.74, ambient: 0.44, highlight: 'specular .42 roughness .016' },
  glossy: {
    diffuse: 0.72,
    ambient: 0.4,
    highlight: 'specular .6 roughness .005 reflection{.022,.16}',
  },
  moist: { diffuse: 0.66, ambient: 0.42, highlight: 'specular .5 roughness .003' },
  glazed: {
    diffuse: 0.8,
    ambient: 0.3,
    highlight: 'specular .5 roughness .006 reflection{.03,.2}',
  },
  crystalline: { diffuse: 0.46, ambient: 0.62, highlight: 'specular .5 roughness .02' },
  metal: {
    diffuse: 0.45,
    ambient: 0.3,
    highlight: 'specular .6 roughness .03 metallic reflection{.24 metallic}',
  },
};
/** The studio has no radiosity, so surfaces that face the floor get less of the ambient term. */
const UNDERSIDE_AMBIENT_RATIO = 0.6;

const formatScale = (scale) => (Array.isArray(scale) ? formatVector(scale) : formatNumber(scale));

export function scaleColor(color, factor) {
  return scaleVector(toLinearColor(color), factor);
}

export function mixColors(first, second, fraction) {
  return lerp(toLinearColor(first), toLinearColor(second), fraction);
}

/** `stops` lists `[position, color]`. */
export function formatColorMap(stops) {
  return `color_map{${stops.map(([position, color]) => `[${position} ${formatColor(color)}]`).join('')}}`;
}

/** A pigment of irregular patches about `scale` centimetres wide; a vector gives streaks. */
export function formatMottling(first, second, scale) {
  return `bozo turbulence .5 ${formatColorMap([
    [0.2, first],
    [0.8, second],
  ])} scale ${formatScale(scale)}`;
}

/** A pigment whose `stops` run from the origin (0) out to `radius` (1), a number or a vector. */
export function formatRadialGradient(stops, radius) {
  const inwardStops = stops
    .map(([position, color]) => [formatNumber(1 - position), color])
    .toReversed();
  return `spherical ${formatColorMap(inwardStops)} scale 8 warp{turbulence .16} scale 1/8 scale ${formatScale(radius)}`;
}

/** A pigment whose `stops` run along y from `bottom` (0) to `top` (1), with slight streaks. */
export function formatLengthGradient(stops, bottom, top) {
  return `gradient y ${formatColorMap(stops)} warp{turbulence <0,.025,0>}
    scale <.15,${formatNumber(top - bottom)},.15> translate y*${formatNumber(bottom)}`;
}

/** Adds dots of `color`, about `spacing` centimetres apart, to a pigment. */
export function formatSpeckles(pigment, color, spacing) {
  return `pigment_pattern{crackle form <1,0,0> scale ${spacing}} pigment_map{[.08 ${formatColor(color)}][.2 ${pigment}]}`;
}

export function formatBumps(strength, scale) {
  return `bumps ${strength} scale ${formatScale(scale)}`;
}

/** A POV-Ray texture from a `color` or a `pigment` pattern, a name in FINISHES and a `normal` pattern. */
export function formatMaterial({ color, pigment = formatColor(color), finish = 'satin', normal }) {
  const { diffuse, ambient, highlight } = FINISHES[finish];
  const formatLayer = (emission) =>
    `pigment{${pigment}} ${normal ? `normal{${normal}}` : ''}
      finish{diffuse ${diffuse} emission ${formatNumber(emission)} ${highlight}}`;
  return `texture{slope y texture_map{[.08 ${formatLayer(ambient * UNDERSIDE_AMBIENT_RATIO)}]
    [.48 ${formatLayer(ambient)}]}}`;
}
