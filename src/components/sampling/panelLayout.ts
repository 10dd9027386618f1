import { marginsFor, type Margins } from '@/components/plot/frame';
import { headingHeight } from '@/components/plot/PlotHeading';
import type { Size } from '@/components/ui/Measured';
import type { Kind } from '@/models/parameters';
import { clamp } from '@/utils/numbers';

export interface PanelBox {
  size: Size;
  margins: Margins;
  hasTickLabels: boolean;
  /** The edges of the data area, measured from the corner of all three panels. */
  area: Margins;
}

export type PanelLayout = Record<'population' | 'sample' | 'distribution', PanelBox>;

const ROOMY_HEIGHT = 480;

/** Heights are worked out here, not left to flexbox, because the animation flies between the panels. */
export function layoutPanels(
  { width, height }: Size,
  font: number,
  kind: Kind,
  isZoomed: boolean,
): PanelLayout {
  const heading = headingHeight(font);
  const free = Math.max(3, height - 3 * heading);
  const labelsAbove = kind === 'mean' && height >= ROOMY_HEIGHT;
  const population = Math.round(kind === 'mean' ? 0.23 * free : clamp(0.07 * free, 14, 2.6 * font));
  const sample = Math.round((kind === 'mean' ? 0.16 : 0.14) * free);

  const box = (top: number, boxHeight: number, hasTickLabels: boolean): PanelBox => {
    const margins = marginsFor(font, hasTickLabels ? 'xy' : 'y');
    margins.top = 3;
    return {
      size: { width, height: boxHeight },
      margins,
      hasTickLabels,
      area: {
        left: margins.left,
        right: width - margins.right,
        top: top + margins.top,
        bottom: top + boxHeight - margins.bottom,
      },
    };
  };
  return {
    // A zoomed bottom panel no longer lends its axis to the others.
    population: box(heading, population, labelsAbove || (kind === 'mean' && isZoomed)),
    sample: box(2 * heading + population, sample, labelsAbove),
    distribution: box(3 * heading + population + sample, free - population - sample, true),
  };
}
