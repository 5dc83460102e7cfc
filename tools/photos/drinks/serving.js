import { getRadiusAt } from '../studio/lathe.js';
import { createRandom } from '../studio/random.js';
import { FOAM_STYLES } from './foam.js';
import { getVessel } from './vessels/index.js';

/** Foam and crushed ice fill the vessel higher: the fraction of its headroom that remains. */
const FOAM_HEADROOM_RATIO = 0.4;
const CRUSHED_ICE_HEADROOM = 0.6;
const MOUND_HEIGHT_RATIO = 0.5;
/** How far the head of a fizz with egg white stands above the rim. */
const FIZZ_HEAD_RISE = 1.1;
const MIN_VISIBLE_CARBONATION = 0.08;

function getHeadroom({ ice, foam }, vessel) {
  if (ice === 'crushed') return CRUSHED_ICE_HEADROOM;
  return vessel.headroom * (foam ? FOAM_HEADROOM_RATIO : 1);
}

/**
 * The drink plus the measurements that its parts share. `level` is the top of the liquid and
 * `surfaceHeight` the top of the foam, if any. Crushed ice rises `moundHeight` above the rim.
 */
export function createServing(drink) {
  const vessel = getVessel(drink.glass);
  const isCrushed = drink.ice === 'crushed';
  const foam = isCrushed ? null : drink.foam;
  const isSparkling = drink.body.carbonation >= MIN_VISIBLE_CARBONATION;
  const fillHeight = vessel.rimHeight - getHeadroom(drink, vessel);
  const hasFizzHead = foam === 'egg' && isSparkling && drink.ice === 'none' && !vessel.hasStem;
  return {
    ...drink,
    foam,
    vessel,
    isSparkling,
    hasCubes: drink.ice === 'cube' || drink.ice === 'large',
    level: fillHeight - (foam ? FOAM_STYLES[foam].thickness : 0),
    surfaceHeight: hasFizzHead ? vessel.rimHeight + FIZZ_HEAD_RISE : fillHeight,
    surfaceRadius: getRadiusAt(vessel.inner, fillHeight),
    moundHeight: isCrushed ? Math.min(vessel.rimRadius, 4.2) * MOUND_HEIGHT_RATIO : 0,
    random: createRandom(drink.id),
  };
}
