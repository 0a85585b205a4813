import type {ColorName} from '@ui/theme';

export interface ChartPoint {
  /** The full name of the day or the month. */
  label: string;
  axisLabel: string;
  /** One for each series, or none if there is no measurement. */
  values: number[];
  /** The text of each series' value. */
  texts: string[];
}

export interface Chart {
  name: string;
  title: string;
  summary: string;
  series: {label: string; color: ColorName}[];
  points: ChartPoint[];
  unitLabel?: string;
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function describePoint(
  {series}: Chart,
  {label, texts}: Pick<ChartPoint, 'label' | 'texts'>,
): string {
  const parts = series.map((item, index) => `${item.label} ${texts[index]}`);
  return [label, ...parts].join(' · ');
}

/** Returns a round number, at least `value`, whose half is a whole number. */
export function getAxisMaximum(value: number): number {
  const step = Math.max(10 ** Math.floor(Math.log10(value / 2)), 2);
  return Math.max(Math.ceil(value / step), 1) * step;
}
