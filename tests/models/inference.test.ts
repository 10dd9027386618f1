import {
  DEFAULT_COVERAGE,
  exactCoverage,
  intervalAt,
  LEVELS,
  runningCoverage,
  simulateIntervals,
  startCoverage,
  TRACE_LENGTH,
} from '@/models/coverage';
import { analyseTest, DEFAULT_POWER, NO_TESTS, simulateTests } from '@/models/power';
import { describeNeededN, describeResult, fitAxis, settleAxis, trueMeanTrack } from '@/models/powerView';
import { estimateMean } from '@/stats/intervals';
import { seededRandom } from '@/stats/random';

import r from '../fixtures/rValues.json';
import { expectClose } from '../support/helpers';

const analyse = (change) => analyseTest({ ...DEFAULT_POWER, ...change });
const proportion = (p0, pTrue, n, alt) => analyse({ kind: 'prop', p0, pTrue, n, alt });

function covered(change, batches) {
  const random = seededRandom(7);
  let run = startCoverage({ ...DEFAULT_COVERAGE, ...change });
  for (let i = 0; i < batches; i++) run = simulateIntervals(run, 100, random);
  return run;
}

describe('coverage', () => {
  test('an interval for a mean matches t.test(c(1, 2, 3, 4, 10))', () => {
    const { lo, hi, outcome } = intervalAt(covered({ n: 5 }, 0), estimateMean([1, 2, 3, 4, 10]), 0.95);
    expect(lo).toBeCloseTo(-0.3899452, 6);
    expect(hi).toBeCloseTo(8.3899452, 6);
    expect(outcome).toBe('low');
  });

  test.each([
    [{ n: 5 }, 0.95],
    [{ mu: -1e6, sigma: 0.01, n: 2 }, 0.95],
    [{ kind: 'prop', p: 0.05, n: 20 }, 0.6389],
    [{ kind: 'prop', p: 0.5, n: 40 }, 0.9193],
  ])('%j converges on %d', (change, exact) => {
    const run = covered(change, 500);
    expect(exactCoverage(run.setup, 0.95)).toBeCloseTo(exact, 4);
    expect(Math.abs(run.scores[0.95].hit / run.total - exact)).toBeLessThan(0.007);
  });

  test('the whole tally is scored at every level', () => {
    const { scores, total } = covered({}, 200);
    for (const level of LEVELS) expect(Math.abs(scores[level].hit / total - level)).toBeLessThan(0.007);
  });

  test('zero-width intervals are counted, as misses', () => {
    const { zeroWidth, total, scores } = covered({ kind: 'prop', p: 0.05, n: 20 }, 300);
    expect(Math.abs(zeroWidth / total - 0.3585)).toBeLessThan(0.01);
    expect(scores[0.95].low).toBe(zeroWidth);
  });

  test('the trace is thinned, and ends at the current coverage', () => {
    const run = covered({ n: 2 }, 333);
    const trace = runningCoverage(run, 0.9);
    expect(trace.length).toBeLessThanOrEqual(TRACE_LENGTH);
    expect(trace.at(-1)).toEqual({ x: 33_300, y: run.scores[0.9].hit / 33_300 });
    expect(trace[24]).toEqual({ x: 6400, y: covered({ n: 2 }, 64).scores[0.9].hit / 6400 });
  });
});

describe('power', () => {
  test.each(r.meanPower)('means agree with R (%#)', ({ power, ...params }) =>
    expectClose(analyse(params).power, power),
  );

  test.each(r.proportionPower)('proportions agree with R (%#)', ({ power, exactRate, ...params }) => {
    const analysis = analyse({ ...params, kind: 'prop' });
    expectClose(analysis.power, power);
    expectClose(analysis.exactRate, exactRate);
  });

  test.each([
    [{ n: 25 }, 0.5087],
    [{ n: 36 }, 0.6388],
    [{ muTrue: 101, alt: '!=' }, 0.0628],
    [{ muTrue: 95 }, 0.0005],
  ])('%j has power %d', (change, power) => expect(analyse(change).power).toBeCloseTo(power, 4));

  test('the smallest sufficient n is found, or said not to exist', () => {
    expect(describeNeededN(analyse({}))).toBe('Power reaches 0.80 at n = 56');
    expect(describeNeededN(analyse({ muTrue: 100.5 }))).toBe('No n up to 500 reaches power 0.80');
  });

  test('a truth on the other side is pointed out', () => {
    expect(describeResult(analyse({ muTrue: 95 }), 3)).toMatch(/looks the other way/);
  });

  test.each([
    [0.5, 0.7, 20, '>', 0.5624, 0.608],
    [0.1, 0.1, 100, '>', 0.05, 0.0726],
    [0.1, 0.05, 20, '<', 0.1078, 0],
  ])('p₀ = %d, p = %d, n = %d, %s', (p0, pTrue, n, alt, power, exactRate) => {
    const analysis = proportion(p0, pTrue, n, alt);
    expect(analysis.power).toBeCloseTo(power, 4);
    expect(analysis.exactRate).toBeCloseTo(exactRate, 4);
    expect(/No sample/.test(describeResult(analysis, 3))).toBe(exactRate === 0);
  });

  test.each([
    [analyse({}), 0.5087],
    [analyse({ muTrue: 100, alt: '!=' }), 0.05],
    [proportion(0.5, 0.7, 20, '>'), 0.608],
  ])('simulated tests converge (%#)', (analysis, exact) => {
    const random = seededRandom(9);
    let tally = NO_TESTS;
    for (let i = 0; i < 500; i++) tally = simulateTests(analysis, tally, random);
    expect([tally.total, tally.latest.length]).toEqual([50_000, 100]);
    expect(Math.abs(tally.rejected / tally.total - exact)).toBeLessThan(0.007);
  });

  test('the axis stays unless a curve would be lost', () => {
    const axis = fitAxis(analyse({}));
    expect(settleAxis(axis, analyse({ n: 500 }))).toBe(axis);
    expect(settleAxis(axis, analyse({ muTrue: 108 }))).toBe(axis);
    expect(settleAxis(axis, analyse({ muTrue: 125 }))[1]).toBeGreaterThan(125 + 3 * 3);
  });

  test('the slider for the true mean spans μ₀ ± 2σ and can land on μ₀', () => {
    const { valueAt, lastStop } = trueMeanTrack({ mu0: 100.25, sigma: 15 });
    expect([valueAt(0), valueAt(lastStop / 2), valueAt(lastStop)]).toEqual([70.25, 100.25, 130.25]);
  });
});
