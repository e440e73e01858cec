import { getFrameResult } from '../scoring/selection';

const COLUMNS = ['index', 'timestamp', 'score', 'relative', 'rank', 'keep', 'manual'];

/** `timestamps` has the ticks of every frame, or is empty. No field can need quoting. */
export function buildDecisionsCsv(selection, timestamps) {
  const rows = selection.scores.map((_, index) => {
    const fields = { ...getFrameResult(selection, index), timestamp: timestamps[index] ?? '' };
    return COLUMNS.map(column => fields[column]);
  });
  return [COLUMNS, ...rows].map(row => `${row.join(',')}\r\n`).join('');
}
