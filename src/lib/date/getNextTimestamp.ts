/** Returns the timestamp of an edit. It exceeds `previousTimestamp` even if the device clock is behind. */
export function getNextTimestamp(previousTimestamp: number, now: Date): number {
  return Math.max(now.getTime(), previousTimestamp + 1);
}
