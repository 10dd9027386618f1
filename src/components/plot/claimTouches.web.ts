import type { View } from 'react-native';

/** A browser would take a quick drag for a fling, even with `touch-action: none`, and spend the next tap on stopping it. */
export function claimTouches(surface: View | null): void {
  (surface as unknown as HTMLElement | null)?.addEventListener(
    'touchmove',
    (event) => event.preventDefault(),
    { passive: false },
  );
}
