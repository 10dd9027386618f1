import type { CoverageParams } from '@/models/coverage';
import type { PowerParams } from '@/models/power';
import type { ScatterSetup } from '@/models/scatter';
import type { IconName } from '@/theme/icons';
import type { Hue } from '@/theme/palette';

import type { SamplingParams } from './populations';

/** What sets up each module: the contents of a preset, a lesson or a saved plot. */
export interface ModuleSetups {
  cltMean: SamplingParams;
  cltProp: SamplingParams;
  correlation: ScatterSetup;
  regression: ScatterSetup;
  coverage: CoverageParams;
  errors: PowerParams;
}

export type ModuleId = keyof ModuleSetups;
export type ScatterModuleId = 'correlation' | 'regression';

interface ModuleInfo {
  title: string;
  blurb: string;
  /** Its web address. */
  path: string;
  icon: IconName;
  hue: Hue;
}

export const MODULES: Record<ModuleId, ModuleInfo> = {
  cltMean: {
    title: 'CLT for means',
    blurb: 'Watch means pile up',
    path: 'means',
    icon: 'stats-chart',
    hue: 'purple',
  },
  cltProp: {
    title: 'CLT for proportions',
    blurb: 'See when p̂ turns normal',
    path: 'proportions',
    icon: 'pie-chart',
    hue: 'blue',
  },
  correlation: {
    title: 'Correlation',
    blurb: 'Place points and watch\u00a0r',
    path: 'correlation',
    icon: 'apps',
    hue: 'teal',
  },
  regression: {
    title: 'Regression',
    blurb: 'Fit a line, read residuals',
    path: 'regression',
    icon: 'trending-up',
    hue: 'yellow',
  },
  coverage: {
    title: 'Coverage',
    blurb: 'What 95% really means',
    path: 'coverage',
    icon: 'reorder-four',
    hue: 'red',
  },
  errors: {
    title: 'Errors & Power',
    blurb: 'False alarms and misses',
    path: 'power',
    icon: 'flash',
    hue: 'purple',
  },
};

export const MODULE_IDS = Object.keys(MODULES) as ModuleId[];

export function isScatterModule(module: ModuleId): module is ScatterModuleId {
  return module === 'correlation' || module === 'regression';
}
