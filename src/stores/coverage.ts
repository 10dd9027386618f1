import { createStore } from 'zustand/vanilla';

import {
  DEFAULT_COVERAGE,
  simulateIntervals,
  startCoverage,
  type CoverageParams,
  type CoverageRun,
  type CoverageSetup,
  type Level,
} from '@/models/coverage';
import { alters } from '@/models/parameters';
import { systemRandom } from '@/stats/random';
import { clamp } from '@/utils/numbers';

interface CoverageState {
  run: CoverageRun;
  level: Level;
  view: 'intervals' | 'running';
  /** An index into the run's recent intervals. */
  inspected?: number;
}

function fresh({ level, ...setup }: CoverageParams): CoverageState {
  return { run: startCoverage(setup), level, view: 'intervals', inspected: undefined };
}

export const coverageStore = createStore(() => fresh(DEFAULT_COVERAGE));
const { getState, setState } = coverageStore;

export function loadCoverage(params: CoverageParams): void {
  setState(fresh(params));
}

export function resetCoverage(change: Partial<CoverageSetup> = {}): void {
  setState({ run: startCoverage({ ...getState().run.setup, ...change }), inspected: undefined });
}

export function changeCoverage(change: Partial<CoverageSetup>): void {
  if (alters(getState().run.setup, change)) resetCoverage(change);
}

export function simulateCoverage(size: number): void {
  setState({ run: simulateIntervals(getState().run, size, systemRandom), inspected: undefined });
}

export function inspectInterval(index: number): void {
  const { length } = getState().run.recent;
  if (length > 0) setState({ inspected: clamp(index, 0, length - 1), view: 'intervals' });
}
