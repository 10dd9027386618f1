import { createContext, useContext } from 'react';

import colours from './colours.json';

export type Scheme = keyof typeof colours;
export type Palette = typeof colours.dark;
export type Tone = keyof Palette;
/** Purple is simulation, blue is population and sample, teal is theory, yellow is the latest estimate, red is a miss. */
export type Hue = 'purple' | 'blue' | 'teal' | 'yellow' | 'red';

export const SchemeContext = createContext<Scheme>('dark');

export function usePalette(): Palette {
  return colours[useContext(SchemeContext)];
}
