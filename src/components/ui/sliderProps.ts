export interface SliderProps {
  name: string;
  label: string;
  valueText: string;
  stop: number;
  lastStop: number;
  onSlide(stop: number): void;
  onRelease(): void;
  /** An arrow key, or a screen reader's swipe. */
  onStep(direction: 1 | -1): void;
}
