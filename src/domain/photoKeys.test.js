import { listPhotoKeys } from './photoKeys.js';

test('lists the key of each recipe and ingredient that has a picture', () => {
  const recipes = [{ photoKey: 'recipe-negroni' }, { photoKey: null }];
  const ingredients = [{ photoKey: 'ingredient-gin' }];
  expect(listPhotoKeys({ recipes, ingredients })).toEqual(['recipe-negroni', 'ingredient-gin']);
});
