// The scoring formulas, written directly from docs/scoring.md over `getValue(x, y)` in [0, 1].

function listPositions(origin, length, samplesPerCell = 1) {
  const count = Math.min(96, length) * samplesPerCell;
  return Array.from(
    { length: count },
    (_, index) => origin + Math.floor(((2 * index + 1) * length) / (2 * count)),
  );
}

const listRange = (start, end) => Array.from({ length: end - start }, (_, index) => start + index);
const computeMean = values => values.reduce((sum, value) => sum + value) / values.length;

function computeLaplacianVariance(getValue, columns, rows) {
  const laplacians = rows.flatMap(y =>
    columns.map(
      x =>
        4 * getValue(x, y) -
        (getValue(x - 1, y) + getValue(x + 1, y) + getValue(x, y - 1) + getValue(x, y + 1)),
    ),
  );
  const mean = computeMean(laplacians);
  return computeMean(laplacians.map(laplacian => (laplacian - mean) ** 2));
}

export function computeNaiveScore(getValue, { x, y, w, h }) {
  const columns = listPositions(x, w);
  const rows = listPositions(y, h);
  return computeLaplacianVariance(
    (column, row) => getValue(columns[column], rows[row]),
    listRange(1, columns.length - 1),
    listRange(1, rows.length - 1),
  );
}

export function computeNaiveReducedNoiseScore(getValue, { x, y, w, h }) {
  const columns = listPositions(x, w, 2);
  const rows = listPositions(y, h, 2);
  const samples = rows.map(row => columns.map(column => getValue(column, row)));
  // Summing pairs and then applying [1 2 1] weights six consecutive samples like this.
  const weights = [1, 1, 2, 2, 1, 1];
  const computeWeightedMean = getSample =>
    weights.reduce((sum, weight, index) => sum + weight * getSample(index), 0) / 8;
  const getFilteredValue = (column, row) =>
    computeWeightedMean(rowOffset =>
      computeWeightedMean(columnOffset => samples[2 * row + rowOffset][2 * column + columnOffset]),
    );
  return computeLaplacianVariance(
    getFilteredValue,
    listRange(1, columns.length / 2 - 3),
    listRange(1, rows.length / 2 - 3),
  );
}

export function computeNaiveNoiseRatio(getValue, region) {
  const columns = listPositions(region.x, region.w).slice(1, -1);
  const rows = listPositions(region.y, region.h).slice(1, -1);
  return computeLaplacianVariance(getValue, columns, rows) / computeNaiveScore(getValue, region);
}
