import {
  createNavigatorFactory,
  type DefaultNavigatorOptions,
  type NavigationProp,
  type ParamListBase,
  TabActions,
  type TabActionHelpers,
  type TabNavigationState,
  TabRouter,
  type TabRouterOptions,
  type TypedNavigator,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { HomeLayout } from './HomeLayout';
import type { HomeTabName, HomeTabParamList } from './types';

type TabState = TabNavigationState<ParamListBase>;
type TabEvents = { tabPress: { data: undefined; canPreventDefault: true } };
type HomeNavigatorProps = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  TabState,
  object,
  TabEvents,
  unknown
> &
  TabRouterOptions;

function HomeNavigator(props: HomeNavigatorProps) {
  const { state, navigation, descriptors, NavigationContent } = useNavigationBuilder<
    TabState,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    object,
    TabEvents
  >(TabRouter, props);
  const tabNames = state.routeNames as HomeTabName[];
  const activeTabName = tabNames[state.index] ?? 'Lab';

  // A tab is mounted at its first visit and then stays, with its scroll position and stack.
  const [visitedNames, setVisitedNames] = useState<string[]>([activeTabName]);
  if (!visitedNames.includes(activeTabName)) setVisitedNames([...visitedNames, activeTabName]);

  function selectTab(name: HomeTabName) {
    // The active tab's stack listens for this event and returns to its first screen.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.dispatch({ ...TabActions.jumpTo(name), target: state.key });
  }

  return (
    <NavigationContent>
      <HomeLayout tabNames={tabNames} activeTabName={activeTabName} onSelectTab={selectTab}>
        {state.routes.map(
          (route) =>
            visitedNames.includes(route.name) && (
              <View
                key={route.key}
                collapsable={false}
                aria-hidden={route.name !== activeTabName}
                style={route.name === activeTabName ? styles.active : styles.hidden}
              >
                {descriptors[route.key]?.render()}
              </View>
            ),
        )}
      </HomeLayout>
    </NavigationContent>
  );
}

/** A tab navigator drawn with the app's own components. */
export function createHomeNavigator(): TypedNavigator<{
  ParamList: HomeTabParamList;
  NavigatorID: undefined;
  State: TabNavigationState<HomeTabParamList>;
  ScreenOptions: object;
  EventMap: TabEvents;
  NavigationList: { [Name in HomeTabName]: NavigationProp<HomeTabParamList, Name> };
  Navigator: typeof HomeNavigator;
}> {
  return createNavigatorFactory(HomeNavigator)();
}

const styles = StyleSheet.create({
  active: { flex: 1 },
  // iOS deletes the native views under `display: none`, and their gesture handlers with them.
  hidden:
    Platform.OS === 'ios'
      ? { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' }
      : { display: 'none' },
});
