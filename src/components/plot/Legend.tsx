import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { SteadyView } from '@/components/ui/SteadyView';
import { Touchable } from '@/components/ui/Touchable';
import { Txt } from '@/components/ui/Txt';
import { useLayout } from '@/theme/layout';
import { usePalette, type Tone } from '@/theme/palette';

const SWATCHES = {
  box: { width: 10, height: 10, radius: 2.5, isFilled: true },
  frame: { width: 10, height: 10, radius: 2.5, isFilled: false },
  dot: { width: 10, height: 10, radius: 5, isFilled: true },
  ring: { width: 10, height: 10, radius: 5, isFilled: false },
  dash: { width: 6, height: 2, radius: 0, isFilled: true },
  line: { width: 14, height: 3, radius: 1.5, isFilled: true },
};

export interface LegendEntry {
  label: string;
  tone: Tone;
  swatch?: keyof typeof SWATCHES;
  /** Makes the entry a switch for its marks. */
  toggle?: { name: string; isOn: boolean; onPress(): void };
}

function Swatch({ tone, swatch = 'box' }: Pick<LegendEntry, 'tone' | 'swatch'>): ReactNode {
  const { scale } = useLayout();
  const colour = usePalette()[tone];
  const { width, height, radius, isFilled } = SWATCHES[swatch];
  const paint = isFilled ? { backgroundColor: colour } : { borderColor: colour, borderWidth: 1.5 * scale };
  return (
    <SteadyView
      style={{ width: width * scale, height: height * scale, borderRadius: radius * scale, ...paint }}
    />
  );
}

function Entry({ label, tone, swatch, toggle }: LegendEntry): ReactNode {
  const text = (
    <Txt variant="caption" tight style={{ flexShrink: 1 }}>
      {label}
    </Txt>
  );
  if (!toggle) {
    return (
      <SteadyView className="flex-row items-center gap-1.5">
        <Swatch tone={tone} swatch={swatch} />
        {text}
      </SteadyView>
    );
  }
  return (
    <Touchable
      testID={`toggle-${toggle.name}`}
      role="switch"
      label={label}
      aria-checked={toggle.isOn}
      onPress={toggle.onPress}
      className="flex-row items-center gap-1.5"
    >
      <Icon name={toggle.isOn ? 'checkbox' : 'square-outline'} tone={tone} size={17} />
      {text}
    </Touchable>
  );
}

/** `lines` reserves height, so that a changing legend does not resize the plot above it. */
export function Legend({
  entries,
  upright,
  lines = 1,
}: {
  entries: (LegendEntry | false | undefined)[];
  upright?: boolean;
  lines?: number;
}): ReactNode {
  const { plotFont } = useLayout();
  return (
    <SteadyView
      className={upright ? '' : 'flex-row flex-wrap content-center justify-center gap-x-3.5'}
      style={{ minHeight: lines * 1.5 * plotFont }}
    >
      {entries.map((entry, index) => entry && <Entry key={index} {...entry} />)}
    </SteadyView>
  );
}
