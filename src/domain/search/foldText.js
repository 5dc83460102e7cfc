const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['‘’ʻʼ`]/g;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

// Characters that Unicode normalization does not reduce to ASCII letters.
const REPLACEMENTS = { '&': ' and ', ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Reduces `text` to lower-case, unaccented words separated by single spaces, to compare with `<`. */
export function toSortKey(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character])
    .replace(SEPARATORS, ' ')
    .trim();
}

/** The form in which search text and searched text are compared: "Bee’s-Knees" → "bees knees". */
export function foldText(text) {
  return toSortKey(text).replaceAll('whisky', 'whiskey');
}

export function foldWords(text) {
  const foldedText = foldText(text);
  return foldedText === '' ? [] : foldedText.split(' ');
}
