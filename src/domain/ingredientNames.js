import memoizeOne from 'memoize-one';

// "Grand Marnier", "Licor 43", "Don's mix".
const PROPER_NAME_PATTERN = / [A-Z\d]|['’]s\b/;

/**
 * An ingredient's name as it reads inside a sentence: "ginger syrup", but "Campari". An
 * `ingredientId` that a later release dropped is spelled out.
 */
export function formatIngredientInSentence(index, ingredientId) {
  const name = index.ingredientsById.get(ingredientId)?.name ?? ingredientId.replaceAll('-', ' ');
  const [firstWord] = name.split(/[ -]/);
  const isProperName = PROPER_NAME_PATTERN.test(name) || getProperNounPredicate(index)(firstWord);
  return isProperName ? name : name.replace(firstWord, firstWord.toLowerCase());
}

// Names are stored in sentence case, which hides whether the first word is a proper noun. It counts
// as one when the catalog's prose has it inside a sentence, and only ever capitalized.
const getProperNounPredicate = memoizeOne(({ ingredients, recipes }) => {
  const paragraphs = [
    ...ingredients.flatMap(({ definition, reference }) => [definition, reference]),
    ...recipes.map(({ description }) => description),
  ];
  const sentences = paragraphs.join('\n').replaceAll('. ', '\n');
  const resultByWord = new Map();
  return (word) => {
    if (!resultByWord.has(word)) {
      const isLowerCased = sentences.includes(` ${word.toLowerCase()}`);
      resultByWord.set(word, !isLowerCased && sentences.includes(` ${word}`));
    }
    return resultByWord.get(word);
  };
});
