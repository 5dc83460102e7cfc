import { getRadiusAt } from '../studio/lathe.js';
import { createRange, lerp } from '../studio/math.js';
import { createBerry } from './garnishes/berries.js';
import { createCitrusWedge } from './garnishes/citrus.js';
import { createHerbLeaf } from './garnishes/herbs.js';
import { createCucumberSlice } from './garnishes/vegetables.js';
import { getPolarPoint, mergeParts, transformPart } from './part.js';

/** `halfWidth` and `halfDepth` (cm) keep a piece inside the curved wall. */
export const SOLID_STYLES = {
  mint: {
    piecesPerCm: 0.7,
    halfWidth: 1.2,
    halfDepth: 0.15,
    createModel: (random) => createHerbLeaf('mint', 2.4, random),
  },
  lime: {
    piecesPerCm: 0.55,
    halfWidth: 1.7,
    halfDepth: 0.35,
    createModel: () =>
      transformPart(createCitrusWedge('lime'), { scale: 0.68, position: [0, -0.6, 0] }),
  },
  berries: {
    piecesPerCm: 0.8,
    halfWidth: 0.6,
    halfDepth: 0.75,
    createModel: (random) => createBerry('raspberry', random),
  },
  cucumber: {
    piecesPerCm: 0.4,
    halfWidth: 1.6,
    halfDepth: 0.15,
    createModel: () => transformPart(createCucumberSlice(), { scale: 0.75 }),
  },
};
/** Azimuths that spread consecutive pieces over the side that faces the camera. */
const AZIMUTHS = [110, 45, 150, 80, 20, 125, 60];

/** Muddled leaves and fruit, pressed against the wall where a cloudy drink still shows them. */
export function createSolids({ vessel, level, solids, random }) {
  if (!solids || vessel.material !== 'glass') return {};
  const { piecesPerCm, halfWidth, halfDepth, createModel } = SOLID_STYLES[solids];
  const margin = halfWidth + halfDepth;
  const bottom = vessel.bottomHeight + margin + (vessel.hasStem ? 1 : 0);
  const count = Math.ceil((level - vessel.bottomHeight) * piecesPerCm);
  return mergeParts(
    createRange(count).map((index) => {
      const height = lerp(bottom, level - margin * 0.7, (index + random() * 0.8) / count);
      const wallRadius = Math.min(
        ...[-0.7, 0.7].map((side) =>
          getRadiusAt(vessel.inner, Math.min(level, height + side * margin)),
        ),
      );
      const distance = Math.sqrt(Math.max(0, wallRadius ** 2 - halfWidth ** 2)) - halfDepth - 0.12;
      const azimuth = AZIMUTHS[index % AZIMUTHS.length] + random() * 16;
      const piece = transformPart(createModel(random), {
        scale: 0.62 + 0.45 * random(),
        rotation: [0, random() * 70 - 35, random() * 360],
      });
      return transformPart(piece, {
        rotation: [0, azimuth - 90, 0],
        position: getPolarPoint(distance, height, azimuth),
      });
    }),
  );
}
