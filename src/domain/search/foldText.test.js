import * as fc from 'fast-check';
import { foldText, foldWords, toSortKey } from './foldText.js';

test.each([
  ['Vieux Carré', 'vieux carre'],
  ['Carre\u0301', 'carre'],
  ['CACHAÇA', 'cachaca'],
  ['Old-Fashioned', 'old fashioned'],
  ['No.2', 'no 2'],
  ['Bee’s', 'bees'],
  ["Bee's", 'bees'],
  ['Gin&Tonic', 'gin and tonic'],
  ['Scotch Whisky', 'scotch whiskey'],
  ['Søren Weiß', 'soren weiss'],
  ['  rum \t (aged) 🍹 ', 'rum aged'],
  ['Водка 梅酒', 'водка 梅酒'],
])('foldText folds %j to %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('foldText leaves folded text unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(foldText(foldText(text))).toBe(foldText(text));
    }),
    { seed: 1 },
  );
});

test('foldWords finds no word in punctuation', () => {
  expect(foldWords(' (%) ')).toEqual([]);
});

test('toSortKey keeps the spelling of whisky', () => {
  expect(toSortKey('Whisky Mac')).toBe('whisky mac');
});
