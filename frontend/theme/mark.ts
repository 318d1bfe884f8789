/** The app's mark, a heart made of sound bars: `[x, top, bottom]` of round-ended strokes in a 100 square. */
export const MARK = {
  stroke: 10,
  bars: [
    [8, 30, 44],
    [22, 16, 60],
    [36, 19, 75],
    [50, 32, 88],
    [64, 19, 75],
    [78, 16, 60],
    [92, 30, 44],
  ],
} as const;
