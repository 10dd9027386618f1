import { createStore } from 'zustand/vanilla';

import { alters } from '@/models/parameters';
import {
  analyseTest,
  DEFAULT_POWER,
  NO_TESTS,
  simulateTests,
  type PowerParams,
  type TestAnalysis,
  type TestTally,
} from '@/models/power';
import { fitAxis, settleAxis } from '@/models/powerView';
import { systemRandom } from '@/stats/random';
import type { Span } from '@/utils/numbers';

export type Area = 'alpha' | 'beta' | 'power';

interface PowerState {
  analysis: TestAnalysis;
  tally: TestTally;
  axis: Span;
  view: 'distributions' | 'by-value' | 'by-n';
  shown: Record<Area, boolean>;
}

function fresh(params: PowerParams): PowerState {
  const analysis = analyseTest(params);
  return {
    analysis,
    tally: NO_TESTS,
    axis: fitAxis(analysis),
    view: 'distributions',
    shown: { alpha: true, beta: true, power: true },
  };
}

export const powerStore = createStore(() => fresh(DEFAULT_POWER));
const { getState, setState } = powerStore;

export function loadPower(params: PowerParams): void {
  setState(fresh(params));
}

/** A step of a drag: everything follows but the axis. */
export function slidePower(change: Partial<PowerParams>): void {
  const { params } = getState().analysis;
  if (alters(params, change)) setState({ analysis: analyseTest({ ...params, ...change }), tally: NO_TESTS });
}

export function changePower(change: Partial<PowerParams>): void {
  slidePower(change);
  setState(({ axis, analysis }) => ({ axis: settleAxis(axis, analysis) }));
}

export function runTests(): void {
  setState(({ analysis, tally }) => ({ tally: simulateTests(analysis, tally, systemRandom) }));
}

export function resetTests(): void {
  setState(({ analysis }) => ({ tally: NO_TESTS, axis: fitAxis(analysis) }));
}

export function toggleArea(area: Area): void {
  setState(({ shown }) => ({ shown: { ...shown, [area]: !shown[area] } }));
}
