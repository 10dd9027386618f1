import { LESSONS } from '@/config/lessons';
import { populationFor } from '@/config/populations';
import { exactCoverage } from '@/models/coverage';
import { analyseTest } from '@/models/power';
import { startRun } from '@/models/sampling';
import { binomialChance, binomialProbabilities } from '@/stats/binomial';
import { tStar, zStar } from '@/stats/intervals';
import { leastSquares, predict } from '@/stats/regression';
import { formatFixed, formatPercent, formatPlain } from '@/utils/format';

import r from '../fixtures/rValues.json';

const two = (value) => formatFixed(value, 2);
const three = (value) => formatFixed(value, 3);
const whole = (value) => formatFixed(value, 0);
const theory = (setup, n = setup.n) => startRun(populationFor(setup), n).plan.theory;
const power = (setup, change) => analyseTest({ ...setup, ...change });
const fitOf = ({ points }, keep = () => true) => leastSquares(points.filter(keep));

// Every number in each answer, in order, worked out from the lesson's own set-up by functions that are checked against R.
const NUMBERS = {
  'larger-n': (s) => [theory(s).mean, theory(s).sd, theory(s, 30).sd].map(two),
  'more-or-larger': (s) => [theory(s).sd, theory(s, 40).sd].map(two),
  'left-skew': (s) => [theory(s).skew, theory(s, 40).skew].map(two),
  'is-30-enough': (s) => [two(theory(s).skew), '500', two(theory(s, 500).skew)],
  'fair-coin': ({ n, p }) => [whole(1000 * binomialProbabilities(n, p)[10]), '1,000'],
  'rare-event': ({ n, p }) => [String(n), formatPercent(binomialProbabilities(n, p)[0], 3), whole(10 / p)],
  poll: (s) => [
    String(Math.floor(100 * binomialChance(s.n, s.p, (k) => Math.abs(k - 250) <= 22))),
    '100',
    formatFixed(100 * zStar(0.95) * theory(s).sd, 1),
    '53%',
  ],
  'zero-with-pattern': (s) => [two(fitOf(s, ({ x }) => x >= 50).r)],
  'outlier-makes-r': (s) => [two(fitOf(s).r), String(fitOf(s, ({ x }) => x < 90).r)],
  gentoo: (s) => [two(fitOf(s).r)],
  'flip-the-line': (s) => [fitOf(s), fitOf(s, ({ x }) => x < 95)].map(({ line }) => two(line.slope)),
  'wrong-model': (s) => [whole(predict(fitOf(s).line, s.points[0].x)), String(s.points[0].y)],
  anscombe: (s) => [fitOf(s).r, fitOf(s).line.slope].map(two),
  'what-95-means': (s) => [
    whole(100 * (1 - s.level)),
    '5',
    formatPercent(binomialProbabilities(100, 1 - s.level)[5], 2),
    formatPercent(s.level, 2),
  ],
  'confidence-or-width': (s) => [
    formatPercent(tStar(0.99, s.n) / tStar(s.level, s.n) - 1, 2),
    whole(100 * (1 - s.level)),
    '100',
    '1',
  ],
  'not-95': (s) => [formatPercent(s.level, 2), formatPercent(exactCoverage(s, s.level), 3)],
  'false-alarm': (s) => [whole(100 * power(s, { n: 400 }).exactRate), '100'],
  'even-odds': (s) => [two(power(s).power), String(power(s).neededN), two(power(s, { n: 56 }).power)],
  'smaller-alpha': (s) => [power(s).power, power(s, { alpha: 0.01 }).power].map(three),
  'biased-coin': (s) => [
    String(power(s).neededN),
    '0.80',
    String(s.n),
    two(power(s).exactRate),
    two(power(s).power),
  ],
};

const lessons = Object.values(LESSONS).flat();
const lesson = (id) => lessons.find((each) => each.id === id);

test.each(lessons)('every number in the answer to "$title" is right', ({ id, answer, setups }) => {
  for (const setup of setups) expect(answer.match(/−?\d+([.,]\d+)?%?/g)).toEqual(NUMBERS[id](setup));
});

test.each([
  ['larger-n', ({ n }) => `from ${n} wet days`],
  ['is-30-enough', ({ n }) => `means of ${n}`],
  ['fair-coin', ({ n, p }) => `${n} times. How often will you get exactly ${n * p} heads`],
  ['rare-event', ({ n, p }) => `One person in ${1 / p} has an allergy, and you ask ${n}`],
  ['poll', ({ n }) => `poll of ${n}`],
  ['zero-with-pattern', (s) => `r is ${formatPlain(fitOf(s).r)}.`],
  ['gentoo', ({ points }) => `${points.length} real penguins, rescaled`],
  ['wrong-model', (s) => `r is ${three(fitOf(s).r)}`],
  ['not-95', ({ n, p }) => `p = ${p}, many samples of ${n}`],
  ['even-odds', ({ mu0, muTrue, n }) => `from ${mu0} to ${muTrue}. A study of ${n}`],
  ['biased-coin', ({ pTrue, n }) => `${100 * pTrue}% of the time. ${n} tosses`],
])('the question of %s describes its set-up', (id, phrase) => {
  expect(lesson(id).question).toContain(phrase(lesson(id).setups[0]));
});

test('the Gentoo and Anscombe points are the published ones', () => {
  expect(fitOf(lesson('gentoo').setups[0]).r).toBeCloseTo(0.7027, 4);
  expect(lesson('anscombe').setups.map(({ points }) => points)).toEqual(
    r.regression.slice(0, 4).map(({ x, y }) => x.map((each, i) => ({ x: each, y: y[i] }))),
  );
});
