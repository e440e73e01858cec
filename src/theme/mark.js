/** The app's mark: the Moon inside a region's corner brackets, in a square viewBox. */
export const MARK = {
  size: 48,
  bracketsPath:
    'M3 14V8a5 5 0 0 1 5-5h6M34 3h6a5 5 0 0 1 5 5v6M45 34v6a5 5 0 0 1-5 5h-6M14 45H8a5 5 0 0 1-5-5v-6',
  bracketsWidth: 3,
  discColor: '#D9DCE3',
  craterColor: '#9AA1AE',
  disc: { cx: 24, cy: 24, r: 14 },
  craters: [
    { cx: 19.5, cy: 20, r: 4 },
    { cx: 28.5, cy: 27.5, r: 3 },
    { cx: 21, cy: 30.5, r: 1.7 },
  ],
};
