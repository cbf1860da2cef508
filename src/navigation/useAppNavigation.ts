import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
  type RouteProp,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {Keyboard} from 'react-native';

import {isTabName} from './tabs';
import type {RouteName, RouteParams} from './types';

/** A route's name, followed by its params when it has any. */
export type RouteTarget = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? [name: Name, params?: RouteParams[Name]]
    : [name: Name, params: RouteParams[Name]];
}[RouteName];

/** The tabs are inside the drawer, which is the stack's first screen: opening a tab pops the rest. */
export function createNavigateAction(...[name, params]: RouteTarget) {
  return isTabName(name)
    ? CommonActions.navigate('Main', {screen: 'Tabs', params: {screen: name, params}}, {pop: true})
    : CommonActions.navigate(name, params);
}

export function useAppNavigation() {
  const navigation = useNavigation();
  return useMemo(() => {
    /** Android would leave the keyboard open over the next screen. */
    function dispatchAction(action: NavigationAction) {
      Keyboard.dismiss();
      navigation.dispatch(action);
    }

    return {
      navigate: (...target: RouteTarget) => dispatchAction(createNavigateAction(...target)),
      /** Replaces the current stack screen with another. */
      replace: (...[name, params]: RouteTarget) =>
        dispatchAction(StackActions.replace(name, params)),
      popToTabs: () => dispatchAction(StackActions.popToTop()),
      goBack() {
        if (navigation.canGoBack()) {
          dispatchAction(CommonActions.goBack());
        }
      },
    };
  }, [navigation]);
}

export function useRouteParams<Name extends RouteName>(): RouteParams[Name] {
  return useRoute<RouteProp<RouteParams, Name>>().params as RouteParams[Name];
}
