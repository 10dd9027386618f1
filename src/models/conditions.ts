import { formatPlain } from '@/utils/format';
import { roundTo } from '@/utils/numbers';

const LEAST_EXPECTED = 10;

/** Says which of np ≥ 10 and n(1−p) ≥ 10 fails, if either does. */
export function failedConditions(n: number, p: number, symbol = 'p'): string | undefined {
  const expected: [string, number][] = [
    [`n${symbol}`, n * p],
    [`n(1−${symbol})`, n * (1 - p)],
  ];
  // In floating point 100 × (1 − 0.9) falls just short of 10.
  const failures = expected.filter(([, count]) => count < LEAST_EXPECTED - 1e-9);
  if (failures.length === 0) return undefined;
  const named = failures.map(
    ([name, count]) => `${name} = ${formatPlain(Math.min(9.99, roundTo(count, 2)))}`,
  );
  return `${named.join(' and ')} ${failures.length > 1 ? 'are' : 'is'} under ${LEAST_EXPECTED}`;
}
