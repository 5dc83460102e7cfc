import memoizeOne from 'memoize-one';
import { listDistinct } from '../collections.js';
import { isYearInRange } from '../years.js';
import { expandAlternatives } from './alternatives.js';
import { generateCorrections } from './corrections.js';
import { relaxHalfTypedParts } from './halfTyped.js';
import { formatSearchText, parseSearchText } from './parseSearchText.js';
import { scoreRecipes } from './ranking.js';
import { resolveWords } from './searchTerms.js';

/** `runSearch` over the catalog. Cached, as the list, its counts and its rows share one search. */
export const searchRecipes = memoizeOne((index, searchText) =>
  runSearch(index, index.recipes, parseSearchText(searchText)),
);

/**
 * Finds the `candidates` that match a parsed `query`: as typed, else without its half-typed parts,
 * else with its typos corrected.
 *
 * @returns `recipes` in the order of `candidates`; `scores`, a Map of those recipes to their
 *   relevance, or null when the query restricts nothing; `correctedText`; `exclusionLabels`; and
 *   the `query`, `terms`, `alternatives` and `exclusions` that gave the result.
 */
export function runSearch(index, candidates, query) {
  const typedResult = matchAllowingHalfTyped(index, candidates, query);
  if (typedResult.recipes.length > 0) return typedResult;

  for (const words of generateCorrections(index, query.words, typedResult.terms)) {
    const correctedText = formatSearchText({ ...query, words });
    const result = matchAllowingHalfTyped(index, candidates, parseSearchText(correctedText));
    if (result.recipes.length > 0) return { ...result, correctedText };
  }
  return typedResult;
}

function matchAllowingHalfTyped(index, candidates, query) {
  const result = matchQuery(index, candidates, query);
  if (result.recipes.length > 0) return result;
  return matchQuery(index, candidates, relaxHalfTypedParts(query));
}

function matchQuery(index, candidates, query) {
  const { words, dateRanges, page } = query;
  const { terms, exclusions } = resolveWords(index, query);
  const alternatives = scoreAlternatives(index, terms, words);
  const termScores = alternatives.length > 0 ? sumScores(alternatives) : null;

  const predicates = [
    ...(termScores ? [(recipe) => termScores.has(recipe)] : []),
    ...(page ? [({ bookEntry }) => bookEntry !== null && isOnPage(bookEntry, page)] : []),
    ...dateRanges.map((range) => (recipe) => matchesDateRange(recipe, range)),
    ...exclusions.map((exclusion) => (recipe) => !exclusion.recipes.has(recipe)),
  ];
  const recipes = predicates.reduce((remaining, matches) => remaining.filter(matches), candidates);
  const scores =
    predicates.length > 0
      ? new Map(recipes.map((recipe) => [recipe, termScores?.get(recipe) ?? 0]))
      : null;
  const exclusionLabels = listDistinct([
    ...exclusions.flatMap(({ labels }) => labels),
    ...dateRanges.flatMap(({ exclusionLabel }) => exclusionLabel ?? []),
  ]);
  return {
    recipes,
    scores,
    correctedText: null,
    query,
    terms,
    alternatives,
    exclusions,
    exclusionLabels,
  };
}

/** One `{ terms, scores }` per term list that `terms` stand for; without "or", that is one. */
function scoreAlternatives(index, terms, words) {
  if (terms.length === 0) return [];
  return expandAlternatives(terms).map((termList) => ({
    terms: termList,
    scores: scoreRecipes(index, termList, words),
  }));
}

function sumScores(alternatives) {
  if (alternatives.length === 1) return alternatives[0].scores;
  const totals = new Map();
  for (const { scores } of alternatives) {
    scores.forEach((score, recipe) => totals.set(recipe, score + (totals.get(recipe) ?? 0)));
  }
  return totals;
}

function matchesDateRange({ year }, range) {
  return range.exclusionLabel ? !isYearInRange(year, range) : isYearInRange(year, range);
}

function isOnPage({ pageNumber }, page) {
  return page.isHalfTyped
    ? String(pageNumber).startsWith(String(page.number))
    : pageNumber === page.number;
}
