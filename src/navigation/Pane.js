import { CommonActions } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { EMPTY_FILTERS } from '../domain/filters.js';
import { PaneContext } from '../hooks/usePane.js';
import { DETAIL_SCREENS, INITIAL_VIEWS, LIST_SCREENS } from './screens.js';

/**
 * Renders one route of a tab's stack, with the route's params as props. Its navigation is relative
 * to that route and not to the top of the stack, so a list replaces the detail open beside it.
 */
export const Pane = memo(function Pane({ route, navigation }) {
  const routeKey = route.key;
  const initialView = INITIAL_VIEWS[route.name];
  const initialFilters = route.params?.initialFilters ?? EMPTY_FILTERS;
  const pane = useMemo(() => {
    function editStack(getRoutes) {
      Keyboard.dismiss();
      navigation.dispatch((state) => {
        const routeIndex = state.routes.findIndex(({ key }) => key === routeKey);
        // A second tap can arrive from a screen that is already animating out.
        const routes =
          routeIndex < 0 ? state.routes : getRoutes(state.routes.slice(0, routeIndex + 1));
        return CommonActions.reset({ index: routes.length - 1, routes });
      });
    }
    return {
      routeKey,
      initialListState: { view: initialView, searchText: '', filters: initialFilters, sort: null },
      openScreen: (name, params) => editStack((routes) => [...routes, { name, params }]),
      goBack: () => editStack((routes) => routes.slice(0, -1)),
    };
  }, [navigation, routeKey, initialView, initialFilters]);

  const ScreenComponent = LIST_SCREENS[route.name] ?? DETAIL_SCREENS[route.name];
  return (
    <PaneContext value={pane}>
      <ScreenComponent {...route.params} />
    </PaneContext>
  );
});
