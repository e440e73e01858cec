import { MAX_SHIFT, computeSeeing } from '../../../src/core/sample/seeing';

const seeing = computeSeeing(60);
const blurs = seeing.map(({ blur }) => blur);

describe('computeSeeing', () => {
  it('spans blur from 0 to 1', () => {
    expect([Math.min(...blurs), Math.max(...blurs)]).toEqual([0, 1]);
  });

  it('has sharp and blurred frames in both halves of the sequence', () => {
    for (const half of [blurs.slice(0, 30), blurs.slice(30)]) {
      expect(Math.min(...half)).toBeLessThan(0.3);
      expect(Math.max(...half)).toBeGreaterThan(0.7);
    }
  });

  it('shifts frames by at most MAX_SHIFT pixels', () => {
    const shifts = seeing.flatMap(({ shiftX, shiftY }) => [shiftX, shiftY]);
    expect(Math.max(...shifts.map(Math.abs))).toBeLessThanOrEqual(MAX_SHIFT);
  });
});
