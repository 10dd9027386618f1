import { between, type Pose } from '@/components/plot/motion';
import { phaseOf } from '@/utils/phase';

export const STORY_MS = 1200;

// Shares of the whole duration.
const DROP_START = 0.25;
const DROP_END = 0.45;
const GROW_END = 0.9;

/** The estimate drops from the top of the plot to its row. All in pixels. */
export function dropping(x: number, top: number, y: number): (progress: number) => Pose {
  return (progress) => {
    'worklet';
    const share = phaseOf(progress, DROP_START, DROP_END);
    return { ...between({ x, y: top }, { x, y }, share), isShown: progress >= DROP_START };
  };
}

/** The interval grows out of its estimate. Its middle differs from that only where the axis cuts it off. */
export function growing(estimate: number, middle: number, y: number): (progress: number) => Pose {
  return (progress) => {
    'worklet';
    const stretch = phaseOf(progress, DROP_END, GROW_END);
    return { ...between({ x: estimate, y }, { x: middle, y }, stretch), stretch, isShown: stretch > 0 };
  };
}
