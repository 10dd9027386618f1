export interface Position {
  x: number;
  y: number;
}

/** Tenths of a pixel keep paths short, and quick to build and to parse. */
export function px(value: number): number {
  'worklet';
  return Math.round(value * 10) / 10;
}

/** A dot is a stroke of almost no length with round caps, which is far shorter to write than a circle. */
export function dotAt(x: number, y: number): string {
  'worklet';
  return `M${px(x)} ${px(y)}h.01`;
}

export function lineBetween(x1: number, y1: number, x2: number, y2: number): string {
  'worklet';
  return `M${px(x1)} ${px(y1)}L${px(x2)} ${px(y2)}`;
}

export function rectangle(x1: number, y1: number, x2: number, y2: number): string {
  return `M${px(x1)} ${px(y1)}H${px(x2)}V${px(y2)}H${px(x1)}Z`;
}

export function pathOf<T>(items: readonly T[], piece: (item: T, index: number) => string): string {
  let path = '';
  for (let i = 0; i < items.length; i++) path += piece(items[i], i);
  return path;
}

export function polyline(positions: readonly Position[]): string {
  return pathOf(positions, ({ x, y }, index) => `${index ? 'L' : 'M'}${px(x)} ${px(y)}`);
}
