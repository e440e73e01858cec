// The scene's composition. Positions and radii are in pixels of the field.
//
// In a shape, `depth`, `rimHeight`, `floorRadius` and `ejectaRadius` are in crater radii, and:
// - `erasure` is the fraction of earlier relief removed inside the rim;
// - `ruggedness` and `irregularity` scale the terrain's roughness and outline distortion;
// - `brightening` is the fraction by which the albedo moves toward that of fresh rock.

const BOWL = {
  depth: 0.36,
  rimHeight: 0.085,
  floorRadius: 0.1,
  ejectaRadius: 1.9,
  terraceCount: 0,
  erasure: 0.7,
  ruggedness: 0,
  irregularity: 0.04,
  brightening: 0.3,
};

export const SHAPES = {
  bowl: BOWL,
  erodedBowl: {
    ...BOWL,
    depth: 0.17,
    rimHeight: 0.035,
    ejectaRadius: 1.6,
    irregularity: 0.16,
    brightening: 0,
  },
  walledPlain: {
    depth: 0.15,
    rimHeight: 0.06,
    floorRadius: 0.6,
    ejectaRadius: 1.6,
    terraceCount: 0,
    erasure: 0.9,
    ruggedness: 0.6,
    irregularity: 0.1,
    brightening: 0,
  },
  terraced: {
    depth: 0.2,
    rimHeight: 0.085,
    floorRadius: 0.5,
    ejectaRadius: 2.3,
    terraceCount: 3,
    erasure: 1,
    ruggedness: 0.9,
    irregularity: 0.085,
    brightening: 0.6,
  },
  // A negative depth raises the center above the rim.
  peak: {
    ...BOWL,
    depth: -0.4,
    rimHeight: 0.08,
    floorRadius: 0,
    erasure: 0,
    ruggedness: 0.8,
    irregularity: 0.4,
    brightening: 0.7,
  },
};

/** Craters that predate the mare, which floods the low ones. */
export const OLD_CRATERS = [
  { shape: 'walledPlain', x: 48, y: 204, radius: 33 },
  { shape: 'walledPlain', x: 30, y: 110, radius: 25 },
  { shape: 'walledPlain', x: 146, y: 246, radius: 25 },
  { shape: 'walledPlain', x: 212, y: 204, radius: 27 },
  { shape: 'walledPlain', x: 70, y: 42, radius: 24 },
  { shape: 'walledPlain', x: 222, y: 62, radius: 19 },
];

export const YOUNG_CRATERS = [
  { shape: 'terraced', x: 134, y: 130, radius: 43 },
  { shape: 'peak', x: 131, y: 128, radius: 6.5 },
  { shape: 'peak', x: 139, y: 135, radius: 4.5 },
  { shape: 'peak', x: 140, y: 124, radius: 3 },
  { shape: 'terraced', x: 104, y: 212, radius: 16 },
  { shape: 'peak', x: 104, y: 212, radius: 2.6 },
  { shape: 'bowl', x: 192, y: 44, radius: 9 },
  { shape: 'bowl', x: 236, y: 138, radius: 6 },
  { shape: 'bowl', x: 44, y: 70, radius: 8 },
  { shape: 'bowl', x: 182, y: 228, radius: 7.5 },
  { shape: 'bowl', x: 36, y: 214, radius: 6 },
];

/** Randomly positioned craters that OLD_CRATERS overlie. */
export const OLDEST_POPULATION = { shape: 'walledPlain', count: 26, minRadius: 8, maxRadius: 18 };

/** Randomly positioned craters that overlie OLD_CRATERS and predate the mare. */
export const OLD_POPULATIONS = [
  { shape: 'erodedBowl', count: 170, minRadius: 3, maxRadius: 12 },
  { shape: 'bowl', count: 110, minRadius: 1.8, maxRadius: 9 },
];

/** Randomly positioned craters that overlie everything else. */
export const CRATERLETS = { shape: 'bowl', count: 230, minRadius: 0.9, maxRadius: 4 };
