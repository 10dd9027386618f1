import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Bars } from '@/components/plot/histogram';
import {
  Curve,
  Dots,
  Polygon,
  Segments,
  StraightLine,
  traceFunction,
  VerticalRule,
  type Box,
} from '@/components/plot/marks';
import { Plot } from '@/components/plot/Plot';
import { Measured } from '@/components/ui/Measured';
import type { ModuleId } from '@/config/modules';
import { binomialProbabilities } from '@/stats/binomial';
import { normalSample, seededRandom } from '@/stats/random';
import type { Point } from '@/stats/regression';
import type { Span } from '@/utils/numbers';

const UNIT: Span = [0, 1];
const MARGINS = { left: 4, right: 4, top: 5, bottom: 5 };
const WIDEST_ASPECT = 2.4;

const bell = (centre: number, sd: number) => (x: number) => 0.96 * Math.exp(-(((x - centre) / sd) ** 2) / 2);
const bellCurve = (centre: number, sd: number, span = UNIT): Point[] =>
  traceFunction(bell(centre, sd), span, UNIT, 40);
const areaUnder = (centre: number, sd: number, span: Span): Point[] => [
  { x: span[0], y: 0 },
  ...bellCurve(centre, sd, span),
  { x: span[1], y: 0 },
];

const NOISE = normalSample(seededRandom(11), 24);
const TREND = { slope: 0.62, intercept: 0.19 };
const cloud = (count: number, spread: number): Point[] =>
  NOISE.slice(0, count).map((z, i) => {
    const x = (i + 0.5) / count;
    return { x, y: TREND.intercept + TREND.slope * x + spread * Math.tanh(z) };
  });
const INTERVALS = [0.44, 0.58, 0.5, 0.2, 0.62, 0.4, 0.53].map((centre, i): Box => [
  centre - 0.2,
  i / 6,
  centre + 0.2,
  i / 6,
]);
const misses = ([, , high]: Box): boolean => high < 0.5;

const ART: Record<ModuleId, ReactNode> = {
  cltMean: (
    <>
      <Bars
        bins={{ start: 0, width: 1 / 13 }}
        heights={Array.from({ length: 13 }, (_, i) => 0.94 * bell(0.5, 0.17)((i + 0.5) / 13))}
        tone="purple"
      />
      <Curve points={bellCurve(0.5, 0.18)} tone="teal" width={2.2} />
    </>
  ),
  cltProp: (
    <Bars
      bins={{ start: 0, width: 1 / 9 }}
      heights={binomialProbabilities(20, 0.12)
        .slice(0, 9)
        .map((share) => 3.5 * share)}
      tone="blue"
    />
  ),
  correlation: <Dots points={cloud(24, 0.19)} tone="teal" diameter={8} />,
  regression: (
    <>
      <Segments
        segments={cloud(7, 0.26).map(({ x, y }) => [x, y, x, TREND.intercept + TREND.slope * x])}
        tone="yellow"
        width={2}
      />
      <StraightLine line={TREND} tone="teal" width={2.5} />
      <Dots points={cloud(7, 0.26)} tone="purple" diameter={8} />
    </>
  ),
  coverage: (
    <>
      <Segments segments={INTERVALS.filter((interval) => !misses(interval))} tone="purple" width={3} />
      <Segments segments={INTERVALS.filter(misses)} tone="red" width={3} />
      <VerticalRule at={0.5} tone="text" width={1.5} />
    </>
  ),
  errors: (
    <>
      <Polygon points={areaUnder(0.64, 0.12, [0.56, 1])} tone="purple" opacity={0.4} />
      <Polygon points={areaUnder(0.64, 0.12, [0.2, 0.56])} tone="yellow" opacity={0.4} />
      <Curve points={bellCurve(0.36, 0.12)} tone="muted" width={1.6} dashed />
      <Curve points={bellCurve(0.64, 0.12)} tone="purple" width={2.2} />
    </>
  ),
};

/** A miniature of the module's own plot. */
export function ModuleArt({ module }: { module: ModuleId }): ReactNode {
  return (
    <View aria-hidden className="flex-1">
      <Measured>
        {({ width, height }) => (
          <View className="flex-1 justify-center">
            <Plot
              name="art"
              summary={module}
              size={{
                width: Math.min(width, WIDEST_ASPECT * height),
                height: Math.min(height, 0.62 * width),
              }}
              margins={MARGINS}
            >
              {ART[module]}
            </Plot>
          </View>
        )}
      </Measured>
    </View>
  );
}
