import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLayout } from '@/theme/layout';

/** A phone on its side has so little room above its keyboard that the pinned bars must give way to the field. */
export function useIsCrampedByKeyboard(): boolean {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return useLayout().arrangement === 'short' && isShown;
}
