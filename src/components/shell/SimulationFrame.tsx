import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TARGET_SIZE } from '@/components/ui/Touchable';
import { useIsCrampedByKeyboard } from '@/components/ui/useIsCrampedByKeyboard';
import { useLayout } from '@/theme/layout';

import { ControlsScroll } from './ControlsScroll';
import { ScreenHeader } from './ScreenHeader';

export interface FrameParts {
  /** The figures, the plot card and any notes. */
  children: ReactNode;
  controls: ReactNode;
  runButtons: ReactNode;
}

interface Props extends FrameParts {
  title: string;
  headerActions: ReactNode;
  controlsKey?: string;
}

/** Every arrangement is the same tree with other styles, so that rotating remounts nothing. */
export function SimulationFrame({
  title,
  headerActions,
  controlsKey,
  children,
  controls,
  runButtons,
}: Props): ReactNode {
  const { arrangement, gutter, controlsWidth, isCompact } = useLayout();
  const isPortrait = arrangement === 'portrait';
  const isCramped = useIsCrampedByKeyboard();
  const isShort = arrangement === 'short';
  const gap = isCompact ? 6 : 0.6 * gutter;
  return (
    <View className="flex-1">
      <ScreenHeader title={title} overlaid={isShort}>
        {headerActions}
      </ScreenHeader>
      <View
        className={`flex-1 ${isPortrait ? '' : 'flex-row'}`}
        style={{
          paddingHorizontal: gutter,
          paddingBottom: isCompact ? 8 : gutter,
          gap: isPortrait ? gap + 2 : gutter,
        }}
      >
        <View className="flex-1 overflow-hidden" style={{ gap, paddingTop: isShort ? 4 : 0 }}>
          {children}
        </View>
        <View style={{ width: controlsWidth, paddingTop: isShort ? TARGET_SIZE + 2 : 0 }}>
          <ControlsScroll topKey={controlsKey}>{controls}</ControlsScroll>
          {!isCramped && runButtons}
        </View>
      </View>
    </View>
  );
}
