import { STOP_WORDS } from './keywords.js';
import { hasWordPrefix } from './wordBoundaries.js';

const isSpirit = (term) => matchesField(term, 'spirit');

/**
 * The term lists that "or" stands for: "gin or white rum sour" → "gin sour" and "white rum sour".
 * A term with `isAlternative` follows an "or".
 */
export function expandAlternatives(terms) {
  if (!terms.some(({ isAlternative }) => isAlternative)) return [terms];
  return groupOperands(terms)
    .map(shareLastWord)
    .reduce(
      (termLists, operands) =>
        termLists.flatMap((termList) => operands.map((operand) => [...termList, ...operand])),
      [[]],
    );
}

/** "gin or white rum sour" → `[[[gin], [white, rum]], [[sour]]]`. */
function groupOperands([firstTerm, ...otherTerms]) {
  const groups = [[[firstTerm]]];
  for (const [position, term] of otherTerms.entries()) {
    const operands = groups.at(-1);
    if (term.isAlternative) operands.push([term]);
    else if (continuesLastOperand(operands, term, otherTerms[position + 1]))
      operands.at(-1).push(term);
    else groups.push([[term]]);
  }
  return groups;
}

/** An operand is the words of one name, or a spirit and its type as in "gin sour or rum punch". */
function continuesLastOperand(operands, term, nextTerm) {
  const operand = operands.at(-1);
  if (operand.every(isSpirit) && matchesField(term, 'type')) {
    // "gin or whiskey sour" asks for the sours of either.
    if (operands.length > 1) return !operands.flat().every(isSpirit);
    if (nextTerm?.isAlternative && isSpirit(nextTerm)) return true;
  }
  return findNamedAttributes([...operand, term]).length > 0;
}

/** "white or dark rum" → "white rum or dark rum". */
function shareLastWord(operands) {
  if (operands.at(-1).length === 1) return operands;
  const lastTerm = operands.at(-1).at(-1);
  return operands.map((operand) => {
    const terms = [...operand, lastTerm];
    const isIngredient = findNamedAttributes(terms).some(({ field }) => field === 'ingredient');
    return isIngredient ? terms : operand;
  });
}

/** The attributes whose name has the words of `terms` in that order. */
function findNamedAttributes(terms) {
  const text = terms.map(({ word }) => word).join(' ');
  return [...terms.at(-1).matches.keys()].filter(({ phrases }) =>
    phrases.some((phrase) => hasWordPrefix(removeStopWords(phrase), text)),
  );
}

function removeStopWords(phrase) {
  return phrase
    .split(' ')
    .filter((word) => !STOP_WORDS.includes(word))
    .join(' ');
}

function matchesField({ matches }, field) {
  return [...matches.keys()].some((attribute) => attribute.field === field);
}
