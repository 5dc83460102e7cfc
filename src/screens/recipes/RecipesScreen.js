import { Screen } from '../../components/Screen.js';
import { TopTabs } from '../../components/TopTabs.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useListState } from '../../hooks/useListState.js';
import { SearchHeader } from '../filters/SearchHeader.js';
import { CreatorsView } from './CreatorsView.js';
import { RecipeList } from './RecipeList.js';
import { SpiritsView, TypesView } from './TileViews.js';
import { TimelineView } from './TimelineView.js';

const LONG_LABEL_MIN_WIDTH = 385;

const VIEWS = {
  all: { label: 'All', View: RecipeList },
  spirits: { label: 'Spirits', View: SpiritsView, hasTiles: true },
  types: { label: 'Types', View: TypesView, hasTiles: true },
  creators: { label: 'Creators', View: CreatorsView, searchLabel: 'Creator’s name' },
  timeline: { label: 'Timeline', View: TimelineView },
};

export function RecipesScreen() {
  const [{ view }, updateListState] = useListState();
  const defaultLabel =
    useLayout().listWidth < LONG_LABEL_MIN_WIDTH
      ? 'Drink or ingredient'
      : 'Drink, ingredient, creator, year';
  const { View, hasTiles, searchLabel = defaultLabel } = VIEWS[view];
  return (
    <Screen>
      <SearchHeader
        label={searchLabel}
        // Tiles cannot show a search's drinks, so typing leaves them.
        onChangeText={(searchText) =>
          updateListState({ searchText, view: hasTiles ? 'all' : view })
        }
      >
        <TopTabs
          tabs={VIEWS}
          value={view}
          onChange={(nextView) => updateListState({ view: nextView })}
        />
      </SearchHeader>
      <View />
    </Screen>
  );
}
