import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  CommonActions,
  useNavigation,
  type NavigationAction,
  type ParamListBase,
  type TabNavigationState,
} from '@react-navigation/native';

import { tabGroupOf, type RouteName, type RouteParams } from '@/config/routes';

type State = TabNavigationState<ParamListBase>;

/** Cuts the history back to `kept` and shows its last screen. With nothing kept that is Home, where Back ends. */
export function returnTo(state: State, kept: State['history']): NavigationAction {
  const history = kept.length > 0 ? kept : [{ type: 'route' as const, key: state.routes[0].key }];
  const index = state.routes.findIndex(({ key }) => key === history[history.length - 1].key);
  return CommonActions.reset({ ...state, history, index });
}

export function useRoutes(): { open(route: RouteName): void; leave(): void } {
  const navigation = useNavigation<BottomTabNavigationProp<RouteParams>>();
  return {
    open: (route) => navigation.navigate(route),
    /** Goes back past this screen and its sibling tabs. */
    leave() {
      const state = navigation.getState();
      const current = state.routes[state.index].name;
      const leaving = tabGroupOf(current) ?? [current];
      const keys = state.routes.filter(({ name }) => leaving.includes(name)).map(({ key }) => key);
      navigation.dispatch(
        returnTo(
          state,
          state.history.filter(({ key }) => !keys.includes(key)),
        ),
      );
    },
  };
}
