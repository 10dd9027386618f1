import { createContext } from 'react';
import type { View } from 'react-native';

/** Asks the scrolling column round a view, if there is one, to bring it into sight. */
export const RevealContext = createContext<(view: View | null) => void>(() => undefined);
