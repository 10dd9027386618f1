import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { ANSCOMBE, GENTOO } from '@/config/pointSets';
import { DATASETS } from '@/config/populations';

const CREDITS: { name: string; source: string; licence?: string }[] = [...DATASETS, GENTOO, ANSCOMBE];

export function About(): ReactNode {
  return (
    <View className="gap-3">
      <Txt role="heading" aria-level={2} variant="heading">
        About
      </Txt>
      <Txt>
        Statistics Concept Simulator teaches statistics by simulation. It works offline, asks for no
        permissions and collects nothing. What you save stays on this device.
      </Txt>
      <Txt role="heading" aria-level={2} variant="heading">
        Data credits
      </Txt>
      <Txt variant="caption">Each dataset is filtered, rounded or rescaled from its source.</Txt>
      {CREDITS.map(({ name, source, licence }) => (
        <View key={name}>
          <Txt size={13}>{name}</Txt>
          <Txt variant="caption">{licence ? `${source} · ${licence}` : source}</Txt>
        </View>
      ))}
    </View>
  );
}
