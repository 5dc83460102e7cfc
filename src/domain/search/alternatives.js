import { STOP_WORDS } from './keywords.js';
import { hasWordPrefix } from './wordBoundaries.js';

/**
 * The term lists that "or" stands for: "gin or white rum sour" → "gin sour" and "white rum sour".
 * A term with `isAlternative` follows an "or".
 */
export function expandAlternatives(terms) {
  if (!terms.some(({ isAlternative }) => isAlternative)) return [terms];
  return groupOperands(terms).reduce(
    (termLists, operands) =>
      termLists.flatMap((termList) => operands.map((operand) => [...termList, ...operand])),
    [[]],
  );
}

/** "gin or white rum sour" → `[[[gin], [white, rum]], [[sour]]]`. */
function groupOperands([firstTerm, ...otherTerms]) {
  const groups = [[[firstTerm]]];
  for (const term of otherTerms) {
    const operands = groups.at(-1);
    if (term.isAlternative) operands.push([term]);
    else if (continuesLastOperand(operands, term)) operands.at(-1).push(term);
    else groups.push([[term]]);
  }
  return groups;
}

/** The words of one name form one operand, but "gin or whiskey sour" asks for sours of either. */
function continuesLastOperand(operands, term) {
  const isSpiritList =
    operands.length > 1 && operands.flat().every((other) => matchesField(other, 'spirit'));
  if (isSpiritList && matchesField(term, 'type')) return false;
  const text = [...operands.at(-1), term].map(({ word }) => word).join(' ');
  return [...term.matches.keys()]
    .flatMap(({ phrases }) => phrases)
    .some((phrase) => hasWordPrefix(removeStopWords(phrase), text));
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
