import { createSpellingNormalizer, toSpellingKey } from './vocabulary.js';

// Matches where the first person's name ends: at a suffix, a comma, a remark or a second person.
const NAME_END_PATTERN = /,| \(| (and|&|of|at) | (Jr|Sr|II|III|IV)\.?$|$/;

/** Derives "Baker, Charles H., Jr." from "Charles H. Baker, Jr.". */
function deriveSortName(name) {
  const endIndex = name.search(NAME_END_PATTERN);
  const givenNames = name.slice(0, endIndex).trim().split(' ');
  const surname = givenNames.pop();
  if (givenNames.length === 0) return name;
  return `${surname}, ${givenNames.join(' ')}${name.slice(endIndex)}`;
}

function createCreator({ name, sort_name: sortName, aliases }) {
  return { name, sortName: sortName ?? deriveSortName(name), aliases: aliases ?? [] };
}

/**
 * Maps each of `creditedNames` to its creator: the one of `creatorRows` with that name or alias,
 * or else a derived one. Spelling variants share one creator object.
 */
export function resolveCreators(creditedNames, creatorRows) {
  const creatorsByKey = new Map(
    creatorRows
      .map(createCreator)
      .flatMap((creator) =>
        [creator.name, ...creator.aliases].map((name) => [toSpellingKey(name), creator]),
      ),
  );
  const normalizeName = createSpellingNormalizer(creditedNames);
  for (const name of creditedNames) {
    const key = toSpellingKey(name);
    if (!creatorsByKey.has(key))
      creatorsByKey.set(key, createCreator({ name: normalizeName(name) }));
  }
  return new Map(creditedNames.map((name) => [name, creatorsByKey.get(toSpellingKey(name))]));
}
