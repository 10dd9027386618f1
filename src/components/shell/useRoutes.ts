import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { CommonActions, useNavigation } from '@react-navigation/native';

import { tabGroupOf, type RouteName, type RouteParams } from '@/config/routes';

export function useRoutes(): { open(route: RouteName): void; leave(): void } {
  const navigation = useNavigation<BottomTabNavigationProp<RouteParams>>();
  return {
    open: (route) => navigation.navigate(route),
    /** Goes back past this screen and its sibling tabs, or to Home if it was opened by its address. */
    leave() {
      const state = navigation.getState();
      const current = state.routes[state.index].name;
      const leaving = tabGroupOf(current) ?? [current];
      const keys = state.routes.filter(({ name }) => leaving.includes(name)).map(({ key }) => key);
      const earlier = state.history.filter(({ key }) => !keys.includes(key));
      const history = earlier.length > 0 ? earlier : [{ type: 'route' as const, key: state.routes[0].key }];
      const index = state.routes.findIndex(({ key }) => key === history[history.length - 1].key);
      navigation.dispatch(CommonActions.reset({ ...state, history, index }));
    },
  };
}
