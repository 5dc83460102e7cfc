import { leanOnRim, placeInside, placeOnRim, placeOnSurface } from './anchors.js';
import { createBerry, createStrawberry } from './berries.js';
import { createCitrusSlice, createCitrusWedge, createCitrusWheel } from './citrus.js';
import { createFlower } from './flower.js';
import {
  createAppleFan,
  createPassionFruitHalf,
  createPineappleLeaves,
  createPineappleWedge,
} from './fruit.js';
import {
  createFloatingLeaf,
  createMintGarnish,
  createThymeBunch,
  createWoodySprig,
} from './herbs.js';
import { createLongSpiral, createTwist } from './peel.js';
import {
  createCandiedGinger,
  createCherry,
  createOlive,
  createOnion,
  placePickAcrossRim,
  placePickInDrink,
} from './picks.js';
import { createRimCoating } from './rims.js';
import {
  createBittersDrops,
  createCinnamonStick,
  createCoffeeBeans,
  createGrating,
  createStarAnise,
} from './spices.js';
import { createCeleryStalk, createChileSlice, createCucumberSlice } from './vegetables.js';

const MAX_GARNISH_COUNT = 3;

/** Garnishes that share an anchor take its slots in order, which keeps them apart. */
const SLOTS_BY_ANCHOR = {
  rim: [{ azimuth: 14 }, { azimuth: 164 }, { azimuth: -45 }],
  upright: [{ azimuth: -150 }, { azimuth: -50 }, { azimuth: -100 }],
  pick: [{ offsetRatio: -0.42 }, { offsetRatio: 0.2 }, { offsetRatio: 0.65 }],
  surface: [
    { radiusRatio: 0.15, azimuth: 150 },
    { radiusRatio: 0.55, azimuth: 10 },
    { radiusRatio: 0.55, azimuth: -120 },
  ],
  scatter: [],
  coating: [],
};

function defineRimGarnish(createModel, pose) {
  return {
    anchor: 'rim',
    build: (serving, slot) => placeOnRim(createModel(), serving, { ...slot, ...pose }),
  };
}

function defineTwist(fruit) {
  return { anchor: 'rim', build: (serving, slot) => createTwist(fruit, serving, slot) };
}

/** A half wheel stands among the cubes, unless a mint sprig does. Otherwise it sits on the rim. */
function defineSlice(fruit) {
  const build = (serving, slot) =>
    serving.hasCubes && !serving.garnishes.includes('mint sprig')
      ? placeInside(createCitrusSlice(fruit), serving, {
          azimuth: slot.azimuth + 25,
          inset: 2.4,
          height: serving.vessel.rimHeight - 0.2,
          tilt: -58,
        })
      : placeOnRim(createCitrusSlice(fruit), serving, { ...slot, lift: -0.9, tilt: 28 });
  return { anchor: 'rim', build };
}

function definePick(placePick, createItem, count = 1) {
  return {
    anchor: 'pick',
    build: (serving, slot) => placePick({ createItem, count }, serving, slot),
  };
}

function defineStalk(createModel, clearance) {
  const build = (serving, slot) =>
    leanOnRim((depth) => createModel(depth, serving.random), serving, { ...slot, clearance });
  return { anchor: 'upright', build };
}

function defineFloatingGarnish(createModel) {
  return {
    anchor: 'surface',
    build: (serving, slot) => placeOnSurface(createModel(serving.random), serving, slot),
  };
}

function defineGrating(spice) {
  return { anchor: 'scatter', build: (serving) => createGrating(spice, serving) };
}

function defineCoating(coating) {
  return { anchor: 'coating', build: (serving) => createRimCoating(coating, serving) };
}

const WHEEL_POSE = { lift: 0.45 };
const WEDGE_POSE = { lift: -0.7, tilt: 24 };

const GARNISHES = {
  'lemon twist': defineTwist('lemon'),
  'orange twist': defineTwist('orange'),
  'grapefruit twist': defineTwist('grapefruit'),
  'lime twist': defineTwist('lime'),
  'long lemon spiral': { anchor: 'rim', build: createLongSpiral },
  'lemon wheel': defineRimGarnish(() => createCitrusWheel('lemon'), WHEEL_POSE),
  'lime wheel': defineRimGarnish(() => createCitrusWheel('lime'), WHEEL_POSE),
  'orange wheel': defineRimGarnish(() => createCitrusWheel('orange'), WHEEL_POSE),
  'orange slice': defineSlice('orange'),
  'grapefruit slice': defineSlice('grapefruit'),
  'lemon wedge': defineRimGarnish(() => createCitrusWedge('lemon'), WEDGE_POSE),
  'lime wedge': defineRimGarnish(() => createCitrusWedge('lime'), WEDGE_POSE),
  cherry: definePick(placePickAcrossRim, createCherry),
  'three cherries': definePick(placePickAcrossRim, createCherry, 3),
  olive: definePick(placePickInDrink, createOlive),
  'cocktail onion': definePick(placePickInDrink, createOnion),
  'mint sprig': { anchor: 'upright', build: createMintGarnish },
  'mint leaf': defineFloatingGarnish((random) => createFloatingLeaf('mint', random)),
  'basil leaf': defineFloatingGarnish((random) => createFloatingLeaf('basil', random)),
  'sage leaf': defineFloatingGarnish((random) => createFloatingLeaf('sage', random)),
  'rosemary sprig': defineStalk(
    (depth, random) => createWoodySprig('rosemary', { depth, height: 3.6, random }),
    0.25,
  ),
  'thyme sprig': defineStalk(createThymeBunch, 0.15),
  'cucumber slice': defineRimGarnish(createCucumberSlice, WHEEL_POSE),
  'celery stalk': defineStalk(createCeleryStalk, 0.75),
  'pineapple wedge': defineRimGarnish(createPineappleWedge, { tilt: 28 }),
  'pineapple leaves': defineStalk(createPineappleLeaves, 0.9),
  'apple slice': defineRimGarnish(createAppleFan, { lift: -0.6, tilt: 8 }),
  strawberry: defineRimGarnish(createStrawberry, { lift: 0.6, tilt: 18 }),
  raspberries: definePick(placePickAcrossRim, (random) => createBerry('raspberry', random), 3),
  blackberries: definePick(placePickAcrossRim, (random) => createBerry('blackberry', random), 2),
  'passion fruit half': defineFloatingGarnish(createPassionFruitHalf),
  'chile slice': defineRimGarnish(createChileSlice, { lift: 0.5 }),
  'candied ginger': definePick(placePickAcrossRim, createCandiedGinger, 2),
  'grated nutmeg': defineGrating('nutmeg'),
  'grated cinnamon': defineGrating('cinnamon'),
  'grated chocolate': defineGrating('chocolate'),
  'black pepper': defineGrating('pepper'),
  'cinnamon stick': defineStalk(createCinnamonStick, 0.55),
  'star anise': defineFloatingGarnish(createStarAnise),
  'coffee beans': { anchor: 'scatter', build: createCoffeeBeans },
  'bitters drops': { anchor: 'scatter', build: createBittersDrops },
  'edible flower': defineFloatingGarnish(createFlower),
  'salt rim': defineCoating('salt'),
  'sugar rim': defineCoating('sugar'),
  'chile salt rim': defineCoating('chile salt'),
};

export const GARNISH_PHRASES = Object.keys(GARNISHES);

/** Splits a cell such as "Mint sprig, orange slice and cherry" into known lower-case phrases. */
export function parseGarnish(text) {
  const phrases = text
    .toLowerCase()
    .split(/,|\band\b/)
    .map((phrase) => phrase.trim())
    .filter(Boolean);
  const unknownPhrase = phrases.find((phrase) => !GARNISH_PHRASES.includes(phrase));
  if (unknownPhrase) {
    throw new Error(
      `Unknown garnish "${unknownPhrase}". Expected one of: ${GARNISH_PHRASES.join(', ')}`,
    );
  }
  if (phrases.length > MAX_GARNISH_COUNT) {
    throw new Error(
      `Garnish "${text}" has ${phrases.length} items; the limit is ${MAX_GARNISH_COUNT}`,
    );
  }
  return phrases;
}

export function hasSurfaceGarnish(phrases) {
  return phrases.some((phrase) => ['surface', 'scatter'].includes(GARNISHES[phrase].anchor));
}

export function createGarnishParts(serving) {
  const garnishes = serving.garnishes.map((phrase) => GARNISHES[phrase]);
  return garnishes.map(({ anchor, build }, index) => {
    const slotIndex = garnishes
      .slice(0, index)
      .filter((earlier) => earlier.anchor === anchor).length;
    return build(serving, SLOTS_BY_ANCHOR[anchor][slotIndex]);
  });
}
