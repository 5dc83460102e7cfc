import { EmptyState } from '../components/EmptyState.js';
import { Screen } from '../components/Screen.js';

const RECIPE_PROMPT = {
  icon: 'glass-cocktail',
  title: 'Choose a drink',
  message: 'Its recipe opens here, and the list stays where you left it.',
};

const PROMPTS_BY_LIST = {
  Book: {
    icon: 'book-open-page-variant-outline',
    title: 'Open your book',
    message: 'Choose a drink to see today’s recipe beside the printed one.',
  },
  Ingredients: {
    icon: 'fruit-citrus',
    title: 'Choose an ingredient',
    message: 'Read what it is, how to make or keep it, and which drinks use it.',
  },
  MyBar: {
    icon: 'bottle-wine-outline',
    title: 'What are you making?',
    message: 'Open “Can make now” or one of your lists, then choose a drink.',
  },
  Journal: {
    icon: 'notebook-outline',
    title: 'Choose an entry',
    message: 'Read or edit it here, or add a new one.',
  },
};

/** The tablet's right pane while nothing is selected. */
export function EmptyPane({ listScreenName }) {
  return (
    <Screen>
      <EmptyState {...(PROMPTS_BY_LIST[listScreenName] ?? RECIPE_PROMPT)} />
    </Screen>
  );
}
