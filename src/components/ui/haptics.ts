import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function tickHaptic(): void {
  // On Android only this call works without the VIBRATE permission.
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Long_Press);
  else if (Platform.OS === 'ios') void selectionAsync();
}
