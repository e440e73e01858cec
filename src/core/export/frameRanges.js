/** Groups ascending `frameIndices` into runs of consecutive frames, each `{ first, count }`. */
export function groupFrameRanges(frameIndices) {
  const ranges = [];
  for (const frameIndex of frameIndices) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange && lastRange.first + lastRange.count === frameIndex) {
      lastRange.count++;
    } else {
      ranges.push({ first: frameIndex, count: 1 });
    }
  }
  return ranges;
}

export function formatFrameRange({ first, count }) {
  return count === 1 ? `${first}` : `${first}–${first + count - 1}`;
}
