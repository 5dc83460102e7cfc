import { formatBackdrop, WALL_TEXTURE } from './backdrop.js';
import { computeFraming, formatCamera } from './camera.js';
import { formatLights } from './lights.js';
import { formatShadowRig } from './shadow.js';

// Shadow rays do not refract, so the shadow pass darkens glass to stand in for the deflected light.
const SHADOW_PASS = { glassFilter: 0.86, transparentModifier: '' };
const MAIN_PASS = { glassFilter: 1, transparentModifier: 'no_shadow' };

function formatHeader({ glassFilter, transparentModifier }) {
  return `#version 3.7;
    global_settings{assumed_gamma 1 max_trace_level 18 adc_bailout .034}
    #default{finish{ambient 0 diffuse .8}}
    #macro Transparent() ${transparentModifier} #end
    #declare GlassFilter=${glassFilter};
    #declare Dielectric=finish{diffuse 0 reflection{0,1 fresnel} conserve_energy}
    #declare BackFace=texture{pigment{rgbt 1} finish{diffuse 0}}`;
}

/**
 * Puts a subject in the studio. Units are centimetres, +y is up and the camera is on -z.
 *
 * @param subject.sceneText POV-Ray objects; see-through ones end with `Transparent()`.
 * @param subject.detailText Optional objects too small to cast a shadow on the floor.
 * @param subject.bounds `{ min, max }` corners of what must be in the frame.
 * @param subject.textures The textures that the objects refer to.
 * @param subject.elevation Optional camera elevation in degrees.
 * @param subject.footprints Optional `{ x, z, radius }` circles where glass touches the floor.
 */
export function composeScene(subject) {
  const { sceneText, detailText = '', textures, footprints = [] } = subject;
  const framing = computeFraming(subject);
  return {
    framing,
    footprints,
    textures: [WALL_TEXTURE, ...textures],
    shadowPassText: [formatHeader(SHADOW_PASS), formatShadowRig(framing), sceneText].join('\n'),
    mainPassText: [
      formatHeader(MAIN_PASS),
      'background{rgb .07}',
      formatCamera(framing),
      formatLights(framing),
      formatBackdrop(framing),
      sceneText,
      detailText,
    ].join('\n'),
  };
}
