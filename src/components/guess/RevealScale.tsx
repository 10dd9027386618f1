import type { ReactNode } from 'react';

import { XAxis } from '@/components/plot/axes';
import { marginsFor, useFrame } from '@/components/plot/frame';
import { Labels } from '@/components/plot/Labels';
import { Dots, Segments } from '@/components/plot/marks';
import { Plot } from '@/components/plot/Plot';
import { useLayout } from '@/theme/layout';
import { formatFixed } from '@/utils/format';
import { clamp } from '@/utils/numbers';

export const R_TICKS = [-1, -0.5, 0, 0.5, 1];
const MARK_HEIGHT = 0.25;

interface Props {
  guess: number;
  trueR: number;
}

function Captions({ guess, trueR }: Props): ReactNode {
  const { x, top, font } = useFrame();
  // Each word leans away from the other, and the pair stays far enough from the ends to fit.
  const middle = clamp(x((guess + trueR) / 2), x(-1) + 3.4 * font, x(1) - 3.4 * font);
  const gap = Math.max(2 * font, Math.abs(x(guess) - x(trueR)) / 2);
  const side = guess < trueR ? -1 : 1;
  const y = top + 0.7 * font;
  return (
    <Labels
      labels={[
        { text: 'True r', x: middle - side * gap, y, tone: 'tealText' },
        { text: 'Guess', x: middle + side * gap, y, tone: 'yellowText' },
      ]}
    />
  );
}

/** The guess and the truth on a scale from −1 to 1. */
export function RevealScale({ guess, trueR }: Props): ReactNode {
  const { controlsWidth, plotFont } = useLayout();
  return (
    <Plot
      name="reveal"
      summary={`On a scale from −1 to 1, your guess is ${formatFixed(guess, 2)} and the true r is ${formatFixed(trueR, 2)}.`}
      size={{ width: controlsWidth, height: 5.4 * plotFont }}
      margins={{ ...marginsFor(plotFont, 'x'), left: plotFont, right: plotFont }}
      x={[-1, 1]}
    >
      <XAxis ticks={R_TICKS} />
      <Segments segments={[[guess, MARK_HEIGHT, trueR, MARK_HEIGHT]]} tone="muted" width={3} />
      <Dots points={[{ x: guess, y: MARK_HEIGHT }]} tone="yellow" hollow diameter={18} />
      <Dots points={[{ x: trueR, y: MARK_HEIGHT }]} tone="teal" diameter={12} />
      <Captions guess={guess} trueR={trueR} />
    </Plot>
  );
}
