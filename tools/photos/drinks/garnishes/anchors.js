// Anchors position a garnish model from the vessel's own profile, so that it rests on something in
// every vessel. Azimuths are in degrees: 0 is right, 90 faces the camera and -90 is the back.
import { getRadiusAt } from '../../studio/lathe.js';
import { lerp } from '../../studio/math.js';
import { formatNumber } from '../../studio/pov.js';
import { getMoundHeight } from '../crushedIce.js';
import { getPolarPoint, transformPart } from '../part.js';

/** A bowl at most this deep (cm) cannot hold a stalk upright. */
const SHALLOW_BOWL_DEPTH = 6.4;

export function isShallow({ rimHeight, bottomHeight }) {
  return rimHeight - bottomHeight <= SHALLOW_BOWL_DEPTH;
}

/**
 * Adds the ice and foam to the scene and declares the macro `SurfacePoint(X, Z)`, which returns the
 * highest point of ice, foam or liquid above a position.
 */
export function declareSurface({ level }, iceAndFoam) {
  const isEmpty = iceAndFoam.sceneText.trim() === '';
  const declaration = isEmpty ? '' : `#declare IceAndFoam=union{${iceAndFoam.sceneText}}`;
  const instance = isEmpty ? '' : 'object{IceAndFoam}';
  return {
    ...iceAndFoam,
    sceneText: `${declaration} ${instance}
      #declare DrinkSurface=union{plane{y,${formatNumber(level)}} ${instance}}
      #macro SurfacePoint(X,Z) trace(DrinkSurface,<X,100,Z>,-y) #end`,
  };
}

export function formatSurfacePoint([x, , z]) {
  return `SurfacePoint(${formatNumber(x)},${formatNumber(z)})`;
}

/** The approximate height of the drink's top, for framing and for planting sprigs. */
export function estimateTopHeight(serving, radius) {
  if (serving.ice === 'crushed') return getMoundHeight(serving, radius) + 0.4;
  return Math.max(serving.surfaceHeight, serving.level + (serving.ice === 'none' ? 0 : 1));
}

/** Rests a model, whose underside is at y = 0, on the ice, foam or liquid. */
export function placeOnSurface(model, serving, { radiusRatio, azimuth }) {
  const radius = serving.surfaceRadius * radiusRatio;
  const position = getPolarPoint(radius, estimateTopHeight(serving, radius), azimuth);
  return {
    ...transformPart(model, { position }),
    sceneText: `union{${model.sceneText} translate ${formatSurfacePoint(position)}}`,
  };
}

/** Slots a model in the xy plane onto the rim. Its origin ends up `lift` cm above the rim. */
export function placeOnRim(model, { vessel, random }, { azimuth, lift = 0, tilt = 0 }) {
  const side = Math.abs(azimuth) > 90 ? -1 : 1;
  const variedAzimuth = azimuth + random() * 10 - 5;
  return transformPart(transformPart(model, { rotation: [0, 0, -side * tilt] }), {
    rotation: [0, side === 1 ? variedAzimuth : variedAzimuth - 180, 0],
    position: getPolarPoint(vessel.rimRadius, vessel.rimHeight + lift, variedAzimuth),
  });
}

/**
 * Leans a model against the inside of the rim. `createModel(depth)` builds it along y, with the
 * origin at the rim and its foot `depth` cm below. `clearance` is its half thickness.
 */
export function leanOnRim(createModel, { vessel }, { azimuth, clearance }) {
  const { inner, rimHeight, bottomHeight } = vessel;
  const footHeight = isShallow(vessel) ? lerp(bottomHeight, rimHeight, 0.22) : bottomHeight + 0.3;
  const footRadius = isShallow(vessel)
    ? Math.min(2.2, getRadiusAt(inner, footHeight) - 2 * clearance)
    : 0;
  const contactRadius = inner.at(-1)[0] - clearance;
  const [run, rise] = [contactRadius + footRadius, rimHeight - footHeight];
  const leaning = transformPart(createModel(Math.hypot(run, rise)), {
    rotation: [0, 0, (-Math.atan2(run, rise) * 180) / Math.PI],
    position: [contactRadius, rimHeight + clearance / 2, 0],
  });
  return transformPart(leaning, { rotation: [0, azimuth, 0] });
}

/** Stands a model in the drink, `inset` cm from the wall, with its origin at `height`. */
export function placeInside(model, { vessel }, { azimuth, inset, height, tilt }) {
  const side = Math.abs(azimuth) > 90 ? -1 : 1;
  return transformPart(model, {
    rotation: [0, 0, -side * tilt],
    position: getPolarPoint(vessel.rimRadius - inset, height, azimuth),
  });
}
