import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  type LinkingOptions,
} from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import { useRoutes } from '@/components/shell/useRoutes';
import { ROUTES, type RouteName, type RouteParams } from '@/config/routes';
import { usePalette } from '@/theme/palette';

import { CrashBoundary } from './CrashBoundary';
import { CoverageScreen } from './screens/CoverageScreen';
import { GuessHistoryScreen, GuessScreen } from './screens/GuessScreens';
import { PowerScreen } from './screens/PowerScreen';
import { MeansScreen, ProportionsScreen } from './screens/SamplingScreens';
import { CorrelationScreen, RegressionScreen } from './screens/ScatterScreens';
import { TabBar } from './TabBar';
import { HomeTab } from './tabs/HomeTab';
import { SavedTab } from './tabs/SavedTab';
import { SettingsTab } from './tabs/SettingsTab';

// Functions, so that a screen's code does not run until it is opened.
const SCREENS: Record<RouteName, () => ComponentType> = {
  home: () => HomeTab,
  saved: () => SavedTab,
  settings: () => SettingsTab,
  cltMean: () => MeansScreen,
  cltProp: () => ProportionsScreen,
  correlation: () => CorrelationScreen,
  regression: () => RegressionScreen,
  guess: () => GuessScreen,
  guessHistory: () => GuessHistoryScreen,
  coverage: () => CoverageScreen,
  errors: () => PowerScreen,
};

const Tabs = createBottomTabNavigator<RouteParams>();
// Without `header`, the library loads its own even though it is not shown.
const SCREEN_OPTIONS = { headerShown: false, header: () => null };
const NAMES = Object.keys(ROUTES) as RouteName[];
const LINKING: LinkingOptions<RouteParams> = {
  prefixes: [],
  config: { screens: Object.fromEntries(NAMES.map((name) => [name, ROUTES[name].path])) },
};

/** A tab that was left stays mounted, so its content is dropped until it is shown again. Its state is in the stores. */
function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  const { open } = useRoutes();
  if (!useIsFocused()) return null;
  return (
    <View role="main" className="flex-1">
      <CrashBoundary onGoHome={() => open('home')}>{children}</CrashBoundary>
    </View>
  );
}

export function Navigator(): ReactNode {
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: usePalette().page } };
  return (
    <NavigationContainer linking={LINKING} theme={theme}>
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={SCREEN_OPTIONS}
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ children }) => <WhileFocused>{children}</WhileFocused>}
      >
        {NAMES.map((name) => (
          <Tabs.Screen
            key={name}
            name={name}
            getComponent={SCREENS[name]}
            options={{ title: `${ROUTES[name].title} · Statistics Concept Simulator` }}
          />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
