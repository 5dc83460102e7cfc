import { isYearInRange } from '../years.js';
import { parseDateWord } from './dateRanges.js';
import { findByPrefix, findByWord, getCompoundVocabulary, getSearchIndex } from './searchIndex.js';
import { listSingulars } from './synonyms.js';
import { hasWordPrefix } from './wordBoundaries.js';

const NAME_FIELDS = new Set(['name', 'printedName']);
const INGREDIENT_FIELDS = new Set(['ingredient', 'style']);

/**
 * The term for one of the typed `words`: `{ word, matches }`, where `matches` maps each attribute
 * that the word matches to whether it matches a whole word.
 */
export function resolveTerm(index, typedWord, words) {
  const dateRange = parseDateWord(typedWord);
  if (dateRange) return { word: typedWord, matches: matchYears(index, dateRange) };

  const { word, items } = lookUpWord(index, typedWord);
  const isAllowed = createMatchRule(index, word, words[words.indexOf(typedWord) - 1]);
  const matches = new Map();
  const partialStyleMatches = new Map();
  for (const item of items) {
    const isWholeWord = item.word === word;
    item.attributes.forEach((attribute) => {
      if (!isAllowed(attribute, isWholeWord)) return;
      if (attribute.field === 'century' && !isOrdinalTyped(attribute, words)) return;
      const isPartialStyle = attribute.field === 'style' && !isFullyTyped(attribute, words);
      const target = isPartialStyle ? partialStyleMatches : matches;
      if (isWholeWord || !target.has(attribute)) target.set(attribute, isWholeWord);
    });
  }
  // Part of a style's name counts only when the word matches nothing else: "plymouth" lists the
  // gin drinks, but "vanilla" does not list every drink whose vodka could be vanilla vodka.
  return { word, matches: matches.size > 0 ? matches : partialStyleMatches };
}

function matchYears(index, dateRange) {
  const years = getSearchIndex(index).attributes.filter(
    ({ field, value }) => field === 'year' && isYearInRange(value, dateRange),
  );
  return new Map(years.map((attribute) => [attribute, true]));
}

/** A word that is a base spirit or a creator's surname matches less than other words do. */
function createMatchRule(index, word, previousWord) {
  const { spiritWords, surnames } = getSearchIndex(index);
  if (spiritWords.has(word)) {
    // "gin" must not list a drink for its ginger.
    return ({ field }, isWholeWord) => isWholeWord || !INGREDIENT_FIELDS.has(field);
  }
  if (surnames.has(word)) {
    return ({ field, phrases }, isWholeWord) => {
      // In "ada cole", "cole" continues "Ada Coleman" and is not the surname Cole.
      const hasBothWords = (phrase) => hasWordPrefix(phrase, `${previousWord} ${word}`);
      if (previousWord && phrases.some(hasBothWords)) return true;
      // "ross" must not match the alias "Rosso vermouth", nor "beach" the creator "Beachbum Berry".
      return INGREDIENT_FIELDS.has(field)
        ? hasWordPrefix(phrases[0], word)
        : isWholeWord || NAME_FIELDS.has(field);
    };
  }
  return () => true;
}

/** Neither "19" nor "c" matches "19th century" unless "19th" is among the typed `words`. */
function isOrdinalTyped({ phrases }, words) {
  return phrases.some((phrase) => words.includes(phrase.split(' ')[0]));
}

function isFullyTyped({ phrases }, words) {
  return phrases.some((phrase) => phrase.split(' ').every((word) => words.includes(word)));
}

/** The vocabulary items that start with `word`, else its singular's, else its compounds'. */
function lookUpWord(index, word) {
  const { vocabulary } = getSearchIndex(index);
  const items = findByPrefix(vocabulary, word);
  if (items.length > 0) return { word, items };

  for (const singular of listSingulars(word)) {
    const attributes = findByWord(vocabulary, singular);
    if (attributes.length > 0) return { word: singular, items: [{ word: singular, attributes }] };
  }
  return { word, items: findByPrefix(getCompoundVocabulary(index), word) };
}
