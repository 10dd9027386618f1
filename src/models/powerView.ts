import { formatPercent, formatPlain, formatProbability } from '@/utils/format';
import { isWithin, joinSpans, roundStep, roundTo, spanAround, type Span } from '@/utils/numbers';
import { linearTrack, type SliderTrack } from '@/utils/sliderTrack';

import { failedConditions } from './conditions';
import { PROPORTION, SAMPLE_SIZE } from './parameters';
import { TARGET_POWER, type PowerParams, type TestAnalysis } from './power';

/** Curves that cover less of the axis than this are too thin to read. */
const LEAST_SHARE_OF_AXIS = 1 / 10;

export const ALTERNATIVE_SIGNS = { '<': '<', '!=': '≠', '>': '>' };

function curvesSpan({ underNull, underTruth }: TestAnalysis, sds: number): Span {
  return joinSpans(...[underNull, underTruth].map(({ mean, sd }) => spanAround(mean, sds * sd)));
}

export function fitAxis(analysis: TestAnalysis): Span {
  return curvesSpan(analysis, 4.2);
}

/** Keeps the axis, so that a change can be seen against it, unless a curve or a cut-off would be lost. */
export function settleAxis(axis: Span, analysis: TestAnalysis): Span {
  const [low, high] = curvesSpan(analysis, 2.7);
  const isReadable = high - low >= LEAST_SHARE_OF_AXIS * (axis[1] - axis[0]);
  return isReadable && isWithin(low, axis) && isWithin(high, axis) ? axis : fitAxis(analysis);
}

/** μ₀ ± 2σ in round steps counted from μ₀, so that the slider can land on H₀ exactly. */
export function trueMeanTrack({ mu0, sigma }: Pick<PowerParams, 'mu0' | 'sigma'>): SliderTrack {
  const step = roundStep(sigma / 25);
  return linearTrack(...spanAround(mu0, Math.round((2 * sigma) / step) * step), step);
}

/** The true values that the power curve covers. It depends on no slider, so it holds still during a drag. */
export function trueValueAxis({ kind, mu0, muTrue, sigma }: PowerParams): Span {
  return kind === 'prop'
    ? [PROPORTION.min, PROPORTION.max]
    : joinSpans(spanAround(mu0, 2 * sigma), [muTrue, muTrue]);
}

export function powerConditions({ kind, n, p0, pTrue }: PowerParams): string | undefined {
  return kind === 'prop' ? (failedConditions(n, p0, 'p₀') ?? failedConditions(n, pTrue)) : undefined;
}

export function describeNeededN({ situation, neededN, params }: TestAnalysis): string {
  const target = formatProbability(TARGET_POWER, 2);
  if (situation === 'null-true') return 'With H₀ true, no n changes the power';
  return neededN
    ? `Power reaches ${target} at n ${params.kind === 'prop' ? '≈' : '='} ${neededN}`
    : `No n up to ${SAMPLE_SIZE.max} reaches power ${target}`;
}

function describeShare(rate: number, decimals: number): string {
  const shown = roundTo(rate, decimals);
  return shown === 0
    ? 'almost no samples'
    : shown === 1
      ? 'almost all samples'
      : `${formatPercent(rate, decimals)} of samples`;
}

export function describeResult(
  { situation, underNull, underTruth, exactRate, power, canReject, params }: TestAnalysis,
  decimals: number,
): string {
  const share = describeShare(exactRate, decimals);
  const truth = formatPlain(underTruth.mean);
  const caveat =
    params.kind === 'prop'
      ? ` The normal curve ignores p̂’s steps and says ${formatPercent(power, decimals, false)}.`
      : '';
  if (!canReject) return `No sample of ${params.n} can reject H₀: the cut-off lies beyond every possible p̂.`;
  if (situation === 'null-true') return `H₀ is true, and ${share} raise a false alarm.${caveat}`;
  if (situation === 'wrong-side') {
    const side = params.alt === '>' ? 'below' : 'above';
    return `The test looks the other way: ${truth} is ${side} ${formatPlain(underNull.mean)}, so ${share} reject H₀.`;
  }
  return `If the truth is ${truth}, the test detects it in ${share}.${caveat}`;
}
