import { formatNumber, formatVector } from './pov.js';

/** The frame size (cm) at which the positions below apply; the rig scales with the frame. */
const REFERENCE_FRAME_SIZE = 18;
const SOFTBOX_DISTANCE = 16;
const SOFTBOXES = [
  { width: 7.5, height: 38, power: 7, elevation: 0, azimuth: 68 },
  { width: 2.3, height: 38, power: 6, elevation: 0, azimuth: -82 },
  { width: 10.5, height: 8.7, power: 3, elevation: 80, azimuth: 150 },
];

/** A softbox appears only in reflections; the light sources do the shading. */
function formatSoftbox({ width, height, power, elevation, azimuth }) {
  return `box{<-1,-1,0>,<1,1,.001>
    pigment{boxed color_map{[0 rgb .07][.1 rgb ${formatNumber(power * 0.3)}][1 rgb ${power}]}}
    finish{emission 1 diffuse 0} no_shadow no_image
    scale ${formatVector([width / 2, height / 2, 1])} translate -z*${SOFTBOX_DISTANCE}
    rotate ${formatVector([elevation, azimuth, 0])}}`;
}

export function formatLights({ target, frameSize }) {
  return `union{
    ${SOFTBOXES.map(formatSoftbox).join('\n')}
    light_source{<-45,50,-45> rgb <1,.97,.93>*.85
      area_light 30*x,30*z,5,5 adaptive 0 circular orient media_interaction off}
    light_source{<50,16,-50> rgb .25 shadowless media_interaction off}
    scale ${formatNumber(frameSize / REFERENCE_FRAME_SIZE)}
    translate ${formatVector([target[0], target[1] * 0.6, target[2]])}}`;
}
