import type { View } from 'react-native';

/** On a phone, being the responder is enough to keep a touch. The web twin has more to do. */
export const claimTouches: ((surface: View | null) => void) | undefined = undefined;
