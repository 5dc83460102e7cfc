import { BERRY_MODELS } from './berries.js';
import { CHILE_MODELS } from './chiles.js';
import { CITRUS_MODELS } from './citrus.js';
import { CUP_MODELS } from './cups.js';
import { DRY_GOODS_MODELS } from './dryGoods.js';
import { FLOWER_MODELS } from './flowers.js';
import { HERB_MODELS } from './herbs.js';
import { ORCHARD_FRUIT_MODELS } from './orchardFruit.js';
import { PANTRY_MODELS } from './pantry.js';
import { PINEAPPLE_MODELS } from './pineapple.js';
import { ROOT_MODELS } from './roots.js';
import { SPICE_MODELS } from './spices.js';
import { STALK_MODELS } from './stalks.js';
import { TROPICAL_FRUIT_MODELS } from './tropicalFruit.js';
import { VEGETABLE_MODELS } from './vegetables.js';

/**
 * The values of the `produce` column. Each takes `{ color?, accent?, random }` and returns a model
 * as arrangements.js describes it.
 */
export const PRODUCE_MODELS = {
  ...BERRY_MODELS,
  ...CHILE_MODELS,
  ...CITRUS_MODELS,
  ...CUP_MODELS,
  ...DRY_GOODS_MODELS,
  ...FLOWER_MODELS,
  ...HERB_MODELS,
  ...ORCHARD_FRUIT_MODELS,
  ...PANTRY_MODELS,
  ...PINEAPPLE_MODELS,
  ...ROOT_MODELS,
  ...SPICE_MODELS,
  ...STALK_MODELS,
  ...TROPICAL_FRUIT_MODELS,
  ...VEGETABLE_MODELS,
};
