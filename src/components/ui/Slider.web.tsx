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
  const drag = useRef<{ reached?: number }>(undefined);
  const release = (): void => {
    const reached = drag.current?.reached;
    drag.current = undefined;
    if (reached !== undefined) onRelease(reached);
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
      onPointerDown={() => (drag.current = {})}
      onPointerUp={release}
      onPointerCancel={release}
      onChange={({ target }) => {
        if (!drag.current) return onRelease(target.valueAsNumber);
        drag.current = { reached: target.valueAsNumber };
        onSlide(target.valueAsNumber);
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
