import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useRoutes } from '@/components/shell/useRoutes';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Txt } from '@/components/ui/Txt';
import { MODULE_IDS, MODULES, type ModuleId } from '@/config/modules';
import { useLayout } from '@/theme/layout';

import { ModuleArt } from './ModuleArt';
import { PageTitle } from './TabPage';

function ModuleCard({ module }: { module: ModuleId }): ReactNode {
  const { open } = useRoutes();
  const { arrangement, isCompact, scale, cardRadius } = useLayout();
  const { title, blurb, path } = MODULES[module];
  const isShort = arrangement === 'short';
  return (
    <Touchable
      testID={`action-open-${path}`}
      label={`${title}: ${blurb}`}
      onPress={() => open(module)}
      className={`flex-1 border border-surface ${isShort ? 'flex-row gap-3' : 'gap-2'}`}
      style={{ borderRadius: cardRadius, padding: isCompact ? 14 : 21 * scale }}
    >
      <View style={isShort ? { width: '34%' } : { flexGrow: 1, minHeight: 36 }}>
        <ModuleArt module={module} />
      </View>
      <View className={isShort ? 'flex-1 justify-center' : ''}>
        <Txt variant="heading" size={isCompact ? 13.5 : 19}>
          {title}
        </Txt>
        <Txt variant="caption" size={isCompact ? 12 : 15}>
          {blurb}
        </Txt>
      </View>
    </Touchable>
  );
}

function GuessEntry(): ReactNode {
  const { open } = useRoutes();
  const { isCompact, arrangement } = useLayout();
  const blurb = 'Train your eye for correlation';
  return (
    <Touchable
      testID="action-open-guess"
      label={`Guess r: ${blurb}`}
      onPress={() => open('guess')}
      className={`flex-row items-center gap-3.5 rounded-[28px] border border-accent px-5 ${arrangement === 'short' ? 'py-1.5' : isCompact ? 'py-3' : 'py-4'}`}
    >
      <Icon name="locate-outline" tone="accentText" size={26} />
      <View className="flex-1">
        <Txt variant="heading" size={isCompact ? 15 : 19}>
          Guess r
        </Txt>
        <Txt variant="caption" size={isCompact ? 12 : 15}>
          {blurb}
        </Txt>
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

export function HomeTab(): ReactNode {
  const { arrangement, gutter, isCompact } = useLayout();
  const columns = arrangement === 'portrait' ? 2 : 3;
  const rows = Array.from({ length: MODULE_IDS.length / columns }, (_, row) =>
    MODULE_IDS.slice(row * columns, (row + 1) * columns),
  );
  const gap = isCompact ? 10 : gutter;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: isCompact ? 14 : 1.5 * gutter,
        paddingBottom: gap,
      }}
    >
      <PageTitle>See statistics happen</PageTitle>
      <View className="grow" style={{ gap }}>
        {rows.map((row) => (
          <View key={row[0]} className="grow flex-row" style={{ gap }}>
            {row.map((module) => (
              <ModuleCard key={module} module={module} />
            ))}
          </View>
        ))}
        <GuessEntry />
      </View>
    </ScrollView>
  );
}
