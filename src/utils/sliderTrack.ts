import { clamp } from './numbers';

/** The values that a slider and its steppers move through. Stops are numbered from 0 to `lastStop`. */
export interface SliderTrack {
  lastStop: number;
  valueAt(stop: number): number;
  stopOf(value: number): number;
  /** What one tap on − or + changes. */
  step: number;
}

export function linearTrack(min: number, max: number, step: number): SliderTrack {
  const lastStop = Math.round((max - min) / step);
  return {
    lastStop,
    step,
    valueAt: (stop) => min + stop * step,
    stopOf: (value) => clamp(Math.round((value - min) / step), 0, lastStop),
  };
}

/** Whole numbers spaced by their logarithm, so that small ones are easy to hit. */
export function logTrack(min: number, max: number): SliderTrack {
  // Enough stops that every whole number has one.
  const lastStop = Math.ceil(max * Math.log(max / min));
  return {
    lastStop,
    step: 1,
    valueAt: (stop) => Math.round(min * (max / min) ** (stop / lastStop)),
    stopOf: (value) => Math.round((lastStop * Math.log(value / min)) / Math.log(max / min)),
  };
}
