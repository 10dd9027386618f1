import * as fc from 'fast-check';

import { datasetsOf } from '@/config/populations';
import { coverageAxis, exactCoverage, LEVELS, runningCoverage } from '@/models/coverage';
import { COORDINATE, KINDS, MEAN, PROPORTION, SAMPLE_SIZE, SIGMA } from '@/models/parameters';
import { ALPHAS } from '@/models/power';
import { describeResult } from '@/models/powerView';
import { outlineOf, topCount, zoomAxis } from '@/models/samplingView';
import { clearPoints, moveHandle, removePoint, selectNeighbour, undo } from '@/models/scatter';
import { binEdge } from '@/stats/bins';
import { chanceRange } from '@/stats/binomial';
import { seededRandom, systemRandom } from '@/stats/random';
import { leastSquares } from '@/stats/regression';
import { sum } from '@/stats/summary';
import {
  changeCoverage,
  coverageStore,
  inspectInterval,
  resetCoverage,
  simulateCoverage,
} from '@/stores/coverage';
import { changePower, powerStore, resetTests, runTests, slidePower } from '@/stores/power';
import { samplingStores } from '@/stores/sampling';
import {
  editDrawing,
  loadScatter,
  placePoint,
  relocatePoint,
  scatterStore,
  setHandleHeight,
} from '@/stores/scatter';
import { dragOnCanvas, pressCanvas, releaseCanvas } from '@/stores/scatterTouch';

import { expectNoNaN, valueIn } from '../support/helpers';

jest.useFakeTimers();
beforeEach(() => Object.assign(systemRandom, seededRandom(1)));

const call = (action, ...args) => fc.tuple(...args).map((values) => () => action(...values));
const oneField = (fields) =>
  fc.oneof(...Object.entries(fields).map(([key, value]) => fc.record({ [key]: value })));
const kind = fc.constantFrom(...KINDS);
const n = valueIn(SAMPLE_SIZE);

function throwActions(actions, check) {
  for (const action of fc.sample(fc.oneof(...actions), 3000)) {
    action();
    check();
  }
}

test.each([
  ['cltMean', 'mean'],
  ['cltProp', 'prop'],
])('%s survives random actions', (module, populationKind) => {
  const store = samplingStores[module];
  const { draw, request, preview, answer, reset } = store.getState();
  const datasets = datasetsOf(populationKind).map(({ id }) => ({ datasetId: id, p: null }));
  const own = populationKind === 'prop' ? [valueIn(PROPORTION).map((p) => ({ datasetId: null, p }))] : [];
  const change = fc.oneof(fc.record({ n }), fc.constantFrom(...datasets), ...own);
  const draws = call(draw, fc.constantFrom(1, 1, 10, 10, 10, 1000));
  throwActions(
    [draws, draws, call(request, change), call(preview, change), call(answer, fc.boolean()), call(reset)],
    () => {
      const { run, earlier, params } = store.getState();
      const outline = earlier && outlineOf(earlier, run);
      const [low, high] = zoomAxis(run);
      const isInView = (index) =>
        binEdge(run.plan.bins, index) >= low && binEdge(run.plan.bins, index + 1) <= high;
      expectNoNaN([run, outline, topCount(run, outline)]);
      expect([run.plan.n, sum(run.counts.filter((_, index) => isInView(index)))]).toEqual([
        params.n,
        run.moments.count,
      ]);
    },
  );
});

test('coverage survives random actions', () => {
  const change = oneField({ kind, n, mu: valueIn(MEAN), sigma: valueIn(SIGMA), p: valueIn(PROPORTION) });
  const simulate = call(simulateCoverage, fc.constantFrom(1, 10, 100));
  throwActions(
    [
      simulate,
      simulate,
      call(changeCoverage, change),
      call(inspectInterval, fc.integer()),
      call(resetCoverage),
    ],
    () => {
      const { run, inspected = -1 } = coverageStore.getState();
      expectNoNaN([
        run,
        coverageAxis(run.setup),
        runningCoverage(run, 0.99),
        chanceRange(run.total + 1, exactCoverage(run.setup, 0.99)),
      ]);
      expect(LEVELS.map((level) => sum(Object.values(run.scores[level])))).toEqual([
        run.total,
        run.total,
        run.total,
      ]);
      expect(run.recent).toHaveLength(Math.min(100, run.total));
      expect(inspected).toBeLessThan(run.recent.length);
    },
  );
});

test('power survives random actions', () => {
  const [mean, p] = [valueIn(MEAN), valueIn(PROPORTION)];
  const change = oneField({
    kind,
    n,
    mu0: mean,
    muTrue: mean,
    sigma: valueIn(SIGMA),
    p0: p,
    pTrue: p,
    alpha: fc.constantFrom(...ALPHAS),
    alt: fc.constantFrom('<', '>', '!='),
  });
  throwActions(
    [call(changePower, change), call(slidePower, change), call(runTests), call(resetTests)],
    () => {
      const { analysis, tally, axis } = powerStore.getState();
      expectNoNaN([analysis, tally, axis, chanceRange(100, analysis.exactRate)]);
      expect(
        [analysis.power, analysis.exactRate, tally.rejected / (tally.total || 1)].every(
          (rate) => rate >= 0 && rate <= 1,
        ),
      ).toBe(true);
      expect(describeResult(analysis, 3)).not.toMatch(/NaN|Infinity|—/);
    },
  );
});

test('the scatterplot survives random actions', () => {
  const point = fc.record({ x: valueIn(COORDINATE), y: valueIn(COORDINATE) });
  const wide = valueIn({ min: -20, max: 120, decimals: 1 });
  const finger = fc.record({ x: wide, y: wide });
  const setup = fc.record({
    points: fc.array(point, { maxLength: 200, size: 'max' }),
    showLine: fc.boolean(),
    showResiduals: fc.boolean(),
  });
  const edits = [
    undo,
    clearPoints,
    (drawing) => removePoint(drawing, 0),
    (drawing) => selectNeighbour(drawing, 1),
  ];
  throwActions(
    [
      call(placePoint, point),
      call(loadScatter, setup),
      call(editDrawing, fc.constantFrom(...edits)),
      call(setHandleHeight, fc.nat(1), valueIn(COORDINATE)),
      call((index, to) => editDrawing((drawing) => moveHandle(drawing, index, to)), fc.nat(1), point),
      call(relocatePoint, fc.nat(20), point),
      call(pressCanvas, finger, fc.constant(0.3), fc.boolean()),
      call(dragOnCanvas, finger),
      call(releaseCanvas),
      call(() => jest.advanceTimersByTime(500)),
    ],
    () => {
      const {
        drawing: { points, handles, selected = -1 },
        fit,
      } = scatterStore.getState();
      expectNoNaN([fit, handles]);
      expect(handles[0].x).toBeLessThan(handles[1].x);
      expect(fit).toEqual(leastSquares(points));
      expect(points.length <= 200 && selected < points.length).toBe(true);
      expect(points.every(({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 100)).toBe(true);
    },
  );
});
