/** An axis-aligned bounding box. */
export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function getLongerSide({ width, height }: Pick<Bounds, 'width' | 'height'>): number {
  return Math.max(width, height);
}

export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  const right = Math.max(first.left + first.width, second.left + second.width);
  const bottom = Math.max(first.top + first.height, second.top + second.height);
  return { left, top, width: right - left, height: bottom - top };
}

/** Returns the larger of the horizontal and vertical gaps, or 0 if the boxes overlap. */
export function computeGap(first: Bounds, second: Bounds): number {
  return Math.max(
    0,
    first.left - second.left - second.width,
    second.left - first.left - first.width,
    first.top - second.top - second.height,
    second.top - first.top - first.height,
  );
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  const merged = mergeBounds(outer, inner);
  return merged.width === outer.width && merged.height === outer.height;
}
