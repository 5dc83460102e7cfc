import * as fc from 'fast-check';

import { cleanText, createTextSchema } from './text.js';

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

test('a length limit counts code points', () => {
  const schema = createTextSchema('Name', 3);
  expect(schema.safeParse('a🍸🍸').success).toBe(true);
  expect(schema.safeParse('aa🍸🍸').success).toBe(false);
});
