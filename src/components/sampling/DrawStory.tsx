import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AnimatedStroke } from '@/components/plot/AnimatedStroke';
import { dotGrid, dotStrip } from '@/components/plot/dotLayout';
import { linearScale } from '@/components/plot/scale';
import { ringHole } from '@/components/plot/ink';
import { dotAt, type Position } from '@/components/plot/paths';
import type { Size } from '@/components/ui/Measured';
import { phaseOf, useProgress } from '@/components/ui/useProgress';
import type { SamplingRun } from '@/models/sampling';
import { mean } from '@/stats/summary';
import { useLayout } from '@/theme/layout';
import type { Span } from '@/utils/numbers';

import type { PanelLayout } from './panelLayout';

/** One value's way from the population to its place in the sample. */
interface Flight {
  from: Position;
  to: Position;
  delay: number;
}

// Shares of the whole duration.
const STAGGER = 0.14;
const FALL = 0.24;
const GATHER_START = 0.46;
const GATHER_END = 0.68;
const DROP_START = 0.74;
const DROP_END = 0.97;
// Successive multiples of this spread evenly over 0 to 1, which scatters the dots without a random source.
const GOLDEN = 0.618034;

function between(from: Position, to: Position, share: number): string {
  'worklet';
  return dotAt(from.x + (to.x - from.x) * share, from.y + (to.y - from.y) * share);
}

function falling(flights: Flight[]): (progress: number) => string {
  return (progress) => {
    'worklet';
    let path = '';
    for (const { from, to, delay } of flights)
      path += between(from, to, phaseOf(progress, delay, delay + FALL));
    return path;
  };
}

function gathering(flights: Flight[], meeting: Position): (progress: number) => string {
  return (progress) => {
    'worklet';
    let path = '';
    if (progress < GATHER_START || progress > GATHER_END) return path;
    for (const { to } of flights) path += between(to, meeting, phaseOf(progress, GATHER_START, GATHER_END));
    return path;
  };
}

function dropping(meeting: Position, landing: Position): (progress: number) => string {
  return (progress) => {
    'worklet';
    return progress < GATHER_END - 0.03
      ? ''
      : between(meeting, landing, phaseOf(progress, DROP_START, DROP_END));
  };
}

function planFlights(
  { plan, lastSample }: SamplingRun,
  { population, sample }: PanelLayout,
  axis: Span,
  weight: number,
): { diameter: number; filled: Flight[]; hollow: Flight[] } {
  const { left, right, top, bottom } = sample.area;
  const isMean = plan.population.kind === 'mean';
  const x = linearScale(isMean ? axis : [0, 1], left, right);
  const { diameter, positions } = isMean
    ? dotStrip(lastSample.map(x), bottom, bottom - top, weight)
    : dotGrid(plan.n, sample.area, weight);
  const p = plan.population.mean;
  const flights = positions.map((to, index) => {
    const spread = ((index + 1) * GOLDEN) % 1;
    const from = isMean
      ? { x: to.x, y: population.area.bottom - diameter / 2 }
      : {
          x: x(lastSample[index] ? spread * p : p + spread * (1 - p)),
          y: (population.area.top + population.area.bottom) / 2,
        };
    return { from, to, delay: spread * STAGGER };
  });
  const isFilled = (index: number): boolean => isMean || lastSample[index] === 1;
  return {
    diameter,
    filled: flights.filter((_, i) => isFilled(i)),
    hollow: flights.filter((_, i) => !isFilled(i)),
  };
}

interface Props {
  run: SamplingRun;
  size: Size;
  panels: PanelLayout;
  axis: Span;
  /** The top of the bar that this mean joins, in pixels. */
  landing: Position;
  duration: number;
}

/** Values fall from the population into the sample, gather at their mean, and the mean drops into its bar. */
export function DrawStory({ run, size, panels, axis, landing, duration }: Props): ReactNode {
  const { scale } = useLayout();
  const progress = useProgress(duration);
  const { diameter, filled, hollow } = planFlights(run, panels, axis, scale);
  const { left, right, top, bottom } = panels.sample.area;
  const meetingX =
    run.plan.population.kind === 'mean' ? linearScale(axis, left, right)(mean(run.lastSample)) : landing.x;
  const meeting = { x: meetingX, y: (top + bottom) / 2 };
  const width = diameter / scale;
  return (
    <View testID="mark-story" aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        {hollow.length > 0 && (
          <>
            <AnimatedStroke progress={progress} pathAt={falling(hollow)} tone="outline" width={width} />
            <AnimatedStroke
              progress={progress}
              pathAt={falling(hollow)}
              tone="page"
              width={ringHole(width)}
            />
          </>
        )}
        <AnimatedStroke progress={progress} pathAt={falling(filled)} tone="blue" width={width} />
        <AnimatedStroke
          progress={progress}
          pathAt={gathering(filled, meeting)}
          tone="yellow"
          width={Math.min(width, 10)}
        />
        <AnimatedStroke progress={progress} pathAt={dropping(meeting, landing)} tone="yellow" width={12} />
      </Svg>
    </View>
  );
}
