import * as fc from 'fast-check';

import { binomialCounts, binomialProbabilities, chanceRange } from '@/stats/binomial';
import { tStar, waldCoverage } from '@/stats/intervals';
import { normalCdf, normalQuantile } from '@/stats/normal';
import { bernoulliSample, normalSample, resampledSum, seededRandom } from '@/stats/random';
import { tQuantile } from '@/stats/student';
import { mean, momentsOf, populationSd, sampleSd, skewness, sum } from '@/stats/summary';

import r from '../fixtures/rValues.json';
import { expectClose } from '../support/helpers';

describe('agreement with R', () => {
  test.each(r.normalCdf)('pnorm($z)', ({ z, p }) => expectClose(normalCdf(z), p, 1e-11));
  test.each(r.normalQuantile)('qnorm($p)', ({ p, z }) => expect(normalQuantile(p)).toBeCloseTo(z, 11));
  test.each(r.tQuantile)('qt($p, $df)', ({ p, df, t }) => expectClose(tQuantile(p, df), t, 1e-11));
  test.each(r.waldCoverage)('coverage at p = $p, n = $n, $level', ({ p, n, level, coverage }) =>
    expectClose(waldCoverage(p, n, level), coverage),
  );

  test('t* at the ends of the range of n', () => {
    expect(tStar(0.95, 5)).toBeCloseTo(2.7764, 4);
    expect(tStar(0.95, 500)).toBeCloseTo(1.9647, 4);
  });

  // qbinom(c(0.025, 0.975), trials, p)
  test.each([
    [1, 0.95, 0, 1],
    [10, 0.95, 8, 10],
    [100, 0.95, 90, 99],
    [100, 0.5087, 41, 61],
    [100, 0.0005, 0, 1],
    [1000, 0.95, 936, 963],
    [1000, 0.5, 469, 531],
    [100000, 0.95, 94864, 95135],
    [100, 0, 0, 0],
    [100, 1, 100, 100],
  ])('the range that chance allows in %d trials at %d', (trials, p, low, high) => {
    const slack = trials > 1000 ? 1.001 : 1e-9;
    const [from, to] = chanceRange(trials, p);
    expect(Math.abs(from * trials - low)).toBeLessThan(slack);
    expect(Math.abs(to * trials - high)).toBeLessThan(slack);
  });
});

describe('properties', () => {
  test('the normal quantile inverts the CDF', () => {
    fc.assert(
      fc.property(fc.double({ min: -30, max: 4, noNaN: true }), (z) =>
        expect(normalQuantile(normalCdf(z))).toBeCloseTo(z, 9),
      ),
    );
  });

  test('binomial probabilities add to 1 and have mean np', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 500 }), fc.integer({ min: 1, max: 99 }), (n, percent) => {
        const probabilities = binomialProbabilities(n, percent / 100);
        expectClose(sum(probabilities), 1);
        expectClose(sum(probabilities.map((p, k) => p * k)), (n * percent) / 100);
      }),
    );
  });

  test('running moments equal the two-pass formulas, however the values are split', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: -1000, max: 1000 }), { minLength: 3 }),
        fc.nat(10),
        (values, cut) => {
          const moments = momentsOf(values.slice(cut), momentsOf(values.slice(0, cut)));
          const centre = values.reduce((a, b) => a + b) / values.length;
          expect(moments.mean).toBeCloseTo(centre, 9);
          expect(moments.squares).toBeCloseTo(sum(values.map((x) => (x - centre) ** 2)), 5);
          expect(moments.cubes).toBeCloseTo(sum(values.map((x) => (x - centre) ** 3)), 2);
        },
      ),
    );
  });
});

test('the population SD divides by N and the sample SD by n − 1', () => {
  const moments = momentsOf([2, 4, 4, 4, 5, 5, 7, 9]);
  expectClose(populationSd(moments), 2);
  expectClose(sampleSd(moments), Math.sqrt(32 / 7));
  expectClose(skewness(moments), 42 / 8 / 8);
});

describe('random draws', () => {
  test('a seed reproduces its draws, and another seed differs', () => {
    expect(normalSample(seededRandom(1), 5)).toEqual(normalSample(seededRandom(1), 5));
    expect(normalSample(seededRandom(1), 5)).not.toEqual(normalSample(seededRandom(2), 5));
  });

  test.each([0, 1 - 2 ** -53])('a source that always returns %d gives finite, possible values', (value) => {
    const stuck = { next: () => value };
    expect(normalSample(stuck, 3).every(Number.isFinite)).toBe(true);
    expect(binomialCounts(stuck, 3, 20, 0.3).every((k) => k >= 0 && k <= 20)).toBe(true);
  });

  test('normal draws have the right mean, SD and tails', () => {
    const values = normalSample(seededRandom(3), 100_001, 100, 15);
    expect(values).toHaveLength(100_001);
    expect(Math.abs(mean(values) - 100)).toBeLessThan(0.2);
    expect(Math.abs(sampleSd(momentsOf(values)) - 15)).toBeLessThan(0.15);
    expect(values.filter((x) => x > 100 + 1.96 * 15).length / 1e5).toBeCloseTo(0.025, 2);
  });

  test('draws that share a random number are uniform and independent', () => {
    const random = seededRandom(6);
    // With these values a sum tells how many of each were drawn: the chances are multinomial.
    const sums = Array.from({ length: 81_000 }, () => resampledSum(random, 4, [1, 10, 100]));
    for (const [total, ways] of [
      [4, 1],
      [400, 1],
      [13, 4],
      [22, 6],
      [112, 12],
      [211, 12],
    ]) {
      expect(Math.abs(sums.filter((each) => each === total).length - 1000 * ways)).toBeLessThan(
        4 * Math.sqrt(1000 * ways),
      );
    }
  });

  test('binomial and Bernoulli draws follow p', () => {
    const zeros = binomialCounts(seededRandom(4), 100_000, 20, 0.05).filter((k) => k === 0);
    expect(zeros.length / 1e5).toBeCloseTo(0.95 ** 20, 2);
    expect(mean(bernoulliSample(seededRandom(5), 100_000, 0.3))).toBeCloseTo(0.3, 2);
  });
});
