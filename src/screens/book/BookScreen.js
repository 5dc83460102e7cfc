import { Screen } from '../../components/Screen.js';
import { TopTabs } from '../../components/TopTabs.js';
import { useListState } from '../../hooks/useListState.js';
import { SearchHeader } from '../filters/SearchHeader.js';
import { OverviewView } from './OverviewView.js';
import { PagesView } from './PagesView.js';
import { RevisedView } from './RevisedView.js';
import { BOOK_SCOPES } from './scopes.js';
import { UnprintedView } from './UnprintedView.js';

const VIEWS = {
  overview: { label: 'Overview', View: OverviewView },
  pages: { label: 'By page', View: PagesView },
  revised: { label: 'Revised', View: RevisedView },
  new: { label: 'New', View: UnprintedView },
  historic: { label: 'Historic', View: UnprintedView },
};

export function BookScreen() {
  const [{ view }, updateListState] = useListState();
  const { View } = VIEWS[view];
  return (
    <Screen>
      <SearchHeader label="Drink or page number" scope={BOOK_SCOPES[view]}>
        <TopTabs
          tabs={VIEWS}
          value={view}
          onChange={(nextView) => updateListState({ view: nextView })}
        />
      </SearchHeader>
      <View key={view} scope={BOOK_SCOPES[view]} />
    </Screen>
  );
}
