import type { ReactNode } from 'react';

import { useFrame, useYScale } from '@/components/plot/frame';
import { Fill, Stroke, type FillStyle } from '@/components/plot/ink';
import { Labels, type Label } from '@/components/plot/Labels';
import { Curve, traceFunction } from '@/components/plot/marks';
import { lineBetween, pathOf, polyline } from '@/components/plot/paths';
import type { TestAnalysis } from '@/models/power';
import { normalCdf, normalDensity, type Normal } from '@/stats/normal';
import type { Area } from '@/stores/power';
import { useDecimals } from '@/stores/settings';
import { textWidth } from '@/theme/fonts';
import { decimalsToShow, formatFixed } from '@/utils/format';
import { clamp, isWithin, spanAround, type Span } from '@/utils/numbers';

const CURVE_REACH = 4.2;
const STEPS_PER_SD = 9;
/** An area smaller than this has no room for its name. */
const LEAST_LABELLED_AREA = 0.06;

interface Props {
  analysis: TestAnalysis;
  shown: Record<Area, boolean>;
}

function rejectionSpans({ cutoffs }: TestAnalysis): Span[] {
  return [
    [-Infinity, cutoffs.lower],
    [cutoffs.upper, Infinity],
  ];
}

function traceNormal(normal: Normal, within: Span, axis: Span): { x: number; y: number }[] {
  const [low, high] = spanAround(normal.mean, CURVE_REACH * normal.sd);
  const span: Span = [Math.max(low, within[0]), Math.min(high, within[1])];
  const steps = Math.ceil((STEPS_PER_SD * (span[1] - span[0])) / normal.sd);
  return traceFunction((x) => normalDensity(x, normal), span, axis, steps);
}

function Shaded({ under, spans, ...style }: FillStyle & { under: Normal; spans: Span[] }): ReactNode {
  const { x, bottom } = useFrame();
  const y = useYScale();
  const d = pathOf(spans, (span) => {
    const top = traceNormal(under, span, x.span).map((point) => ({ x: x(point.x), y: y(point.y) }));
    return top.length === 0
      ? ''
      : polyline([{ x: top[0].x, y: bottom }, ...top, { x: top[top.length - 1].x, y: bottom }]);
  });
  return <Fill d={d} {...style} />;
}

export function TestCurves({ analysis, shown, footer }: Props & { footer: number }): ReactNode {
  const { x, top, bottom, font } = useFrame();
  const { underNull, underTruth, cutoffs, situation } = analysis;
  const hasEffect = situation !== 'null-true';
  const visibleCutoffs = [cutoffs.lower, cutoffs.upper].filter((cutoff) => isWithin(cutoff, x.span));
  const rules = pathOf(
    visibleCutoffs,
    (cutoff) =>
      lineBetween(x(cutoff), top + 1.4 * font, x(cutoff), bottom) +
      (footer > 0
        ? lineBetween(x(cutoff), bottom + 1.7 * font, x(cutoff), bottom + 1.6 * font + footer)
        : ''),
  );
  return (
    <>
      {hasEffect && shown.beta && (
        <Shaded
          testID="mark-beta"
          under={underTruth}
          spans={[[cutoffs.lower, cutoffs.upper]]}
          tone="yellow"
          opacity={0.28}
        />
      )}
      {hasEffect && shown.power && (
        <Shaded
          testID="mark-power"
          under={underTruth}
          spans={rejectionSpans(analysis)}
          tone="purple"
          opacity={0.36}
        />
      )}
      {shown.alpha && (
        <Shaded testID="mark-alpha" under={underNull} spans={rejectionSpans(analysis)} tone="red" hatched />
      )}
      <Curve points={traceNormal(underTruth, x.span, x.span)} tone="purple" width={2.8} />
      <Curve points={traceNormal(underNull, x.span, x.span)} tone="muted" width={2} dashed />
      <Stroke testID="mark-cutoffs" d={rules} tone="text" width={1.5} flat />
    </>
  );
}

/** The middle of the part of a curve that lies over a span, if there is enough of it to label. */
function areaCentre({ mean, sd }: Normal, span: Span): number | undefined {
  const [from, to] = span.map((edge) => (edge - mean) / sd);
  const area = normalCdf(to) - normalCdf(from);
  const standard = { mean: 0, sd: 1 };
  return area < LEAST_LABELLED_AREA
    ? undefined
    : mean + (sd * (normalDensity(from, standard) - normalDensity(to, standard))) / area;
}

export function CurveLabels({ analysis, shown }: Props): ReactNode {
  const { x, top, left, right, bottom, font } = useFrame();
  const y = useYScale();
  const decimals = useDecimals();
  const { underNull, underTruth, cutoffs, situation } = analysis;
  const hasEffect = situation !== 'null-true';
  const sides = [
    { cutoff: cutoffs.lower, side: -1 },
    { cutoff: cutoffs.upper, side: 1 },
  ].filter(({ cutoff }) => Number.isFinite(cutoff));
  const anchorFor = (side: number): Label['anchor'] => (side < 0 ? 'end' : 'start');

  const room =
    sides.length === 1 ? right - left : Math.min(x(underNull.mean) - left, right - x(underNull.mean));
  const wordings = sides.map(({ cutoff, side }) => {
    const value = formatFixed(cutoff, decimalsToShow(underNull.sd, decimals));
    return side < 0
      ? { full: `← Reject H₀ below ${value}`, brief: `← ${value}` }
      : { full: `Reject H₀ above ${value} →`, brief: `${value} →` };
  });
  const length = wordings.every(({ full }) => textWidth(full, font) < room - font) ? 'full' : 'brief';
  const cutoffLabels = sides.map(({ cutoff, side }, index): Label => ({
    text: wordings[index][length],
    // Only a label that had to leave the top row is crossed by a line.
    halo: length === 'brief',
    x: side * Math.max(side * x(cutoff) - 2 * font, side * x(underNull.mean) + 0.4 * font),
    y: top + 0.5 * font,
    anchor: anchorFor(side),
  }));

  /** Starts a label beyond a cut-off that would run through it, where there is room. */
  const clearOfCutoff = (start: number, side: number, width: number): number => {
    const line = x(side < 0 ? cutoffs.lower : cutoffs.upper);
    const beyond = line + side * 0.4 * font;
    const isCrossed = isWithin(side * (line - start), [0, width]);
    return isCrossed && isWithin(beyond + side * width, [left, right]) ? beyond : start;
  };
  const curveLabel = (text: string, normal: Normal, side: number, tone: Label['tone']): Label => {
    const at = normal.mean + side * 0.75 * normal.sd;
    const pointer = normal.mean < x.span[0] ? `← ${text}` : normal.mean > x.span[1] ? `${text} →` : text;
    return {
      text: pointer,
      tone,
      halo: true,
      x: clearOfCutoff(x(at) + side * 0.7 * font, side, 0.85 * textWidth(pointer, font)),
      y: y(normalDensity(at, normal)) - 0.3 * font,
      anchor: anchorFor(side),
    };
  };
  const truthSide = underTruth.mean < underNull.mean ? -1 : 1;

  const areaSize = right - left > 40 * font ? 1.35 * font : font;
  const sdInPixels = ({ mean, sd }: Normal): number => x(mean + sd) - x(mean);
  /** Too thin to hold a label between its lines. */
  const isSpike = (normal: Normal): boolean => sdInPixels(normal) < 1.5 * areaSize;
  const areaLabel = (text: string, span: Span, isNarrow: boolean): Label | undefined => {
    const at = areaCentre(underTruth, span);
    return at === undefined || !isWithin(at, x.span)
      ? undefined
      : {
          text,
          size: areaSize,
          halo: isNarrow || isSpike(underTruth),
          x: x(at),
          y: Math.min(bottom - 0.8 * font, y(0.5 * normalDensity(at, underTruth))),
        };
  };
  const alphaLabels = sides.map(({ cutoff, side }): Label => ({
    text: sides.length > 1 ? 'α/2' : 'α',
    tone: 'redText',
    size: areaSize,
    halo: (hasEffect && side === truthSide) || isSpike(underNull),
    x: x(cutoff) + side * clamp(0.4 * sdInPixels(underNull), 3, 3 * font),
    y: y(normalDensity(cutoff + side * 0.4 * underNull.sd, underNull)) - 0.8 * font,
    anchor: anchorFor(side),
  }));

  return (
    <Labels
      labels={[
        ...cutoffLabels,
        ...(shown.alpha ? alphaLabels : []),
        hasEffect && shown.beta && areaLabel('β', [cutoffs.lower, cutoffs.upper], analysis.power > 0.8),
        ...(hasEffect && shown.power
          ? rejectionSpans(analysis).map((span) => areaLabel('Power', span, analysis.power < 0.35))
          : []),
        curveLabel(hasEffect ? 'If H₀ is true' : 'H₀ is true', underNull, -truthSide, 'muted'),
        hasEffect && curveLabel('The truth', underTruth, truthSide, 'purpleText'),
      ]}
    />
  );
}
