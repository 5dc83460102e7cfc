import { getRadiusAt } from '../../studio/lathe.js';
import { formatColor, formatNumber, formatVector } from '../../studio/pov.js';
import { sampleNoise } from '../../studio/random.js';
import { getPolarPoint, repeatText } from '../part.js';

const COATINGS = {
  salt: { colors: ['#ffffff', '#e4e4e2'], grainSize: 0.055, grainsPerCm: 95 },
  sugar: { colors: ['#fffcf2', '#ece4d0'], grainSize: 0.04, grainsPerCm: 170 },
  'chile salt': { colors: ['#a82810', '#d05820', '#ecc8a8'], grainSize: 0.048, grainsPerCm: 130 },
};
const BAND_HEIGHT = 0.75;

/** Crystals on the outside of the rim, thinning out toward an uneven lower edge. */
export function createRimCoating(coating, { vessel, random }) {
  const { colors, grainSize, grainsPerCm } = COATINGS[coating];
  const countPerColor = Math.round((2 * Math.PI * vessel.rimRadius * grainsPerCm) / colors.length);
  const formatGrain = () => {
    const azimuth = random() * 360;
    const height =
      vessel.rimHeight - BAND_HEIGHT * random() ** 1.7 * (1 + 0.3 * sampleNoise(azimuth / 12, 0));
    const center = getPolarPoint(
      getRadiusAt(vessel.outer, height) + 0.05 * random(),
      height + 0.1 * random(),
      azimuth,
    );
    const halfSize = formatNumber(grainSize * (0.5 + 0.8 * random()));
    return `box{-${halfSize},${halfSize} rotate ${formatVector([random() * 90, random() * 90, 0])} translate ${formatVector(center)}}`;
  };
  const unions = colors.map(
    (color) => `union{${repeatText(countPerColor, formatGrain)}
      pigment{${formatColor(color)}} finish{diffuse .6 emission .5 specular .4} no_shadow}`,
  );
  return { detailText: unions.join('\n') };
}
