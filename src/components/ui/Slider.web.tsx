import './slider.css';

import { useEffect, useLayoutEffect, useRef, type ReactNode, type RefObject } from 'react';

import { useLayout } from '@/theme/layout';

import type { SliderProps } from './sliderProps';

const ARROWS: Record<string, 1 | -1 | undefined> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

const DRAG_SLOP = 6;
const THUMB_SIZE = 22;

/** A finger may be starting a scroll, so the stop under it waits until it moves sideways or lifts. */
interface Press {
  isLive: boolean;
  startX: number;
  waiting?: number;
}

function showStop(input: HTMLInputElement, { stop, lastStop, valueText }: SliderProps): void {
  input.valueAsNumber = stop;
  input.setAttribute('aria-valuetext', valueText);
  input.style.backgroundSize = `${(100 * stop) / lastStop}% 0.2em, 100% 0.2em`;
}

/** A drag's events stop at the element, since React and its responder system search the whole tree for each. */
function listen(input: HTMLInputElement, latest: RefObject<SliderProps>, signal: AbortSignal): void {
  const on = <Name extends keyof HTMLElementEventMap>(
    name: Name,
    handle: (event: HTMLElementEventMap[Name]) => void,
  ): void => input.addEventListener(name, handle, { signal, passive: name === 'touchmove' });

  let press: Press | undefined;
  const goLive = (): void => {
    const waiting = press?.waiting;
    press = { isLive: true, startX: 0 };
    if (waiting !== undefined) latest.current.onSlide(waiting);
  };
  const release = (): void => {
    press = undefined;
    latest.current.onRelease();
    showStop(input, latest.current);
  };

  for (const name of ['pointermove', 'touchmove', 'input'] as const)
    on(name, (event) => event.stopPropagation());
  on(
    'pointerdown',
    ({ pointerType, clientX }) => (press = { isLive: pointerType === 'mouse', startX: clientX }),
  );
  on('pointermove', ({ clientX }) => {
    if (press?.isLive === false && Math.abs(clientX - press.startX) > DRAG_SLOP) goLive();
  });
  on('pointerup', () => {
    // A tap on the track moves the thumb there, but a tap on the thumb leaves it.
    const { stop, lastStop } = latest.current;
    const distance = (Math.abs((press?.waiting ?? stop) - stop) / lastStop) * input.clientWidth;
    if (distance > 0.7 * THUMB_SIZE) goLive();
    release();
  });
  on('pointercancel', release);
  on('input', () => {
    if (press?.isLive === false) {
      press.waiting = input.valueAsNumber;
      return showStop(input, latest.current);
    }
    latest.current.onSlide(input.valueAsNumber);
    if (!press) release();
  });
  on('keydown', (event) => {
    const direction = ARROWS[event.key];
    if (!direction) return;
    event.preventDefault();
    latest.current.onStep(direction);
  });
}

/** The community slider has no keyboard support on the web, so the browser's own takes its place. */
export function Slider(props: SliderProps): ReactNode {
  const { name, label, lastStop } = props;
  const { scale } = useLayout();
  const input = useRef<HTMLInputElement>(null);
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
    showStop(input.current!, props);
  }, [props]);
  useEffect(() => {
    const listening = new AbortController();
    listen(input.current!, latest, listening.signal);
    return () => listening.abort();
  }, []);
  return (
    <input
      ref={input}
      type="range"
      className="slider"
      data-testid={`slider-${name}`}
      aria-label={label}
      max={lastStop}
      style={{ fontSize: THUMB_SIZE * scale }}
    />
  );
}
