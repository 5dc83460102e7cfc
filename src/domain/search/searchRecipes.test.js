import * as fc from 'fast-check';
import { buildIndex, listKeystrokes, searchNames } from '../../../testing/buildIndex.js';
import { listBookPages } from '../bookPages.js';
import { queryRecipes } from '../recipeQuery.js';
import { describeMatch } from './matchReason.js';
import { suggestFilters } from './suggestions.js';

const index = buildIndex({
  recipes: [
    { name: 'Daiquiri', year: 1898, creator: 'Jennings Cox', lines: ['rum', 'lime-juice'] },
    { name: 'Hotel Nacional', year: 1933, lines: ['rum', 'lime-juice', 'pineapple-juice'] },
    { name: 'Zombie', type: 'Tiki', year: 1934, creator: 'Donn Beach', lines: ['rum'] },
    { name: 'Caipirinha', lines: ['cachaca', 'lime-juice'] },
    { name: "Dark 'n' Stormy", type: 'Highball', lines: ['rum', 'ginger-beer'] },
    { name: "Bee's Knees", baseSpirit: 'Gin', year: 1929, lines: ['gin', 'honey'] },
    { name: 'Pink Lady', baseSpirit: 'Gin', lines: ['gin', 'imported-grenadine'] },
    { name: 'Ramos Gin Fizz', baseSpirit: 'Gin', type: 'Collins & fizz', lines: ['gin'] },
    { name: 'Gin and Tonic', baseSpirit: 'Gin', type: 'Highball', lines: ['gin', 'tonic'] },
    { name: 'French 75', baseSpirit: 'Gin', year: 1920, lines: ['gin', 'sparkling-wine'] },
    { name: 'Twentieth Century', baseSpirit: 'Gin', year: 1937, lines: ['gin'] },
    { name: 'Vieux Carré', baseSpirit: 'Whiskey', secondarySpirit: 'Brandy', type: 'Manhattan' },
    { name: 'Old-Fashioned', baseSpirit: 'Whiskey', type: 'Old-fashioned' },
    { name: 'Trinidad Sour', baseSpirit: 'Liqueur', year: 2009, lines: ['bitters', 'rye'] },
    { name: 'Coffee Cocktail', baseSpirit: 'Wine', type: 'Dessert', lines: ['port', 'vanilla'] },
  ],
  ingredients: [
    { id: 'cachaca', name: 'Cachaça', aliases: ['Pinga'] },
    { id: 'rye', parentId: 'whiskey' },
    { id: 'plymouth-gin', parentId: 'gin' },
    { id: 'vanilla-gin', parentId: 'gin' },
  ],
  creators: [{ name: 'Donn Beach', aliases: ['Ernest Gantt'] }],
  bookEntries: [
    { recipeId: 'daiquiri', pageNumber: 64 },
    { recipeId: 'hotel-nacional', pageNumber: 6, printedName: 'Havana Special' },
    { printedName: 'Lost Weekend', pageNumber: 64 },
  ],
});

describe('fields', () => {
  test.each([
    ['name', 'zombie', ['Zombie']],
    ['printed name', 'havana special', ['Hotel Nacional']],
    ['creator', 'cox', ['Daiquiri']],
    ['creator alias', 'gantt', ['Zombie']],
    ['ingredient', 'pineapple', ['Hotel Nacional']],
    ['ingredient alias', 'pinga', ['Caipirinha']],
    ['parent style', 'whiskey', ['Old-Fashioned', 'Vieux Carré', 'Trinidad Sour']],
    ['base spirit', 'liqueur', ['Trinidad Sour']],
    ['secondary spirit', 'brandy', ['Vieux Carré']],
    ['type', 'tiki', ['Zombie']],
    ['year', '1934', ['Zombie']],
  ])('the %s matches %j', (_, searchText, expected) => {
    expect(searchNames(index, searchText)).toEqual(expected);
  });

  test("a surname lists the creator's drinks, then only matching drink and ingredient names", () => {
    const surnameIndex = buildIndex({
      recipes: [
        { name: 'Penicillin', creator: 'Sam Ross' },
        { name: 'Rossini' },
        { name: 'Americano', creator: 'Bar Rosso' },
        { name: 'Spritz', lines: ['rosso-aperitivo'] },
        { name: 'Manhattan', lines: ['sweet-vermouth'] },
      ],
      ingredients: [{ id: 'sweet-vermouth', aliases: ['Rosso vermouth'] }],
    });
    expect(searchNames(surnameIndex, 'ross')).toEqual(['Penicillin', 'Rossini', 'Spritz']);
  });

  test.each([
    ['ada cole', 'Hanky Panky'],
    ['honey mix', 'Gold Rush'],
  ])(
    '%j finds %s, although its last word is the surname of another creator',
    (searchText, name) => {
      const surnameIndex = buildIndex({
        recipes: [
          { name: 'Hanky Panky', creator: 'Ada Coleman' },
          { name: 'Bitter Giuseppe', creator: 'Stephen Cole' },
          { name: 'Gold Rush', lines: ['honey-syrup'] },
          { name: 'Tia Mia', creator: 'Ivy Mix' },
        ],
        ingredients: [{ id: 'honey-syrup', aliases: ['Honey mix'] }],
      });
      expect(queryRecipes(surnameIndex, { searchText })).toMatchObject({
        recipes: [{ name }],
        correctedText: null,
      });
    },
  );

  test('a drink that is only in the book is not listed', () => {
    expect(searchNames(index, 'lost weekend')).toEqual([]);
  });

  test('a style lists the drinks that call for its parent', () => {
    expect(searchNames(index, 'plymouth')).toContain('Pink Lady');
  });

  test('a word of a style that also means something else needs the full name', () => {
    expect(searchNames(index, 'vanilla')).toEqual(['Coffee Cocktail']);
    expect(searchNames(index, 'vanilla gin')).toContain('Pink Lady');
  });
});

describe('words', () => {
  test.each([
    ['fizz ramos', 'Ramos Gin Fizz'],
    ['bee’s', "Bee's Knees"],
    ["bee's", "Bee's Knees"],
    ['bees', "Bee's Knees"],
    ['carre', 'Vieux Carré'],
    ['CARRÉ', 'Vieux Carré'],
    ['cachaca', 'Caipirinha'],
    ['french 75', 'French 75'],
    ['75', 'French 75'],
    ['gin & tonic', 'Gin and Tonic'],
    ['dark and stormy', "Dark 'n' Stormy"],
    ['oldfashioned', 'Old-Fashioned'],
    ['oldf', 'Old-Fashioned'],
    ['zombies', 'Zombie'],
    ['fizzes', 'Ramos Gin Fizz'],
    ['the rum one with ginger', "Dark 'n' Stormy"],
    ['lime and pineapple', 'Hotel Nacional'],
  ])('%j finds only %s, uncorrected', (searchText, name) => {
    expect(queryRecipes(index, { searchText })).toMatchObject({
      recipes: [{ name }],
      correctedText: null,
    });
  });

  test('every word must match', () => {
    expect(searchNames(index, 'zombie honey')).toEqual([]);
  });

  test('a word matches only from the start of a word', () => {
    expect(searchNames(index, 'port')).toEqual(['Coffee Cocktail']);
  });

  test('a base spirit matches an ingredient only as a whole word', () => {
    expect(searchNames(index, 'gin')).not.toContain("Dark 'n' Stormy");
    expect(searchNames(index, 'ging')).toEqual(["Dark 'n' Stormy"]);
  });

  test('whisky lists the same drinks as whiskey', () => {
    expect(searchNames(index, 'whisky')).toEqual(searchNames(index, 'whiskey'));
  });

  test.each(listKeystrokes('rum lime'))('%j lists the Daiquiri', (searchText) => {
    expect(searchNames(index, searchText)).toContain('Daiquiri');
  });
});

describe('dates and pages', () => {
  test.each([
    ['1930s', ['Hotel Nacional', 'Twentieth Century', 'Zombie']],
    ['rum sour 1930s', ['Hotel Nacional']],
    ['1920s gin', ["Bee's Knees", 'French 75']],
    ['1920-1933', ["Bee's Knees", 'French 75', 'Hotel Nacional']],
    ['before 1900', ['Daiquiri']],
    ['after 2000', ['Trinidad Sour']],
    ['after 1933 before 1937', ['Zombie']],
    ['1935', []],
    ['c. 1934', ['Zombie']],
    ['rum circa 1934', ['Zombie']],
    ['p 64', ['Daiquiri']],
    ['p 6', ['Hotel Nacional']],
    ['p 65', []],
  ])('%j lists %j', (searchText, expected) => {
    expect(searchNames(index, searchText)).toEqual(expected);
  });
});

describe('unusual input', () => {
  test.each(['', '  ', '(', '%', '\\', '🍸', '\ud83c'])('%j restricts nothing', (searchText) => {
    expect(queryRecipes(index, { searchText }).recipes).toEqual(index.recipes);
  });

  test.each(['constructor', '__proto__'])('%j is an ordinary word', (searchText) => {
    expect(searchNames(index, searchText)).toEqual([]);
  });

  test('5,000 characters are searched by their start', () => {
    expect(searchNames(index, 'tiki '.repeat(1000))).toEqual(['Zombie']);
  });

  test('no mix of keywords, digits and arbitrary text throws', () => {
    const keywords = 'no without and p page before 1920 19 - s 6 gin lime zombei'.split(' ');
    const part = fc.oneof(
      fc.constantFrom(...keywords),
      fc.constant(' '),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    fc.assert(
      fc.property(fc.array(part), fc.constantFrom('', ' '), (parts, separator) => {
        const searchText = parts.join(separator);
        expect(() => {
          index.recipes.forEach((recipe) => describeMatch(index, recipe, searchText));
          suggestFilters(index, { searchText });
          listBookPages(index, { searchText });
        }).not.toThrow();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
