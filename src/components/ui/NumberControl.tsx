import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { useLayout } from '@/theme/layout';
import type { SliderTrack } from '@/utils/sliderTrack';
import { fitToRange } from '@/utils/typedNumber';

import { IconButton } from './Button';
import { NumberFields, type NumberFieldSpec } from './NumberFields';
import { Slider } from './Slider';
import { SteadyView } from './SteadyView';
import { Txt } from './Txt';
import { commitTyping } from './typing';

export interface NumberControlProps extends NumberFieldSpec {
  track: SliderTrack;
  /** Called all through a drag. `onChange` follows once, on release. */
  onSlide?(value: number): void;
}

/** A typed field, a slider and steppers for one number. */
export function NumberControl({
  name,
  label,
  symbol,
  value,
  range,
  track,
  onSlide,
  onChange,
}: NumberControlProps): ReactNode {
  const { arrangement, isCompact, scale } = useLayout();
  const [dragged, setDragged] = useState<number>();
  const reached = useRef<number>(undefined);
  // A stepper may be tapped in the same instant that typed text is applied, before the new value arrives.
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  }, [value]);

  const change = (next: number): void => {
    latest.current = next;
    onChange(next);
  };
  const step = (direction: 1 | -1): void => {
    // A dataset's p lies between two steps, and the nearer one must not be skipped.
    const nearest = fitToRange(latest.current, range);
    const isAhead = Math.sign(nearest - latest.current) === direction;
    change(isAhead ? nearest : fitToRange(nearest + direction * track.step, range));
  };
  const release = (): void => {
    setDragged(undefined);
    // A thumb that was touched but not moved changes nothing.
    if (reached.current !== undefined) change(reached.current);
    reached.current = undefined;
  };
  // A rotation takes the slider from under the finger, so it ends the drag.
  const interrupt = useEffectEvent(release);
  useEffect(() => () => interrupt(), [arrangement]);

  const shown = dragged ?? value;
  const isInline = arrangement === 'portrait';

  const sliderRow = (
    <SteadyView className={`flex-row items-center gap-1.5 ${isInline ? 'flex-1' : ''}`}>
      <IconButton
        name={`${name}-down`}
        label={`Decrease ${label}`}
        icon="remove"
        filled
        disabled={shown <= range.min}
        onPress={() => step(-1)}
      />
      <Slider
        name={name}
        label={label}
        valueText={String(shown)}
        stop={track.stopOf(shown)}
        lastStop={track.lastStop}
        onStep={step}
        onSlide={(stop) => {
          const next = fitToRange(track.valueAt(stop), range);
          commitTyping();
          reached.current = next;
          setDragged(next);
          onSlide?.(next);
        }}
        onRelease={release}
      />
      <IconButton
        name={`${name}-up`}
        label={`Increase ${label}`}
        icon="add"
        filled
        disabled={shown >= range.max}
        onPress={() => step(1)}
      />
    </SteadyView>
  );
  const caption =
    isInline && isCompact ? (
      <Txt variant="strong" tight centred style={{ minWidth: 28 }}>
        {symbol}
      </Txt>
    ) : (
      <Txt style={isInline ? { width: 130 * scale } : { flex: 1 }}>{label}</Txt>
    );

  return (
    <NumberFields fields={[{ name, label, symbol, value: shown, range, onChange: change }]}>
      {([input]) => (
        <SteadyView className="gap-1">
          <SteadyView className="flex-row items-center gap-1.5">
            {caption}
            {isInline && sliderRow}
            {input}
          </SteadyView>
          {!isInline && sliderRow}
        </SteadyView>
      )}
    </NumberFields>
  );
}
