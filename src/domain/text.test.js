import * as fc from 'fast-check';

import { cleanText, countCharacters } from './text.js';

const pastedText = fc.string({ unit: fc.constantFrom('a', '\0', '\uD83C', '\uDF78', '🍸', '$1') });

test('cleaned text is well-formed and has no NUL', () => {
  fc.assert(
    fc.property(pastedText, (text) => {
      expect(cleanText(text).isWellFormed()).toBe(true);
      expect(cleanText(text)).not.toContain('\0');
    }),
    { seed: 1 },
  );
});

test('cleaning keeps joined emoji, accents and line breaks', () => {
  expect(cleanText('👩‍🍳 Carré\n\t🍸')).toBe('👩‍🍳 Carré\n\t🍸');
});

test('the length of a text is its number of code points', () => {
  fc.assert(
    fc.property(pastedText, (text) => {
      expect(countCharacters(text)).toBe(Array.from(text).length);
    }),
    { seed: 1 },
  );
});
