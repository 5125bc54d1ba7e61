import { range } from 'es-toolkit';

const MAX_INTERVAL_COUNT = 4;

/** Evenly spaced round numbers, ascending, that enclose 0 and every value. Integer values get integer ticks. */
export function listAxisTicks(values: number[]): number[] {
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(0, ...values);
  const minStep = Math.max((maxValue - minValue) / MAX_INTERVAL_COUNT, values.every(Number.isInteger) ? 1 : 0);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  return range(Math.floor(minValue / step), Math.ceil(maxValue / step) + 1).map((index) => index * step);
}
