import { ML_PER_UNIT } from '../../../src/domain/amounts.js';
import { addVectors, lerp, scaleVector } from '../studio/math.js';

const MILLILITERS_PER_UNIT = { ...ML_PER_UNIT, barspoon: 5, dash: 0.8, drop: 0.05 };
/** Solids tint the drink like this many millilitres of liquid, but add no volume. */
const SOLID_DOSE_PER_UNIT = { whole: 10, gram: 1, pinch: 0.3 };
/** Millilitres for a line without an amount, by its note. Any other note is a trace. */
const UNMEASURED_VOLUMES = [
  { pattern: /\b(top|fill)\b/i, volume: 75 },
  { pattern: /\b(float|splash)\b/i, volume: 15 },
];
const TRACE_VOLUME = 1;
/** Melted ice, as a fraction of the poured volume. */
const DILUTION = 0.2;
const MIN_CHANNEL = 0.002;
const MAX_CLOUDINESS = 0.99;
/** Light travels this much less far through an opaque drink, so dyes look paler in it. */
const OPAQUE_PATH_RATIO = 0.3;

function measureLine({ amount, unit, note }) {
  if (amount === null) {
    const volume =
      UNMEASURED_VOLUMES.find(({ pattern }) => pattern.test(note))?.volume ?? TRACE_VOLUME;
    return { dose: volume, volume };
  }
  if (unit in SOLID_DOSE_PER_UNIT) return { dose: amount * SOLID_DOSE_PER_UNIT[unit], volume: 0 };
  if (!(unit in MILLILITERS_PER_UNIT)) throw new Error(`Unknown unit "${unit}"`);
  const volume = amount * MILLILITERS_PER_UNIT[unit];
  return { dose: volume, volume };
}

function getPathRatio(cloudiness) {
  return lerp(1, OPAQUE_PATH_RATIO, cloudiness ** 2);
}

/** Cloudiness saturates, so it mixes as odds: a little cream makes a whole drink opaque. */
function getScattering({ cloudiness }) {
  return cloudiness / (1 - Math.min(cloudiness, MAX_CLOUDINESS));
}

function getAbsorbance({ color, tintStrength, cloudiness }) {
  return color.map(
    (channel) =>
      (-Math.log(Math.max(channel, MIN_CHANNEL)) * tintStrength) / getPathRatio(cloudiness),
  );
}

/**
 * Mixes lines of `{ amount, unit, note, liquid }` into `{ color, cloudiness, carbonation }`.
 * Colours are linear and mix by absorbance (the Beer-Lambert law).
 */
export function mixLines(lines) {
  const portions = lines.map((line) => ({ ...measureLine(line), liquid: line.liquid }));
  const pouredVolume = portions.reduce((total, { volume }) => total + volume, 0);
  if (pouredVolume === 0) throw new Error('The drink has no liquid line to mix');

  let scattering = 0;
  let carbonation = 0;
  let absorbance = [0, 0, 0];
  for (const { dose, liquid } of portions) {
    const share = dose / (pouredVolume * (1 + DILUTION));
    scattering += share * getScattering(liquid);
    carbonation += share * liquid.carbonation;
    absorbance = addVectors(absorbance, scaleVector(getAbsorbance(liquid), share));
  }
  const cloudiness = scattering / (1 + scattering);
  const color = absorbance.map((value) => Math.exp(-value * getPathRatio(cloudiness)));
  return { color, cloudiness, carbonation };
}
