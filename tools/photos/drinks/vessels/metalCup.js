import { joinWallProfiles } from '../../studio/glass.js';
import { createLathe, getRadiusAt } from '../../studio/lathe.js';
import { formatColor, formatVector } from '../../studio/pov.js';
import { getPolarPoint, repeatText } from '../part.js';
import { createHandleMesh } from './handle.js';

const METALS = {
  silver: { color: '#dfe1e4', normal: 'bumps .035 scale .05' },
  copper: { color: '#ee9c6e', normal: 'crackle .55 form <1,0,0> poly_wave 2 scale .95' },
};
const HANDLE_COLOR = '#e6bf72';
const HANDLE_RADIUS = 0.3;
const BEAD_COUNT = 84;
const BEAD_RADIUS = 0.13;

/** The studio is dark behind the camera, so metal gets a striped card there to reflect. */
const REFLECTOR_CARD = `cylinder{-y*12,y*30,24 open hollow clipped_by{plane{z,-2}}
  pigment{radial color_map{[0 rgb .25][.08 rgb .9][.16 rgb .6][.2 rgb .08][.25 rgb .3]
    [.31 rgb 1.1][.38 rgb 1.5][.45 rgb .5][.5 rgb .2]}}
  finish{diffuse 0 emission 1} no_image no_shadow}`;

function formatMetalTexture(color, normal) {
  return `texture{pigment{${formatColor(color)}} normal{${normal}}
    finish{diffuse .3 brilliance 2.5 emission .05 specular .6 roughness .025 metallic
      reflection{.62 metallic}}}`;
}

function formatBeadRing(outer, height) {
  return repeatText(BEAD_COUNT, (index) => {
    const center = getPolarPoint(getRadiusAt(outer, height), height, (index * 360) / BEAD_COUNT);
    return `sphere{${formatVector(center)},${BEAD_RADIUS}}`;
  });
}

export function createMetalCup({ material, outer, inner, handle, beadHeights = [] }) {
  const { color, normal } = METALS[material];
  const handleText = handle
    ? `object{${createHandleMesh(handle, HANDLE_RADIUS)} ${formatMetalTexture(HANDLE_COLOR, 'bumps .02')}}`
    : '';
  return {
    sceneText: `union{object{${createLathe(joinWallProfiles(outer, inner))}}
      ${beadHeights.map((height) => formatBeadRing(outer, height)).join('\n')}
      ${handleText} ${formatMetalTexture(color, normal)}}`,
    detailText: REFLECTOR_CARD,
  };
}
