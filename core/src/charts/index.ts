// Where the parts of a chart go, on the screen and on a printed page alike.
import { BANDS } from '../journal';
import { BAND_DETAILS } from '../scoring';

/** Room above 100 and below 0, and at each side, so that a point on the edge is drawn whole. */
export const MARGIN = 10;

/** The scores at which the bands meet, with both ends of the scale. */
export const BAND_EDGES = [...BANDS.map((band) => BAND_DETAILS[band].from), 100];

/** Of ink, over whatever lies behind a shaded point. */
export const SHADE_OPACITY = 0.14;

export interface Geometry {
  /** Of the shaded area, which runs from 0 to 100. */
  width: number;
  height: number;
  count: number;
  /** Before the first point, and between points. */
  inset: number;
  step: number;
}

export function geometryOf(width: number, height: number, count: number): Geometry {
  const inset = Math.max(MARGIN, width / Math.max(1, count) / 2);
  return { width, height, count, inset, step: count > 1 ? (width - 2 * inset) / (count - 1) : width };
}

export function xOf({ inset, step }: Geometry, index: number): number {
  return inset + index * step;
}

export function yOf({ height }: Geometry, value: number): number {
  return MARGIN + (height * (100 - value)) / 100;
}

export function indexAt({ inset, step, count }: Geometry, x: number): number {
  return Math.min(count - 1, Math.max(0, Math.round((x - inset) / step)));
}

/** The points that have room for a label of this width, counted back from the newest, and where each label starts. */
export function ticksOf(geometry: Geometry, labelWidth: number): { index: number; left: number }[] {
  const ticks: { index: number; left: number }[] = [];
  let free = geometry.width;
  let every = 1;
  for (let index = geometry.count - 1; index >= 0; index -= every) {
    const left = xOf(geometry, index) - labelWidth / 2;
    if (left + labelWidth > free + MARGIN / 2) continue;
    ticks.push({ index, left });
    free = left;
    every = Math.ceil(labelWidth / geometry.step);
  }
  return ticks.reverse();
}

/** The path that shades the points from `first` to `last`, over the whole height. */
export function shadeOver(geometry: Geometry, first: number, last = first): string {
  const { step, height } = geometry;
  const width = step * (last - first + 1);
  return `M${xOf(geometry, first) - step / 2} ${MARGIN}h${width}v${height}h${-width}z`;
}

/** The path of a mark: a triangle that stands on `base`. */
export function markAt(x: number, base: number, size: number): string {
  return `M${x - size / 2} ${base}h${size}l${-size / 2} ${-size}z`;
}
