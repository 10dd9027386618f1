import type { View } from 'react-native';

export function claimTouches(surface: View | null): void {
  const element = surface as unknown as HTMLElement | null;
  // A browser would take a quick drag for a fling, even with `touch-action: none`, and spend the next tap on stopping it.
  element?.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });
  // Nothing uses these, but React would search the whole tree for a handler at every move.
  element?.addEventListener('pointermove', (event) => event.stopPropagation());
}
