import * as fc from 'fast-check';

import { CORRELATION, MEAN, PROPORTION, SAMPLE_SIZE, SIGMA } from '@/models/parameters';
import {
  formatCount,
  formatFixed,
  formatPercent,
  formatPlain,
  formatProbability,
  formatSpread,
} from '@/utils/format';
import { linearTrack, logTrack } from '@/utils/sliderTrack';
import { fitToRange, readTypedNumber } from '@/utils/typedNumber';

import { valueIn } from '../support/helpers';

describe('typed numbers', () => {
  test.each([
    ['102,5', 102.5],
    [' 102.5 ', 102.5],
    ['\u00a0102.5\n', 102.5],
    ['.5', 0.5],
    [',5', 0.5],
    ['5.', 5],
    ['+5', 5],
    ['−5', -5],
    ['– 5', -5],
    ['-0', 0],
    ['0,125', 0.125],
    ['1.000', 1],
    ['1,000,000', 1e6],
    ['1 000', 1000],
    ["1'234.5", 1234.5],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1e3', 1000],
    ['１２．５', 12.5],
    ['٣٦', 36],
    ['007', 7],
  ])('%j reads as %d', (text, value) => expect(readTypedNumber(text, MEAN)).toEqual({ value }));

  test.each([
    '',
    '  ',
    'abc',
    '-',
    '.',
    '1.2.3',
    '1,2,3',
    '--5',
    '5-',
    '1/2',
    '0x10',
    'NaN',
    'Infinity',
    '5²',
    '12 3',
    '5%',
  ])('%j is refused', (text) => expect(readTypedNumber(text, MEAN)).toEqual({ problem: expect.any(String) }));

  test('text that could mean two numbers names both', () => {
    expect(readTypedNumber('1,000', MEAN)).toEqual({ problem: expect.stringContaining('1000 or 1') });
  });

  test('a value out of range is clamped, and says so', () => {
    expect(readTypedNumber('1,000', SAMPLE_SIZE)).toEqual({
      value: 500,
      problem: expect.stringContaining('2 to 500'),
    });
    expect(readTypedNumber('0', SIGMA).value).toBe(0.01);
    expect(readTypedNumber('1e999', MEAN).value).toBe(1e6);
  });

  test('extra decimals are rounded, and it says so', () => {
    expect(readTypedNumber('0.285', PROPORTION)).toEqual({ value: 0.29, problem: 'Rounded to 0.29.' });
  });

  test('a proportion can be typed as a percentage', () => {
    for (let percent = 1; percent < 100; percent++)
      expect(readTypedNumber(`${percent} %`, PROPORTION)).toEqual({ value: percent / 100 });
  });

  test.each([MEAN, SIGMA, PROPORTION, SAMPLE_SIZE, CORRELATION])(
    'what a field shows reads back unchanged (%j)',
    (range) => {
      fc.assert(
        fc.property(valueIn(range), (value) =>
          expect(readTypedNumber(String(value), range)).toEqual({ value }),
        ),
      );
    },
  );

  test('any text gives a value in range or a message', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,-+e% x') }), (text) => {
        const { value, problem } = readTypedNumber(text, SIGMA);
        expect(value === undefined ? Boolean(problem) : value >= SIGMA.min && value <= SIGMA.max).toBe(true);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('sliders', () => {
  test('every n has a stop, and small n get more room', () => {
    const track = logTrack(2, 500);
    for (let n = 2; n <= 500; n++) expect(track.valueAt(track.stopOf(n))).toBe(n);
    expect(track.stopOf(32) / track.lastStop).toBeCloseTo(0.5, 1);
  });

  test('every stop of p is an exact hundredth', () => {
    const track = linearTrack(0.01, 0.99, 0.01);
    for (let stop = 0; stop <= track.lastStop; stop++)
      expect(fitToRange(track.valueAt(stop), PROPORTION)).toBe((stop + 1) / 100);
  });
});

test.each([
  [formatFixed(-0.0001, 3), '0.000'],
  [formatFixed(-1234.5, 2), '−1,234.50'],
  [formatFixed(1.005, 2), '1.01'],
  [formatFixed(NaN, 3), '—'],
  [formatFixed(Infinity, 3), '—'],
  [formatCount(100000), '100,000'],
  [formatPlain(100), '100'],
  [formatPlain(0), '0'],
  [formatPlain(0.25), '0.25'],
  [formatProbability(0.0004, 3), '<0.001'],
  [formatProbability(0.9996, 3), '>0.999'],
  [formatProbability(0, 3), '0.000'],
  [formatProbability(1, 3, false), '>0.999'],
  [formatPercent(0.943, 3), '94.3%'],
  [formatPercent(0.943, 2), '94%'],
  [formatPercent(0.996, 2), '>99%'],
  [formatPercent(0 / 0, 3), '—'],
  [formatSpread(0.000447, 2), '0.00045'],
  [formatSpread(0, 2), '0.00'],
])('shown number %# is right', (shown, expected) => expect(shown).toBe(expected));
