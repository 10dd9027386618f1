import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { useLayout } from '@/theme/layout';

import { useRoutes } from './useRoutes';

interface Props {
  title: string;
  /** In a short window the header lies over the figures' row, with its title above the controls. */
  overlaid?: boolean;
  children?: ReactNode;
}

export function ScreenHeader({ title, overlaid, children }: Props): ReactNode {
  const { leave } = useRoutes();
  const { controlsWidth, gutter, isCompact, width } = useLayout();
  return (
    <View
      pointerEvents="box-none"
      className={`flex-row items-center justify-between px-1.5 ${overlaid ? 'absolute inset-x-0 top-0 z-10' : ''} ${isCompact ? '' : 'py-1'}`}
    >
      <IconButton name="back" label="Back" icon="chevron-back" onPress={leave} />
      <View
        className="flex-row items-center"
        style={overlaid ? { width: controlsWidth + gutter - 6 } : { flex: 1, marginLeft: 4 }}
      >
        <Txt
          role="heading"
          variant="title"
          size={overlaid ? 16 : width < 380 ? 19 : 21}
          tight
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ flex: 1 }}
        >
          {title}
        </Txt>
        {children}
      </View>
    </View>
  );
}
