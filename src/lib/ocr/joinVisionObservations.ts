import { groupIntoRows, joinInReadingOrder } from './readingOrder';

/** A run of text from Apple Vision. Coordinates range from 0 to 1, from the bottom left corner. */
export interface VisionObservation {
  text: string;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Returns the text in reading order. Vision splits a line at wide gaps and does not specify an order. */
export function joinVisionObservations(observations: VisionObservation[]): string {
  const runs = observations.map(({ text, minX, minY, maxX, maxY }) => ({
    text,
    box: { x0: minX, y0: 1 - maxY, x1: maxX, y1: 1 - minY },
  }));
  return groupIntoRows(runs).map(joinInReadingOrder).join('\n');
}
