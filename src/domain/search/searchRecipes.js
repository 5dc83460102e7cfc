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
 *   the `query`, `terms` and `exclusions` that gave the result.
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
  const termScores = terms.length > 0 ? scoreAlternatives(index, terms, words) : null;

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
  return { recipes, scores, correctedText: null, query, terms, exclusions, exclusionLabels };
}

/** A recipe that matches several alternatives has the sum of their scores. */
function scoreAlternatives(index, terms, words) {
  const [scores, ...otherScores] = expandAlternatives(terms).map((termList) =>
    scoreRecipes(index, termList, words),
  );
  for (const [recipe, score] of otherScores.flatMap((others) => [...others])) {
    scores.set(recipe, score + (scores.get(recipe) ?? 0));
  }
  return scores;
}

function matchesDateRange({ year }, range) {
  return range.exclusionLabel ? !isYearInRange(year, range) : isYearInRange(year, range);
}

function isOnPage({ pageNumber }, page) {
  return page.isHalfTyped
    ? String(pageNumber).startsWith(String(page.number))
    : pageNumber === page.number;
}
