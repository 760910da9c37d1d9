/** Evenly spaced values on a scale's own range. Null is a gap. */
export type Series = { values: (number | null)[]; min: number; max: number };

export const CHART = { width: 320, height: 140, left: 28, margin: 10 };

/** Where a series' dots, line and rules go, for the screen and the printed page alike. */
export const plot = ({ values, min, max }: Series) => {
  const { width, height, left, margin } = CHART;
  const xOf = (index: number) =>
    left + (width - left - margin) * (values.length > 1 ? index / (values.length - 1) : 0.5);
  const yOf = (value: number) => height - margin - ((height - 2 * margin) * (value - min)) / (max - min);

  const points = values.flatMap((value, index) =>
    value === null
      ? []
      : { at: `${xOf(index).toFixed(1)} ${yOf(value).toFixed(1)}`, joined: typeof values[index - 1] === 'number' }
  );
  return {
    line: points.map(({ at, joined }) => `${joined ? 'L' : 'M'}${at}`).join(' '),
    // Tiny strokes with round caps: one path draws every dot.
    dots: points.map(({ at }) => `M${at}h0.01`).join(' '),
    dotSize: values.length > 40 ? 4 : 7,
    rules: [...new Set([min, Math.round((min + max) / 2), max])].map((value) => ({ value, y: yOf(value) }))
  };
};
