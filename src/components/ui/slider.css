/* One em is the width of the thumb. */
input.slider {
  appearance: none;
  flex: 1;
  width: 0;
  height: 2em;
  cursor: pointer;
  touch-action: pan-y;
  contain: strict;
  margin: 0;
  background:
    linear-gradient(var(--accent) 0 0) left no-repeat,
    linear-gradient(var(--surface) 0 0) left no-repeat;
}

input.slider::-webkit-slider-thumb {
  appearance: none;
  width: 1em;
  height: 1em;
  font-size: inherit;
  border-radius: 50%;
  background: var(--accent);
}

input.slider::-moz-range-thumb {
  width: 1em;
  height: 1em;
  border: 0;
  border-radius: 50%;
  background: var(--accent);
}
