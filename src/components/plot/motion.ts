import type { Position } from './paths';

/** Where a sprite's middle is, and the share of its width that it has grown to. */
export interface Pose extends Position {
  isShown: boolean;
  stretch?: number;
}

export function between(from: Position, to: Position, share: number): Position {
  'worklet';
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}
