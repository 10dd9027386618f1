import { DEFAULT_COVERAGE } from '@/models/coverage';
import { DEFAULT_POWER } from '@/models/power';
import type { ScatterSetup } from '@/models/scatter';
import type { Point } from '@/stats/regression';

import type { ModuleId, ModuleSetups } from './modules';
import {
  ANSCOMBE,
  BLOCK_AND_OUTLIER,
  CURVE,
  GENTOO,
  GENTOO_IN_OTHER_UNITS,
  TREND_AND_OUTLIER,
  VALLEY,
} from './pointSets';
import { DEFAULT_MEANS, DEFAULT_PROPORTIONS, type SamplingParams } from './populations';

/** A built-in preset: a set-up, with a question to predict before running it. */
export interface Lesson<Setup> {
  id: string;
  title: string;
  question: string;
  steps: string;
  answer: string;
  /** The control that the steps ask for, when it is not n. Where controls scroll, it sits under the card. */
  control?: 'alpha';
  /** The first is loaded. Any others can be switched to from the card. */
  setups: Setup[];
}

export const PREDICT_FIRST = 'Make your prediction first.';

/** What the steps of lessons vary. An answer still holds when these change. */
const VARIED = new Set(['n', 'level', 'alpha', 'zoom', 'overlay']);

/** Whether `current` is a lesson's set-up with only such changes as its steps invite. */
export function grewFrom<Setup extends ModuleSetups[ModuleId]>(setup: Setup, current: Setup): boolean {
  // An edit keeps the objects of the points that it leaves alone.
  if ('points' in setup && 'points' in current)
    return current.points.some((point) => setup.points.includes(point));
  return Object.entries(setup).every(
    ([key, value]) => VARIED.has(key) || current[key as keyof Setup] === value,
  );
}

const means = (datasetId: string, n: number, zoom = false): SamplingParams => ({
  ...DEFAULT_MEANS,
  datasetId,
  n,
  zoom,
  overlay: zoom,
});
const proportions = (p: number, n: number): SamplingParams => ({
  datasetId: null,
  p,
  n,
  zoom: true,
  overlay: true,
});
const cloud = (points: Point[]): ScatterSetup => ({ points, showLine: false, showResiduals: false });
const fitted = (points: Point[]): ScatterSetup => ({ points, showLine: true, showResiduals: true });

export const LESSONS: { [Module in ModuleId]: Lesson<ModuleSetups[Module]>[] } = {
  cltMean: [
    {
      id: 'larger-n',
      title: 'What does a larger n change?',
      question: 'Samples grow from 5 wet days to 30. Will the pile of means move, narrow, or both?',
      steps: 'Tap Draw 1,000, change n to 30, and draw again.',
      answer:
        'It stays centred on 7.10 mm, and gets narrower and more like a bell: its SD falls from 3.89 to 1.59.',
      setups: [means('seattle-rainfall', 5)],
    },
    {
      id: 'more-or-larger',
      title: 'More samples, or larger samples?',
      question: 'Which makes the pile narrower: four times as many samples, or samples four times as large?',
      steps: 'Tap Draw 1,000 four times and watch the SD. Then change n to 40 and draw.',
      answer:
        'More samples only smooth the pile, whose SD stays near 2.06, but larger samples halve it to 1.03.',
      setups: [means('adelie-flippers', 10)],
    },
    {
      id: 'left-skew',
      title: 'A left-skewed population',
      question: 'This population has a long left tail. Will its sample means have one too?',
      steps: 'Tap Draw 1,000, change n to 40, and draw again.',
      answer: 'At first they do, but the tail fades as n grows: their skew goes from −1.06 to −0.24.',
      setups: [means('drinking-water', 2, true)],
    },
    {
      id: 'is-30-enough',
      title: 'Is n = 30 enough?',
      question: 'Books say that means of 30 look normal. Will they, with China and India in the population?',
      steps: 'Tap Draw 1,000 and compare with the curve. Then try n = 500.',
      answer: 'Not here: the means still have a skew of 1.50, and even samples of 500 leave 0.37.',
      setups: [means('country-population', 30, true)],
    },
  ],
  cltProp: [
    {
      id: 'fair-coin',
      title: 'A fair coin',
      question: 'Toss a fair coin 20 times. How often will you get exactly 10 heads?',
      steps: 'Tap Draw 1 a few times, then Draw 1,000. Read the bar at 0.5.',
      answer: 'It is the likeliest result, yet it comes up in only about 176 of 1,000 samples.',
      setups: [{ ...DEFAULT_PROPORTIONS, zoom: true }],
    },
    {
      id: 'rare-event',
      title: 'A rare event',
      question: 'One person in 20 has an allergy, and you ask 20 people. Will the pile of p̂ be a bell?',
      steps: 'Tap Draw 1,000 and compare with the curve. Then try n = 200.',
      answer: 'Not with 20, when 35.8% of samples find nobody, but with 200 it comes close.',
      setups: [proportions(0.05, 20)],
    },
    {
      id: 'poll',
      title: 'A poll of 500',
      question: 'Voters are split exactly in half. How far off could a fair poll of 500 be?',
      steps: 'Tap Draw 1,000 and see where the pile thins out.',
      answer: 'About 95 polls in 100 land within 4.4 points of the truth, so a result of 53% proves little.',
      setups: [proportions(0.5, 500)],
    },
  ],
  correlation: [
    {
      id: 'zero-with-pattern',
      title: 'Does r = 0 mean no pattern?',
      question: 'These points follow a perfect curve, yet r is 0. What will r be for the right half alone?',
      steps: 'Switch on Delete and tap the four points on the left.',
      answer:
        'It jumps to 0.96, because r only measures straight-line trend and the two halves had cancelled out.',
      setups: [cloud(VALLEY)],
    },
    {
      id: 'outlier-makes-r',
      title: 'One outlier makes a correlation',
      question: 'r says that this is a strong relationship. What will it say without the lone point?',
      steps: 'Hold the lone point, then let go to remove it. Undo brings it back.',
      answer: 'r falls from 0.88 to 0, so one point made the whole correlation.',
      setups: [cloud(BLOCK_AND_OUTLIER)],
    },
    {
      id: 'gentoo',
      title: 'Gentoo penguins',
      question:
        'Flipper length (x) and body mass (y) of 123 real penguins, rescaled to fit. Would r change if x were in other units?',
      steps: 'Switch to Set 2: same birds, new units.',
      answer: 'No: the slope changes, but r has no units, so it stays at 0.70.',
      setups: [GENTOO.points, GENTOO_IN_OTHER_UNITS].map(cloud),
    },
  ],
  regression: [
    {
      id: 'flip-the-line',
      title: 'Can one point flip the line?',
      question: 'Seven points climb, but the line falls. What will the slope be without the lone point?',
      steps: 'Tap the lone point. Then drag it up and down, and try one in the middle.',
      answer: 'It flips from −0.18 to 0.93, because a point far out in x has the most pull.',
      setups: [fitted(TREND_AND_OUTLIER)],
    },
    {
      id: 'wrong-model',
      title: 'Strong r, wrong model',
      question: 'r is 0.975. Does that make a straight line the right model?',
      steps: 'Open Residual plot and look for a pattern.',
      answer: 'No: the residuals form a U, and the line predicts −11 where the first point is at 1.',
      setups: [fitted(CURVE)],
    },
    {
      id: 'anscombe',
      title: 'Anscombe’s four sets',
      question:
        'F. J. Anscombe (1973) made four sets with the same line and r (x and y are scaled here). Will they look alike?',
      steps: 'Switch between the sets and watch the figures.',
      answer:
        'All have r = 0.82 and slope 0.50, yet the line suits only the first, so always plot your data.',
      setups: ANSCOMBE.sets.map(fitted),
    },
  ],
  coverage: [
    {
      id: 'what-95-means',
      title: 'What does 95% mean?',
      question: 'Make 100 intervals, each at 95%. How many will miss the true mean?',
      steps: 'Tap Simulate 100 a few times and count the red bars.',
      answer:
        'On average 5 miss, though exactly 5 do in only 18% of batches: 95% is the method’s long-run record.',
      setups: [DEFAULT_COVERAGE],
    },
    {
      id: 'confidence-or-width',
      title: 'Confidence against width',
      question: 'A 99% interval misses less often. What does that cost?',
      steps: 'Tap Simulate 100, then switch between 95% and 99%.',
      answer: 'Precision: each interval grows 35% wider to cut the misses from 5 in 100 to 1.',
      setups: [DEFAULT_COVERAGE],
    },
    {
      id: 'not-95',
      title: 'When 95% is not 95%',
      question: 'With p = 0.05, many samples of 20 have no successes. What interval do those give?',
      steps: 'Tap Simulate 100 several times, then open Running coverage.',
      answer:
        'One of zero width, which always misses, so this “95%” method captures p in only 63.9% of samples.',
      setups: [{ ...DEFAULT_COVERAGE, kind: 'prop', p: 0.05, n: 20 }],
    },
  ],
  errors: [
    {
      id: 'false-alarm',
      title: 'A false alarm',
      question: 'Here H₀ is true. Will a larger sample stop the test from rejecting it?',
      steps: 'Tap Simulate tests, raise n, and simulate again.',
      answer: 'No: at every n about 5 tests in 100 raise a false alarm, because that is what α sets.',
      setups: [{ ...DEFAULT_POWER, muTrue: DEFAULT_POWER.mu0 }],
    },
    {
      id: 'even-odds',
      title: 'A study with even odds',
      question:
        'A course really lifts scores from 100 to 105. A study of 25 students has even odds of noticing. Would a study of 56 be sure to notice?',
      steps: 'Tap Simulate tests, change n to 56, and simulate again.',
      answer: 'No: power rises from 0.51, but even with 56 students it is only 0.80.',
      setups: [DEFAULT_POWER],
    },
    {
      id: 'smaller-alpha',
      title: 'The price of a smaller α',
      question: 'A smaller α gives fewer false alarms. What do you give up?',
      steps: 'Switch α between 0.05 and 0.01, and watch the cut-off.',
      answer: 'Real effects get missed more often: power falls from 0.509 to 0.255.',
      control: 'alpha',
      setups: [DEFAULT_POWER],
    },
    {
      id: 'biased-coin',
      title: 'Is the coin biased?',
      question:
        'A coin lands heads 60% of the time. 50 tosses seldom expose it. How many would usually be enough?',
      steps: 'Tap Simulate tests, then open Power by n.',
      answer: 'About 194 give power 0.80, where 50 give only 0.34 (0.29 by the normal approximation).',
      setups: [{ ...DEFAULT_POWER, kind: 'prop', n: 50, alt: '!=' }],
    },
  ],
};
