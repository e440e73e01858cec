import { listContactFrames } from '../../../src/core/export/contactFrames';
import { rankFrames } from '../../../src/core/scoring/ranking';
import { selectFrames } from '../../../src/core/scoring/selection';

const ranking = rankFrames([3, 9, 1, 7, 5, 10, 2, 8, 4, 6]);

function listFrames(keepPercent, manualDecisions = { kept: [], dropped: [] }) {
  return listContactFrames(selectFrames(ranking, { keepPercent, manualDecisions }));
}

const getIndices = frames => frames.map(frame => frame.index);

describe('listContactFrames', () => {
  it('holds the top six kept frames by rank', () => {
    expect(getIndices(listFrames(100))).toEqual([5, 1, 7, 3, 9, 4]);
  });

  it('follows manual decisions', () => {
    expect(getIndices(listFrames(50, { kept: [2], dropped: [5] }))).toEqual([1, 7, 3, 9, 2]);
  });

  it('holds fewer frames when fewer are kept', () => {
    expect(listFrames(1)).toEqual([
      { index: 5, score: 10, relative: 1, rank: 1, keep: true, manual: false },
    ]);
  });

  it('is empty when no frame is kept', () => {
    expect(listFrames(1, { kept: [], dropped: [5] })).toEqual([]);
  });
});
