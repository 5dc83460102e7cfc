import { createGlassObject } from '../../studio/glass.js';
import { roundProfile } from '../../studio/lathe.js';
import { memoizeByKey } from '../../studio/memoize.js';
import { formatNumber } from '../../studio/pov.js';
import { createHandleMesh } from './handle.js';
import { createMetalCup } from './metalCup.js';
import { VESSEL_PROFILES } from './profiles.js';
import { createTikiMug } from './tikiMug.js';

const RIM_OUTLINE_RADIUS = 0.017;
const GLASS_HANDLE_RADIUS = 0.42;

export const GLASS_NAMES = Object.keys(VESSEL_PROFILES);

/** The geometry for a value of the catalog's `glass` column. */
export function getVessel(glassName) {
  if (!GLASS_NAMES.includes(glassName)) {
    throw new Error(`Unknown glass "${glassName}". Expected one of: ${GLASS_NAMES.join(', ')}`);
  }
  const profile = VESSEL_PROFILES[glassName];
  const [rimRadius, rimHeight] = profile.outer.at(-1);
  return {
    name: glassName,
    material: 'glass',
    ...profile,
    outer: roundProfile(profile.outer),
    inner: roundProfile(profile.inner),
    rimRadius,
    rimHeight,
    bottomHeight: profile.inner[0][1],
  };
}

/** A faint ring over the rim, whose far side would otherwise vanish against the backdrop. */
function formatRimOutline({ inner, rimRadius, rimHeight }) {
  const halfThickness = (rimRadius - inner.at(-1)[0]) / 2;
  return `torus{${formatNumber(rimRadius - halfThickness)},${RIM_OUTLINE_RADIUS}
    pigment{rgb .42 transmit .6} finish{diffuse 0 emission 1}
    no_shadow no_reflection translate y*${formatNumber(rimHeight + halfThickness)}}`;
}

function createGlass(vessel) {
  const { outer, inner, hasStem, handle } = vessel;
  const body = `${createGlassObject({ outer, inner, baseDistortion: hasStem ? 0 : 1 })}
    ${formatRimOutline(vessel)}`;
  if (!handle) return { sceneText: body };
  return {
    sceneText: `${body} object{${createHandleMesh(handle, GLASS_HANDLE_RADIUS)}
      texture{pigment{rgb .82 filter GlassFilter} finish{Dielectric}} interior_texture{BackFace}
      interior{ior 1.5} Transparent()}`,
  };
}

/** A glass is the largest mesh of a scene and is the same for every drink. */
const getGlass = memoizeByKey((glassName) => createGlass(getVessel(glassName)));

const BUILDERS_BY_MATERIAL = {
  glass: ({ name }) => getGlass(name),
  ceramic: createTikiMug,
  silver: createMetalCup,
  copper: createMetalCup,
};

export function createVesselPart({ vessel, random }) {
  const radius = Math.max(...vessel.outer.map(([pointRadius]) => pointRadius));
  const handlePoints = (vessel.handle ?? []).map(([x, y]) => [x, y, 0]);
  return {
    ...BUILDERS_BY_MATERIAL[vessel.material](vessel, random),
    points: [[-radius, 0, -radius], [radius, vessel.rimHeight, radius], ...handlePoints],
  };
}
