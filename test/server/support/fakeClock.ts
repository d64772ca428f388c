/** Fixes `Date` at noon on 2027-01-12 in Riyadh. Timers stay real, because sockets and the pool use them. */
export function setUpFakeClock(): void {
  beforeEach(() => {
    jest.useFakeTimers({
      now: new Date('2027-01-12T09:00:00Z'),
      doNotFake: [
        'nextTick',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
        'setTimeout',
        'clearTimeout',
        'setInterval',
        'clearInterval',
        'hrtime',
        'performance',
      ],
    });
  });
  afterEach(() => jest.useRealTimers());
}

export function advanceClock(seconds: number): void {
  jest.setSystemTime(Date.now() + seconds * 1000);
}
