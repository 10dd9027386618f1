import type { ReactNode } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useStrokeProps, type StrokeStyle } from './ink';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props extends StrokeStyle {
  progress: SharedValue<number>;
  /** A worklet: it runs on the UI thread for every frame. */
  pathAt(progress: number): string;
}

export function AnimatedStroke({ progress, pathAt, ...style }: Props): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: pathAt(progress.get()) || 'M0 0' }));
  return <AnimatedPath {...useStrokeProps(style)} animatedProps={animatedProps} />;
}
