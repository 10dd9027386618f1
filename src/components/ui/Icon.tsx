import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { IconName } from '@/theme/icons';
import { useLayout } from '@/theme/layout';
import { usePalette, type Tone } from '@/theme/palette';

export function Icon({
  name,
  tone = 'text',
  size = 22,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  return <Ionicons aria-hidden name={name} size={size * useLayout().scale} color={usePalette()[tone]} />;
}
