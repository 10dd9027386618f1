import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/theme/icons';

import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Txt } from './Txt';

export function EmptyState({
  icon,
  title,
  advice,
  action,
}: {
  icon: IconName;
  title: string;
  advice: string;
  action?: Action;
}): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-6">
      <Icon name={icon} tone="accentText" size={40} />
      <Txt variant="title" size={18} centred>
        {title}
      </Txt>
      <Txt tone="muted" centred>
        {advice}
      </Txt>
      {action && <Button {...action} style={{ minWidth: 150, marginTop: 8 }} />}
    </View>
  );
}
