import { binEdge, type Bins } from '@/stats/bins';
import { normalDensity } from '@/stats/normal';
import { standardError } from '@/stats/summary';
import { joinSpans, spanAround, type Span } from '@/utils/numbers';

import { SAMPLE_SIZE } from './parameters';
import { BINS_PER_SE, type SamplingPlan, type SamplingRun } from './sampling';

const CURVE_REACH = 3.5;
/** Before there are enough bars to match, the curve and the last run are drawn as if for this many samples. */
const PREVIEW_SAMPLES = 50;
const LEAST_TOP_COUNT = 8;
/** The count axis grows in steps, so that between them the bars can be seen to rise. */
const AXIS_GROWTH = 1.25;
/** An outline more than this many times as tall as the bars runs off the top, rather than flatten them. */
const TALLEST_OUTLINE = 3;

export interface Histogram {
  bins: Bins;
  heights: readonly number[];
}

/** The whole axis. For means it depends on the population alone, so that the narrowing with n can be seen. */
export function fullAxis({ population, bins, theory }: SamplingPlan): Span {
  if (population.kind === 'prop') {
    return joinSpans(
      [-0.03, 1.03],
      [bins.start, binEdge(bins, bins.count)],
      spanAround(theory.mean, 3 * theory.sd),
    );
  }
  const widestBin = standardError(population.sd, SAMPLE_SIZE.min) / BINS_PER_SE;
  const [min, max] = population.extent;
  return joinSpans(population.binSpan, [min - widestBin, max + widestBin]);
}

/** A window on the means. It leaves room for a long tail from the start, and widens rather than hide a bar. */
function windowOn({ plan, counts }: SamplingRun): Span {
  const { theory, bins } = plan;
  const reach = (skew: number): number => theory.sd * (4.2 + 1.6 * Math.max(0, skew));
  const likely: Span = [
    Math.max(bins.start, theory.mean - reach(-theory.skew)),
    Math.min(binEdge(bins, bins.count), theory.mean + reach(theory.skew)),
  ];
  const filled = counts.flatMap((count, index) => (count > 0 ? [index] : []));
  const drawn: Span = filled.length
    ? [binEdge(bins, filled[0]), binEdge(bins, filled[filled.length - 1] + 1)]
    : likely;
  return joinSpans(likely, drawn, spanAround(theory.mean, CURVE_REACH * theory.sd));
}

/** The window also takes in an earlier run, as far as it can while still spreading out the current one. */
export function zoomAxis(run: SamplingRun, earlier?: SamplingRun): Span {
  const own = windowOn(run);
  if (!earlier || isRescaled(earlier.plan, run.plan)) return own;
  const spare = 1.5 * (own[1] - own[0]);
  const { bins, theory } = earlier.plan;
  const [low, high] = spanAround(theory.mean, 2.5 * theory.sd);
  return joinSpans(own, [
    Math.max(low, bins.start, own[0] - spare),
    Math.min(high, binEdge(bins, bins.count), own[1] + spare),
  ]);
}

function theorySamples({ moments }: SamplingRun): number {
  return moments.count || PREVIEW_SAMPLES;
}

/** The normal curve in counts, so that its area equals the bars'. */
export function curveHeight(run: SamplingRun, x: number): number {
  return theorySamples(run) * run.plan.bins.width * normalDensity(x, run.plan.theory);
}

export function expectedCounts(run: SamplingRun): number[] | undefined {
  return run.plan.exact?.map((share) => share * theorySamples(run));
}

/** Means in other units cannot share an axis, so they are moved to the new population's mean and SD. */
export function isRescaled(earlier: SamplingPlan, current: SamplingPlan): boolean {
  return current.population.kind === 'mean' && earlier.population !== current.population;
}

/** An earlier run, scaled to the area of the current one. */
export function outlineOf(earlier: SamplingRun, run: SamplingRun): Histogram {
  const from = earlier.plan.population;
  const to = run.plan.population;
  let { bins } = earlier.plan;
  if (isRescaled(earlier.plan, run.plan)) {
    const stretch = to.sd / from.sd;
    bins = { ...bins, start: to.mean + (bins.start - from.mean) * stretch, width: bins.width * stretch };
  }
  const area = Math.max(run.moments.count, PREVIEW_SAMPLES) * run.plan.bins.width;
  return {
    bins,
    heights: earlier.counts.map((count) => (count * area) / (earlier.moments.count * bins.width)),
  };
}

/** Leaves room for the curve even while it is hidden, so that the overlay's switch does not move the bars. */
export function topCount(run: SamplingRun, outline?: Histogram): number {
  const heights = [...run.counts, ...(expectedCounts(run) ?? [])];
  const own = Math.max(LEAST_TOP_COUNT, curveHeight(run, run.plan.theory.mean), ...heights);
  const tallest = 1.04 * Math.min(TALLEST_OUTLINE * own, Math.max(own, ...(outline?.heights ?? [])));
  return AXIS_GROWTH ** Math.ceil(Math.log(tallest) / Math.log(AXIS_GROWTH));
}
