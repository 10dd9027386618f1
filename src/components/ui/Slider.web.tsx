import './slider.css';

import { useRef, type CSSProperties, type ReactNode } from 'react';

import { useLayout } from '@/theme/layout';

import type { SliderProps } from './sliderProps';

const ARROWS: Record<string, 1 | -1 | undefined> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

const DRAG_SLOP = 6;

/** A finger may be starting a scroll, so the stop under it waits until it moves sideways or lifts. */
interface Press {
  isLive: boolean;
  startX: number;
  waiting?: number;
}

/** The community slider has no keyboard support on the web, so the browser's own takes its place. */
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
  const { scale } = useLayout();
  const press = useRef<Press>(undefined);
  const goLive = (): void => {
    const waiting = press.current?.waiting;
    press.current = { isLive: true, startX: 0 };
    if (waiting !== undefined) onSlide(waiting);
  };
  const release = (): void => {
    press.current = undefined;
    onRelease();
  };
  return (
    <input
      type="range"
      className="slider"
      data-testid={`slider-${name}`}
      aria-label={label}
      aria-valuetext={valueText}
      max={lastStop}
      value={stop}
      style={{ '--filled': `${(100 * stop) / lastStop}%`, fontSize: 22 * scale } as CSSProperties}
      onPointerDown={({ pointerType, clientX }) =>
        (press.current = { isLive: pointerType === 'mouse', startX: clientX })
      }
      onPointerMove={({ clientX }) => {
        if (press.current?.isLive === false && Math.abs(clientX - press.current.startX) > DRAG_SLOP) goLive();
      }}
      onPointerUp={() => {
        goLive();
        release();
      }}
      onPointerCancel={release}
      onChange={({ target }) => {
        if (press.current?.isLive === false) press.current.waiting = target.valueAsNumber;
        else onSlide(target.valueAsNumber);
        if (!press.current) onRelease();
      }}
      onKeyDown={(event) => {
        const direction = ARROWS[event.key];
        if (!direction) return;
        event.preventDefault();
        onStep(direction);
      }}
    />
  );
}
