import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { View } from 'react-native';

import { useLayout } from '../hooks/useLayout.js';
import { SelectionContext } from '../hooks/usePane.js';
import { createStyles } from '../theme/createStyles.js';
import { EmptyPane } from './EmptyPane.js';
import { Pane } from './Pane.js';
import { DETAIL_SCREENS, LIST_SCREENS } from './screens.js';

const Stack = createNativeStackNavigator();
const SCREEN_NAMES = Object.keys({ ...LIST_SCREENS, ...DETAIL_SCREENS });

const isListRoute = (route) => route.name in LIST_SCREENS;

/**
 * One tab's stack. Its state is the same in both layouts, so rotation keeps the selection: with
 * two panes, the list routes are drawn in the left pane instead of in the stack.
 */
export function TabStack({ homeScreenName }) {
  const { isTwoPane } = useLayout();
  return (
    <Stack.Navigator
      initialRouteName={homeScreenName}
      layout={(props) => <PaneLayout {...props} />}
      screenOptions={{ headerShown: false, animation: isTwoPane ? 'none' : 'default' }}
    >
      {SCREEN_NAMES.map((name) => (
        <Stack.Screen key={name} name={name} component={StackedPane} />
      ))}
    </Stack.Navigator>
  );
}

function StackedPane({ route, navigation }) {
  const { isTwoPane } = useLayout();
  if (isTwoPane && isListRoute(route)) return <EmptyPane listScreenName={route.name} />;
  return <Pane route={route} navigation={navigation} />;
}

function PaneLayout({ state, navigation, children }) {
  const styles = useStyles();
  const { isTwoPane, listWidth, detailWidth } = useLayout();
  const listRoutes = isTwoPane ? state.routes.filter(isListRoute) : [];
  const visibleList = listRoutes.at(-1);
  const selectedRoute = state.routes[state.routes.indexOf(visibleList) + 1];
  return (
    <View style={styles.panes}>
      <SelectionContext value={selectedRoute?.params?.id}>
        {listRoutes.map((route) => (
          // Covered lists stay laid out, so that going back finds their scroll offset unchanged.
          <View
            key={route.key}
            aria-hidden={route !== visibleList}
            style={[styles.listPane, { width: listWidth }]}
          >
            <Pane route={route} navigation={navigation} />
          </View>
        ))}
      </SelectionContext>
      <View style={[styles.panes, isTwoPane && { marginLeft: listWidth, width: detailWidth }]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, overflow: 'hidden' },
  listPane: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
}));
