import { clamp } from '@/utils/numbers';

import type { Position } from './paths';

export interface DotLayout {
  /** In pixels. */
  diameter: number;
  positions: Position[];
}

/** Wilkinson's dot plot: neighbours share a column at their mean position. `y` is the row, from 0. */
export function stackInColumns(xs: readonly number[], columnWidth: number): Position[] {
  const sorted = Float64Array.from(xs).sort();
  const dots: Position[] = [];
  for (let first = 0; first < sorted.length;) {
    let end = first;
    let total = 0;
    do total += sorted[end++];
    while (end < sorted.length && sorted[end] - sorted[first] < columnWidth);
    for (let row = 0; row < end - first; row++) dots.push({ x: total / (end - first), y: row });
    first = end;
  }
  return dots;
}

/** The distance between rows: a dot's width, or less when the tallest column would not fit. */
export function rowPitch(stacked: readonly Position[], diameter: number, room: number): number {
  const topRow = Math.max(1, ...stacked.map(({ y }) => y));
  return clamp((room - diameter) / topRow, 0, diameter + 0.5);
}

/** A dot plot standing on `floor`, with smaller dots for larger samples. */
export function dotStrip(xs: readonly number[], floor: number, room: number, weight: number): DotLayout {
  const diameter = clamp(Math.min(room / 5, (46 * weight) / Math.sqrt(xs.length)), 3.5, 10 * weight);
  const stacked = stackInColumns(xs, diameter + 0.5);
  const pitch = rowPitch(stacked, diameter, room);
  return {
    diameter,
    positions: stacked.map(({ x, y }) => ({ x, y: floor - diameter / 2 - 0.5 - y * pitch })),
  };
}

/** `count` dots in reading order, as large as will fit the box. */
export function dotGrid(
  count: number,
  box: { left: number; right: number; top: number; bottom: number },
  weight: number,
): DotLayout {
  // An open keyboard can squeeze a plot to nothing.
  const width = Math.max(1, box.right - box.left);
  const height = Math.max(1, box.bottom - box.top);
  const cellFor = (rows: number): number =>
    Math.min(height / rows, width / Math.ceil(count / rows), 26 * weight);
  let rows = 1;
  while (cellFor(rows + 1) > cellFor(rows)) rows++;
  const cell = cellFor(rows);
  const columns = Math.ceil(count / rows);
  const across = Math.min(width / columns, 1.7 * cell);
  const firstY = box.top + (height - (rows - 1) * cell) / 2;
  const positions = Array.from({ length: count }, (_, i) => ({
    x: box.left + ((i % columns) + 0.5) * across,
    y: firstY + Math.floor(i / columns) * cell,
  }));
  return { diameter: 0.8 * cell, positions };
}

export function ringHole(diameter: number): number {
  return Math.max(diameter * 0.55, diameter - 3.5);
}
