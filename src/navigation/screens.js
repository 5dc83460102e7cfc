import { BookScreen } from '../screens/book/BookScreen.js';
import { IngredientScreen } from '../screens/ingredients/IngredientScreen.js';
import { IngredientsScreen } from '../screens/ingredients/IngredientsScreen.js';
import { JournalEntryScreen } from '../screens/journal/JournalEntryScreen.js';
import { JournalScreen } from '../screens/journal/JournalScreen.js';
import { BuyNextScreen } from '../screens/my-bar/BuyNextScreen.js';
import { CustomListScreen } from '../screens/my-bar/CustomListScreen.js';
import { MyBarScreen } from '../screens/my-bar/MyBarScreen.js';
import { RecipeScreen } from '../screens/recipe-detail/RecipeScreen.js';
import { CollectionScreen } from '../screens/recipes/CollectionScreen.js';
import { RecipesScreen } from '../screens/recipes/RecipesScreen.js';

/** Screens that take the left pane on a tablet. */
export const LIST_SCREENS = {
  Recipes: RecipesScreen,
  Book: BookScreen,
  Ingredients: IngredientsScreen,
  MyBar: MyBarScreen,
  Journal: JournalScreen,
  Collection: CollectionScreen,
  CustomList: CustomListScreen,
  BuyNext: BuyNextScreen,
};

/** The top tab that each list screen with top tabs starts on. */
export const INITIAL_VIEWS = { Recipes: 'all', Book: 'overview', Ingredients: 'all' };

/** Screens that take the right pane on a tablet. */
export const DETAIL_SCREENS = {
  Recipe: RecipeScreen,
  Ingredient: IngredientScreen,
  JournalEntry: JournalEntryScreen,
};
