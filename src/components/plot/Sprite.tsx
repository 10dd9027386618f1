import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { usePalette } from '@/theme/palette';

import type { Pose } from './motion';

// Android cannot apply a transform that flattens a view to nothing.
const LEAST_STRETCH = 0.001;

interface Props {
  progress: SharedValue<number>;
  /** A worklet: it runs on the UI thread for every frame. */
  poseAt(progress: number): Pose;
  height: number;
  /** Without a width it is a dot. */
  width?: number;
  testID?: string;
}

/** The latest estimate in motion. It is a view, because Android redraws a whole Svg when any part of it moves. */
export function Sprite({ progress, poseAt, height, width, testID }: Props): ReactNode {
  const across = width ?? height;
  const moving = useAnimatedStyle(() => {
    const { x, y, isShown, stretch = 1 } = poseAt(progress.get());
    return {
      opacity: isShown ? 1 : 0,
      transform: [
        { translateX: x - across / 2 },
        { translateY: y - height / 2 },
        { scaleX: Math.max(LEAST_STRETCH, stretch) },
      ],
    };
  });
  const shape = {
    position: 'absolute',
    left: 0,
    top: 0,
    width: across,
    height,
    borderRadius: width === undefined ? height / 2 : 0,
    backgroundColor: usePalette().yellow,
  } as const;
  return <Animated.View testID={testID} style={[shape, moving]} />;
}
