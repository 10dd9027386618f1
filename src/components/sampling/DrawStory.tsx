import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AnimatedStroke } from '@/components/plot/AnimatedStroke';
import { ringHole } from '@/components/plot/dotLayout';
import { DEFAULT_INK } from '@/components/plot/ink';
import type { Position } from '@/components/plot/paths';
import { linearScale } from '@/components/plot/scale';
import { Sprite } from '@/components/plot/Sprite';
import type { Size } from '@/components/ui/Measured';
import { useProgress } from '@/components/ui/useProgress';
import type { SamplingRun } from '@/models/sampling';
import { mean } from '@/stats/summary';
import { useLayout } from '@/theme/layout';
import type { Span } from '@/utils/numbers';

import { dropping, falling, gathering, planFlights } from './flights';
import type { PanelLayout } from './panelLayout';

interface Props {
  run: SamplingRun;
  size: Size;
  panels: PanelLayout;
  axis: Span;
  /** The top of the bar that this mean joins, in pixels. */
  landing: Position;
  duration: number;
}

/** Values fall from the population into the sample, gather at their mean, and the mean drops into its bar. */
export function DrawStory({ run, size, panels, axis, landing, duration }: Props): ReactNode {
  const { scale } = useLayout();
  const progress = useProgress(duration);
  const { diameter, filled, hollow } = planFlights(
    run,
    panels.population.area,
    panels.sample.area,
    axis,
    scale,
  );
  const { left, right, top, bottom } = panels.sample.area;
  const meetingX =
    run.plan.population.kind === 'mean' ? linearScale(axis, left, right)(mean(run.lastSample)) : landing.x;
  const meeting = { x: meetingX, y: (top + bottom) / 2 };
  const width = diameter / scale;
  return (
    <View testID="mark-story" aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg {...DEFAULT_INK} width={size.width} height={Math.ceil(bottom) + 1}>
        {hollow.length > 0 && (
          <>
            <AnimatedStroke progress={progress} pathAt={falling(hollow)} tone="outline" width={width} />
            <AnimatedStroke
              progress={progress}
              pathAt={falling(hollow)}
              tone="page"
              width={ringHole(width)}
            />
          </>
        )}
        <AnimatedStroke progress={progress} pathAt={falling(filled)} tone="blue" width={width} />
        <AnimatedStroke
          progress={progress}
          pathAt={gathering(filled, meeting)}
          tone="yellow"
          width={Math.min(width, 10)}
        />
      </Svg>
      <Sprite progress={progress} poseAt={dropping(meeting, landing)} height={12 * scale} />
    </View>
  );
}
