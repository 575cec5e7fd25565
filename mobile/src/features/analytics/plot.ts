export const AXIS_STEPS = 4;

const roundSteps = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const magnitudes = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
];

/** The smallest round, whole step with which an axis from zero holds every value. */
export function axisStep(values: readonly number[]): number {
  const least = Math.max(1, ...values.map((value) => value / AXIS_STEPS));
  const power = 10 ** Math.floor(Math.log10(least));
  const fitting = roundSteps.map((step) => step * power).filter((step) => step >= least);
  return Math.ceil(Math.min(...fitting));
}

/** "750", "2.5k" or "1.2M": an axis has room for five characters. */
export function abbreviate(value: number): string {
  const { size, suffix } = magnitudes.find((step) => value >= step.size) ?? { size: 1, suffix: '' };
  return `${Number((value / size).toPrecision(3))}${suffix}`;
}
