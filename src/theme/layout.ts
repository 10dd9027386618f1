import { createContext, useContext } from 'react';

import { clamp } from '@/utils/numbers';

/** How far system text may enlarge labels that share a fixed space, such as those in plots and bars. */
export const TIGHT_FONT_SCALE = 1.3;

export interface Layout {
  /** `short` is a phone on its side. */
  arrangement: 'portrait' | 'landscape' | 'short';
  isCompact: boolean;
  /** How much figures and strokes grow, so that a large screen can be read from the back of a room. */
  scale: number;
  /** The system's text size. */
  fontScale: number;
  plotFont: number;
  gutter: number;
  cardRadius: number;
  width: number;
  controlsWidth: number;
  /** In portrait the controls get a fixed height, so that nothing in them can move the plot under a finger. */
  controlsHeight: number;
  stageWidth: number;
}

/** `width` and `height` are those of the window's safe area. */
export function layoutFor(width: number, height: number, fontScale: number): Layout {
  const isCompact = Math.min(width, height) < 600;
  const arrangement = width <= height ? 'portrait' : isCompact ? 'short' : 'landscape';
  const scale = clamp(Math.min(Math.max(width, height) / 1024, Math.min(width, height) / 768), 1, 1.7);
  const gutter = isCompact ? 12 : 16 * scale;
  const isPortrait = arrangement === 'portrait';
  const controlsWidth = isPortrait
    ? width - 2 * gutter
    : isCompact
      ? clamp(0.37 * width, 260, 320)
      : 304 * scale;
  return {
    arrangement,
    isCompact,
    scale,
    fontScale,
    plotFont: (isCompact ? 11.5 : 13) * scale * clamp(fontScale, 1, TIGHT_FONT_SCALE),
    gutter,
    cardRadius: isCompact ? 28 : 35 * scale,
    width,
    controlsWidth,
    controlsHeight: clamp(0.56 * height - 228, 116, 374 * scale),
    stageWidth: isPortrait ? controlsWidth : width - controlsWidth - 3 * gutter,
  };
}

export const LayoutContext = createContext(layoutFor(390, 844, 1));

export function useLayout(): Layout {
  return useContext(LayoutContext);
}
