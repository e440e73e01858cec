export function clamp(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns [0, 1, …, count - 1]. */
export function createIndices(count) {
  const indices = [];
  for (let index = 0; index < count; index++) {
    indices.push(index);
  }
  return indices;
}
