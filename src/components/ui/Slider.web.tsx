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
  const isHeld = useRef(false);
  const release = (): void => {
    isHeld.current = false;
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
      onPointerDown={() => (isHeld.current = true)}
      onPointerUp={release}
      onPointerCancel={release}
      onChange={({ target }) => {
        onSlide(target.valueAsNumber);
        if (!isHeld.current) onRelease();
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
