import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { returnTo } from '@/components/shell/useRoutes';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Txt } from '@/components/ui/Txt';
import { useIsCrampedByKeyboard } from '@/components/ui/useIsCrampedByKeyboard';
import { ROUTES, tabGroupOf } from '@/config/routes';
import { useLayout } from '@/theme/layout';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { arrangement, isCompact } = useLayout();
  const current = state.routes[state.index].name;
  const group = tabGroupOf(current);
  if (useIsCrampedByKeyboard() || !group) return null;
  const isStacked = arrangement === 'portrait' && isCompact && group.length > 2;
  return (
    <View role="tablist" className="flex-row border-t border-surface">
      {group.map((route) => {
        const isCurrent = route === current;
        const tone = isCurrent ? 'accentText' : 'muted';
        const { title, icon } = ROUTES[route];
        return (
          <Touchable
            key={route}
            testID={`tab-${route}`}
            role="tab"
            label={title}
            aria-selected={isCurrent}
            onPress={() =>
              route === 'home' ? navigation.dispatch(returnTo(state, [])) : navigation.navigate(route)
            }
            className={`flex-1 items-center justify-center ${isStacked ? 'py-1.5' : 'flex-row gap-2.5'}`}
          >
            <Icon name={icon} tone={tone} size={isStacked ? 24 : 21} />
            <Txt variant={isCurrent ? 'strong' : 'body'} size={isStacked ? 12 : 14} tone={tone} tight>
              {title}
            </Txt>
          </Touchable>
        );
      })}
    </View>
  );
}
