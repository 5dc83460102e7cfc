import { buildRelease } from './buildRelease.js';

const createLine = (ingredientId, amountMl, note = null) => ({ ingredientId, amountMl, note });

/** A small catalog with one of everything that the screens show. */
export const SCREEN_CATALOG = {
  recipes: [
    {
      name: 'Daiquiri',
      creator: 'Jennings Cox',
      year: 1898,
      isYearApproximate: true,
      garnish: 'Lime wheel',
      photoKey: 'recipe-daiquiri-00000000',
      lines: [
        createLine('rum', 60),
        createLine('lime-juice', 30, 'fresh'),
        createLine('simple-syrup', 15),
      ],
    },
    { name: 'Gimlet', baseSpirit: 'Gin', year: 1922, lines: ['gin', 'lime-juice', 'simple-syrup'] },
    {
      name: 'Hanky Panky',
      baseSpirit: 'Gin',
      type: 'Martini',
      creator: 'Ada Coleman',
      year: 1925,
      isHistoric: true,
      description: 'Bitter and minty.',
      lines: ['gin', 'sweet-vermouth', 'fernet'],
    },
    {
      name: 'Penicillin',
      baseSpirit: 'Whiskey',
      creator: 'Sam Ross',
      year: 2005,
      description: 'Smoke, honey and ginger.',
      lines: ['scotch', 'lemon-juice', 'honey'],
    },
  ],
  ingredients: [
    { id: 'gin', category: 'Gin', definition: 'A juniper spirit.', reference: 'Keeps for years.' },
    { name: 'Old Tom gin', category: 'Gin', parentId: 'gin' },
  ],
  houseRecipes: [{ ingredientId: 'simple-syrup' }],
  bookEntries: [
    {
      recipeId: 'daiquiri',
      pageNumber: 64,
      changeNote: 'More lime.',
      lines: [
        createLine('rum', 60),
        createLine('lime-juice', 22.5),
        createLine('simple-syrup', 15),
      ],
    },
    { recipeId: 'gimlet', pageNumber: 90 },
    { printedName: 'Yellow Bird', pageNumber: 90 },
  ],
  retiredRecipes: [{ name: 'Appletini' }],
};

export function buildScreenRelease(overrides) {
  return buildRelease({ ...SCREEN_CATALOG, ...overrides });
}
