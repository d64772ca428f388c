/** A rectangle whose origin is the top left corner of the image. */
export interface Box {
  x0: number;
  y0: number;
  x1: number;
  y1: number;
}

export function getCenterX(box: Box): number {
  return (box.x0 + box.x1) / 2;
}

/** Returns the smallest box that contains the boxes of `items`. */
export function getBounds(items: { box: Box }[]): Box {
  return {
    x0: Math.min(...items.map(({ box }) => box.x0)),
    y0: Math.min(...items.map(({ box }) => box.y0)),
    x1: Math.max(...items.map(({ box }) => box.x1)),
    y1: Math.max(...items.map(({ box }) => box.y1)),
  };
}

/** Returns whether the boxes share more than half of the shorter one's extent along `axis`. */
export function isOverlapping(first: Box, second: Box, axis: 'x' | 'y'): boolean {
  const [start, end] = [`${axis}0`, `${axis}1`] as const;
  const sharedLength = Math.min(first[end], second[end]) - Math.max(first[start], second[start]);
  return sharedLength > Math.min(first[end] - first[start], second[end] - second[start]) / 2;
}

/** Extends each side by `heightRatio` times the height of `box`, but not past the origin. */
export function padBox({ x0, y0, x1, y1 }: Box, heightRatio: number): Box {
  const padding = Math.round(heightRatio * (y1 - y0));
  return { x0: Math.max(x0 - padding, 0), y0: Math.max(y0 - padding, 0), x1: x1 + padding, y1: y1 + padding };
}
