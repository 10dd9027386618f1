import type { ReactNode } from 'react';

import { useFrame, type Margins } from '@/components/plot/frame';
import { Labels } from '@/components/plot/Labels';
import { HorizontalRule, VerticalRule } from '@/components/plot/marks';
import { Plot } from '@/components/plot/Plot';
import { DotStrip, OutcomeGrid, SampleMean } from '@/components/plot/sampleMarks';
import type { Size } from '@/components/ui/Measured';
import { truthOf, type CoverageRun } from '@/models/coverage';
import { isWithin, type Span } from '@/utils/numbers';

/** The axis is sized for intervals, so values that fall beyond it are counted at its ends. */
function Values({ values }: { values: readonly number[] }): ReactNode {
  const { x, left, right, top, font } = useFrame();
  const inView = values.filter((value) => isWithin(value, x.span));
  const below = values.filter((value) => value < x.span[0]).length;
  const above = values.length - inView.length - below;
  const y = top + 0.4 * font;
  return (
    <>
      <DotStrip values={inView} />
      <Labels
        labels={[
          below > 0 && { halo: true, text: `← ${below} more`, x: left, y, anchor: 'start', tone: 'muted' },
          above > 0 && { halo: true, text: `${above} more →`, x: right, y, anchor: 'end', tone: 'muted' },
        ]}
      />
    </>
  );
}

interface Props {
  run: CoverageRun;
  summary: string;
  size: Size;
  margins: Margins;
  axis: Span;
}

export function SampleStrip({
  run: { setup, lastSample, recent },
  summary,
  size,
  margins,
  axis,
}: Props): ReactNode {
  const isDrawn = lastSample.length > 0;
  return (
    <Plot
      name="sample"
      summary={`Latest sample: ${summary}`}
      size={size}
      margins={{ ...margins, top: 1, bottom: 3 }}
      x={axis}
    >
      {setup.kind === 'mean' ? (
        <>
          <HorizontalRule at={0} tone="surface" />
          <VerticalRule at={truthOf(setup)} tone="text" width={2} />
          <Values values={lastSample} />
          {isDrawn && <SampleMean at={recent[0].value} mu={truthOf(setup)} />}
        </>
      ) : (
        <OutcomeGrid outcomes={lastSample} size={setup.n} />
      )}
    </Plot>
  );
}
