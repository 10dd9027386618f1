import { dotGrid, dotStrip } from '@/components/plot/dotLayout';
import type { Margins } from '@/components/plot/frame';
import { between, type Pose } from '@/components/plot/motion';
import { dotAt, type Position } from '@/components/plot/paths';
import { linearScale } from '@/components/plot/scale';
import type { SamplingRun } from '@/models/sampling';
import type { Span } from '@/utils/numbers';
import { phaseOf } from '@/utils/phase';

/** One value's way from the population to its place in the sample. */
interface Flight {
  from: Position;
  to: Position;
  delay: number;
}

export const STORY_MS = 1700;

// Shares of the whole duration.
const STAGGER = 0.14;
const FALL = 0.24;
const GATHER_START = 0.46;
const GATHER_END = 0.68;
const DROP_START = 0.74;
const DROP_END = 0.97;
// Successive multiples of this spread evenly over 0 to 1, which scatters the dots without a random source.
const GOLDEN = 0.618034;

function dotBetween(from: Position, to: Position, share: number): string {
  'worklet';
  const { x, y } = between(from, to, share);
  return dotAt(x, y);
}

export function falling(flights: Flight[]): (progress: number) => string {
  return (progress) => {
    'worklet';
    let path = '';
    for (const { from, to, delay } of flights)
      path += dotBetween(from, to, phaseOf(progress, delay, delay + FALL));
    return path;
  };
}

export function gathering(flights: Flight[], meeting: Position): (progress: number) => string {
  return (progress) => {
    'worklet';
    let path = '';
    if (progress < GATHER_START || progress > GATHER_END) return path;
    for (const { to } of flights)
      path += dotBetween(to, meeting, phaseOf(progress, GATHER_START, GATHER_END));
    return path;
  };
}

export function dropping(meeting: Position, landing: Position): (progress: number) => Pose {
  return (progress) => {
    'worklet';
    const share = phaseOf(progress, DROP_START, DROP_END);
    return { ...between(meeting, landing, share), isShown: progress >= GATHER_END - 0.03 };
  };
}

export function planFlights(
  { plan, lastSample }: SamplingRun,
  population: Margins,
  sample: Margins,
  axis: Span,
  weight: number,
): { diameter: number; filled: Flight[]; hollow: Flight[] } {
  const { left, right, top, bottom } = sample;
  const isMean = plan.population.kind === 'mean';
  const x = linearScale(isMean ? axis : [0, 1], left, right);
  const { diameter, positions } = isMean
    ? dotStrip(lastSample.map(x), bottom, bottom - top, weight)
    : dotGrid(plan.n, sample, weight);
  const p = plan.population.mean;
  const flights = positions.map((to, index) => {
    const spread = ((index + 1) * GOLDEN) % 1;
    const from = isMean
      ? { x: to.x, y: population.bottom - diameter / 2 }
      : {
          x: x(lastSample[index] ? spread * p : p + spread * (1 - p)),
          y: (population.top + population.bottom) / 2,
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
