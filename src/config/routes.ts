import type { IconName } from '@/theme/icons';

import { MODULES, type ModuleId } from './modules';

export type RouteName = ModuleId | 'home' | 'saved' | 'settings' | 'guess' | 'guessHistory';
export type RouteParams = Record<RouteName, undefined>;

/** Home comes first: it is where Back ends. */
export const ROUTES: Record<RouteName, { title: string; path: string; icon: IconName }> = {
  home: { title: 'Home', path: '', icon: 'home' },
  saved: { title: 'Saved Plots', path: 'saved', icon: 'bookmark' },
  settings: { title: 'Settings', path: 'settings', icon: 'settings' },
  guess: { title: 'Guess r', path: 'guess', icon: 'locate-outline' },
  guessHistory: { title: 'Guess History', path: 'guess/history', icon: 'time-outline' },
  ...MODULES,
};

/** Screens that share a tab bar. Any other screen has none. */
const TAB_GROUPS: RouteName[][] = [
  ['home', 'saved', 'settings'],
  ['correlation', 'regression'],
];

export function tabGroupOf(route: string): RouteName[] | undefined {
  return TAB_GROUPS.find((group) => group.includes(route as RouteName));
}
