import { binEdge, binIndex } from '@/stats/bins';
import { DATASETS, populationFor } from '@/config/populations';
import { failedConditions } from '@/models/conditions';
import { binaryPopulation } from '@/models/population';
import { drawSamples, startRun } from '@/models/sampling';
import { curveHeight, fullAxis, outlineOf, zoomAxis } from '@/models/samplingView';
import { seededRandom } from '@/stats/random';
import { sampleSd, sum } from '@/stats/summary';

import summaries from '../fixtures/populationSummaries.json';
import { expectClose } from '../support/helpers';

const dataset = (datasetId) => populationFor({ datasetId, p: null });
const rainfall = dataset('seattle-rainfall');

function drawn(population, n, thousands) {
  const random = seededRandom(n);
  let run = startRun(population, n);
  for (let i = 0; i < thousands; i++) run = drawSamples(run, 1000, random);
  return run;
}

describe('the bundled populations', () => {
  test('are the twelve expected, each credited', () => {
    expect(DATASETS.map(({ id }) => id).sort()).toEqual(summaries.map(({ id }) => id).sort());
    expect(DATASETS.every(({ source, licence }) => source && licence)).toBe(true);
  });

  test.each(summaries)('$id has its published summary', ({ id, shape, N, mean, sd, skewness, min, max }) => {
    const population = dataset(id);
    expect([population.dataset.shape, population.dataset.values.length, ...population.extent]).toEqual([
      shape,
      N,
      min,
      max,
    ]);
    expect(population.mean).toBeCloseTo(mean, 4);
    expect(population.sd).toBeCloseTo(sd, 4);
    expect(population.skew).toBeCloseTo(skewness, 4);
  });

  test.each(summaries)('every possible mean of $id has a bin on the axis, at every n', ({ id, min, max }) => {
    for (let n = 2; n <= 500; n++) {
      const { plan } = startRun(dataset(id), n);
      const [low, high] = fullAxis(plan);
      const edges = [low, plan.bins.start, min, max, binEdge(plan.bins, plan.bins.count), high];
      expect(edges).toEqual([...edges].sort((a, b) => a - b));
    }
  });
});

test.each([
  [100, 0.9, undefined],
  [50, 0.8, undefined],
  [99, 0.9, 'n(1−p) = 9.9 is under 10'],
  [20, 0.05, 'np = 1 is under 10'],
  [10, 0.5, 'np = 5 and n(1−p) = 5 are under 10'],
])('conditions at n = %d, p = %d', (n, p, message) => expect(failedConditions(n, p)).toBe(message));

describe('bins', () => {
  test.each([50, 100, 333, 500])('each bar for p̂ holds the same number of counts at n = %d', (n) => {
    const { bins } = startRun(binaryPopulation(0.5), n).plan;
    const held = new Array(bins.count).fill(0);
    for (let k = 0; k <= n; k++) held[binIndex(bins, k / n)]++;
    expect(new Set(held.slice(0, -1)).size).toBe(1);
  });

  test.each([2, 5, 30])('no bar of a percentage that crowds at 100 stands above it, at n = %d', (n) => {
    const population = dataset('drinking-water');
    const { bins } = startRun(population, n).plan;
    expect(binEdge(bins, bins.count)).toBeCloseTo(100 + population.step / n / 2, 9);
  });

  test('29 of 100 lands in the bar for 0.29', () => {
    const { bins } = startRun(binaryPopulation(0.5), 100).plan;
    expect(binEdge(bins, binIndex(bins, 29 / 100) + 0.5)).toBeCloseTo(0.29, 12);
  });

  test('means of two whole numbers get widths in halves, with edges between them', () => {
    const { bins } = startRun(dataset('adelie-flippers'), 2).plan;
    expect([bins.width % 0.5, bins.start % 0.5]).toEqual([0, 0.25]);
  });
});

describe('theory beside the bars', () => {
  test('the overlay has the area of the bars', () => {
    expect(curveHeight(drawn(binaryPopulation(0.5), 20, 1), 0.5)).toBeCloseTo(178.4, 1);
  });

  test('a rare event shows its exact chances, and the curve below 0', () => {
    const run = startRun(binaryPopulation(0.05), 20);
    expect(run.plan.exact[0]).toBeCloseTo(0.3585, 4);
    expect(Math.max(fullAxis(run.plan)[0], zoomAxis(run)[0])).toBeLessThan(-0.09);
  });

  test('the zoomed window keeps the bulk of the last run in view', () => {
    const [low, high] = zoomAxis(startRun(binaryPopulation(0.05), 200), drawn(binaryPopulation(0.05), 20, 1));
    expect(low).toBeCloseTo(-0.025, 9);
    expect(high).toBeGreaterThan(0.15);
  });

  test('a larger n narrows the means on the same axis', () => {
    const [small, large] = [5, 30].map((n) => startRun(rainfall, n).plan);
    expect(fullAxis(large)).toEqual(fullAxis(small));
    expect(small.theory.sd).toBeCloseTo(3.889, 3);
    expect(large.theory.sd).toBeCloseTo(1.588, 3);
  });

  test.each([
    [rainfall, 7.1043, 8.6965],
    [binaryPopulation(0.2), 0.2, 0.4],
  ])('seeded draws converge (%#)', (population, mean, sd) => {
    const { moments } = drawn(population, 30, 50);
    expectClose(moments.mean, mean, 0.01);
    expectClose(sampleSd(moments), sd / Math.sqrt(30), 0.02);
  });

  test.each([rainfall, dataset('adelie-flippers')])(
    'the last run is scaled to the area of the new one (%#)',
    (earlier) => {
      const run = drawn(rainfall, 30, 3);
      const { bins, heights } = outlineOf(drawn(earlier, 5, 1), run);
      expectClose(sum(heights) * bins.width, 3000 * run.plan.bins.width);
      expectClose(sum(heights.map((height, i) => height * binEdge(bins, i + 0.5))) / sum(heights), 7.1, 0.08);
    },
  );
});

test('a run stops at 100,000 means and does not grow on the way', () => {
  const random = seededRandom(1);
  const nearlyFull = drawSamples(drawn(rainfall, 2, 99), 995, random);
  const full = drawSamples(nearlyFull, 10, random);
  expect([nearlyFull.moments.count, full.moments.count, sum(full.counts)]).toEqual([
    99_995, 100_000, 100_000,
  ]);
  expect(drawSamples(full, 1, random)).toBe(full);
  expect(full.counts).toHaveLength(startRun(rainfall, 2).counts.length);
});
