import { formatColor, formatNumber, formatVector } from '../../studio/pov.js';
import { formatBumpMap, formatImageMap } from '../../studio/texture.js';

const FINISHES = {
  matte: 'diffuse .75 emission .34 specular .05',
  waxy: 'diffuse .75 emission .36 specular .3 roughness .025',
  wet: 'diffuse .75 emission .3 specular .8 roughness .006',
  translucent: 'diffuse .5 emission .52 specular .35 roughness .012',
};

/** A mottled texture between two colours. `grain` is the size of the mottling on each axis. */
export function formatOrganicTexture({ colors, finish, grain = [0.6, 0.6, 0.6], bumpSize = 0.15 }) {
  return `texture{
    pigment{bozo turbulence .5 color_map{[.15 ${formatColor(colors[0])}][.85 ${formatColor(colors[1])}]}
      scale ${formatVector(grain)}}
    normal{bumps ${bumpSize} scale ${formatVector(grain.map((size) => size / 4))}}
    finish{${FINISHES[finish]}}}`;
}

/** Projects the image of a cut face along z onto a disc of `radius` around the origin. */
export function formatCutFaceTexture(texture, radius) {
  const placement = `translate -.5 scale ${formatNumber(radius * 2.02)}`;
  return `texture{pigment{${formatImageMap(texture)} ${placement}}
    normal{${formatBumpMap(texture, 2)} ${placement}} finish{${FINISHES.translucent}}}`;
}
