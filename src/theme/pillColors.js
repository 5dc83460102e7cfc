export const PILL_TEXT_COLOR = '#1A1A1A';
export const DEFAULT_PILL_COLOR = '#A5D8FF';

export const BOOK_STATUS_COLORS = {
  inBook: '#64B5F6',
  revised: '#FFD54F',
  new: '#81C784',
  historic: '#BA68C8',
};

const COLORS_BY_CATEGORY = new Map([
  ['Gin', '#4DB6AC'],
  ['Whiskey', '#FF8A65'],
  ['Rum', '#FFB74D'],
  ['Agave', '#AED581'],
  ['Brandy', '#9575CD'],
  ['Vodka', '#4FC3F7'],
  ['Aquavit', '#4DD0E1'],
  ['Other spirits', '#4FC3F7'],
  ['Liqueur', '#7986CB'],
  ['Liqueurs', '#7986CB'],
  ['Amari & aperitifs', '#EC5A5A'],
  ['Vermouth & fortified', '#BA68C8'],
  ['Wine', '#F06292'],
  ['Wine & beer', '#F06292'],
  ['No alcohol', '#DCE775'],
  ['Bitters & tinctures', '#FF8A65'],
  ['Syrups & cordials', '#FFD54F'],
  ['Infusions', '#64B5F6'],
  ['Juices', '#DCE775'],
  ['Mixers', '#4DD0E1'],
  ['Fruit & vegetables', '#FFB74D'],
  ['Herbs & spices', '#81C784'],
  ['Pantry', '#A8A8A8'],
]);

const PALETTE = [...new Set(COLORS_BY_CATEGORY.values())];

/** The colour of a base spirit or ingredient category; one that an editor adds is hashed to one. */
export function getCategoryColor(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return COLORS_BY_CATEGORY.get(name) ?? PALETTE[checksum % PALETTE.length];
}
