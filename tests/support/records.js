const WHEN = '2027-01-03T10:00:00.000Z';
const idOf = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const plotRecord = (name, fields = {}) => ({
  id: `id-${name}`,
  name,
  points: [{ x: 1, y: 2 }],
  showLine: true,
  showResiduals: false,
  createdAt: WHEN,
  updatedAt: WHEN,
  ...fields,
});

/** As large as a plot can be: 200 points with two decimals, under a name of 40 four-byte characters. */
export const fullPlot = (index) =>
  plotRecord(`${'📈'.repeat(36)}${String(index).padStart(4, '0')}`, {
    id: idOf(index),
    points: Array.from({ length: 200 }, (_, i) => ({
      x: (1011 + 40 * i) / 100,
      y: (1011 + 40 * ((i * 37 + index) % 200)) / 100,
    })),
  });

export function guessRecord(index) {
  const trueR = Math.sin(index + 1);
  const guess = Math.round(80 * trueR + 19 * Math.cos(7 * index)) / 100 + 0;
  return { id: idOf(index), trueR, guess, absError: Math.abs(trueR - guess), pointCount: 100, at: WHEN };
}

export const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));
