import { buildDecisionsCsv } from '../../../src/core/export/decisionsCsv';
import { rankFrames } from '../../../src/core/scoring/ranking';
import { selectFrames } from '../../../src/core/scoring/selection';

const selection = selectFrames(rankFrames([1e-7, 3e-7, 0]), {
  keepPercent: 1,
  manualDecisions: { kept: [2], dropped: [] },
});

describe('buildDecisionsCsv', () => {
  it('lists every frame by ascending index at full precision', () => {
    const timestamps = ['639153450301234567', '639153450301234568', '639153450301234569'];
    expect(buildDecisionsCsv(selection, timestamps).split('\r\n')).toEqual([
      'index,timestamp,score,relative,rank,keep,manual',
      '0,639153450301234567,1e-7,0.3333333333333333,2,false,false',
      '1,639153450301234568,3e-7,1,1,true,false',
      '2,639153450301234569,0,0,3,true,true',
      '',
    ]);
  });

  it('leaves the timestamp empty when the capture has none', () => {
    expect(buildDecisionsCsv(selection, [])).toContain('\r\n1,,3e-7,');
  });
});
