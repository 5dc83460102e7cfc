import { z } from 'zod';

export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_COMMENT_LENGTH = 2000;
export const MAX_NOTE_LENGTH = 4000;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const PAIR_OR_INVALID_CODE_UNIT = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

/** Counts Unicode code points, which is how the server and PostgreSQL measure text. */
function countCharacters(text) {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Removes NUL and unpaired surrogates, which PostgreSQL and UTF-8 cannot store. */
export function cleanText(text) {
  return text.replace(PAIR_OR_INVALID_CODE_UNIT, '$1');
}

/** A schema for cleaned text of at most `maxLength` code points; `label` starts its message. */
export function createTextSchema(label, maxLength) {
  return z
    .string()
    .overwrite(cleanText)
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `${label} can be at most ${maxLength} characters`,
    );
}
