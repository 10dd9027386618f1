import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/theme/palette';

import type { SliderProps } from './sliderProps';
import { TARGET_SIZE } from './Touchable';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider({
  name,
  label,
  valueText,
  stop,
  lastStop,
  onSlide,
  onRelease,
  onStep,
}: SliderProps): ReactNode {
  const palette = usePalette();
  return (
    // The wrapper speaks for the slider, which would otherwise read out its stop in place of the value.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
      className="flex-1"
    >
      <NativeSlider
        // iOS clamps a new value to the old maximum, so a new track needs a new slider.
        key={lastStop}
        testID={`slider-${name}`}
        importantForAccessibility="no-hide-descendants"
        value={stop}
        maximumValue={lastStop}
        step={1}
        onValueChange={onSlide}
        onSlidingComplete={onRelease}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.accent}
        style={{ height: TARGET_SIZE }}
      />
    </View>
  );
}
