import { SAMPLE_HEADER } from '../../src/core/sample/capture';
import { computeSeeing } from '../../src/core/sample/seeing';
import { getRelativeDetail, rankFrames } from '../../src/core/scoring/ranking';
import { measureRegion } from '../../src/core/scoring/regionQuality';
import { computeScore, computeScoringOffsets } from '../../src/core/scoring/score';
import { sampleGrid } from '../../src/core/ser/pixels';
import { getCaptureTime, parseTrailer } from '../../src/core/ser/timestamps';
import { readBinaryTrailer, readRegionRows } from '../../src/services/captureReader';
import { SAMPLE_SIZE_BYTES, writeSample } from '../../src/services/sampleWriter';
import { createIndices } from '../../src/utils/math';
import { launchServices } from '../support/serviceHarness';

const FULL_FRAME = { x: 0, y: 0, w: 256, h: 256 };
const LITTLE_ENDIAN = { bitDepth: 16, byteOrder: 'little' };
const BIG_ENDIAN = { bitDepth: 16, byteOrder: 'big' };

const progressFractions = [];
let fileStore;
let source;
let frames;
let ranking;

function scoreFrame(rows) {
  const { columnOffsets, rowOffsets } = computeScoringOffsets(FULL_FRAME, false);
  const sampledRows = rowOffsets.map(offset => rows[offset]);
  return computeScore(sampledRows, LITTLE_ENDIAN, columnOffsets, false);
}

function computeSpearmanCorrelation(firstRanks, secondRanks) {
  const count = firstRanks.length;
  const squaredDifferenceSum = firstRanks.reduce(
    (sum, rank, index) => sum + (rank - secondRanks[index]) ** 2,
    0,
  );
  return 1 - (6 * squaredDifferenceSum) / (count * (count ** 2 - 1));
}

const getBestFrame = () => frames[ranking.indicesByRank[0]];
const getDetailAtRank = rank => getRelativeDetail(ranking, ranking.indicesByRank[rank - 1]);
const decodeSortedPixels = rows =>
  sampleGrid(rows, LITTLE_ENDIAN, createIndices(256)).values.sort();

beforeAll(async () => {
  const harness = await launchServices();
  const onProgress = fraction => progressFractions.push(fraction);
  source = harness.getSource(await harness.imports.importSample({ onProgress }));
  fileStore = harness.fileStore;
  frames = await Promise.all(
    createIndices(source.frameCount).map(frameIndex =>
      readRegionRows(fileStore, source, { frameIndex, region: FULL_FRAME }),
    ),
  );
  ranking = rankFrames(frames.map(scoreFrame));
});

describe('the sample file', () => {
  it('passes import validation as 60 frames of 256×256 at 16 bits', () => {
    expect(source).toMatchObject({
      fileName: 'Synthetic Moon.ser',
      sizeBytes: SAMPLE_SIZE_BYTES,
      width: 256,
      height: 256,
      bitDepth: 16,
      frameCount: 60,
      endianFlag: 0,
      hasTimestamps: true,
    });
  });

  it('states in its header that it is synthetic', () => {
    expect(source.instrument).toContain('synthetic');
  });

  it('has a fixed capture date', () => {
    expect(getCaptureTime(source)).toEqual({ date: new Date('2026-05-25T22:30Z'), isUtc: true });
  });

  it('has timestamps at 30 frames per second from the capture date', async () => {
    const timestamps = parseTrailer(await readBinaryTrailer(fileStore, source));
    const offsets = timestamps.map(ticks => Number(BigInt(ticks) - BigInt(source.dateTimeUtc)));
    expect(offsets).toEqual(createIndices(60).map(frameIndex => frameIndex * 333333));
  });

  it('has the same bytes on every run', async () => {
    const copyPath = `${source.localPath}.copy`;
    await writeSample(fileStore, copyPath, () => {});
    expect(await fileStore.hashFile(copyPath)).toBe(await fileStore.hashFile(source.localPath));
  });

  it('reports progress after each frame', () => {
    expect(progressFractions).toEqual(createIndices(60).map(frameIndex => (frameIndex + 1) / 60));
  });
});

describe('the sample frames', () => {
  it('rank in the order of the applied blur', () => {
    const sharpnesses = computeSeeing(SAMPLE_HEADER.frameCount).map(({ blur }) => -blur);
    const correlation = computeSpearmanCorrelation(ranking.ranks, rankFrames(sharpnesses).ranks);
    expect(correlation).toBeGreaterThanOrEqual(0.95);
  });

  it('all have distinct scores', () => {
    expect(new Set(ranking.scores).size).toBe(60);
  });

  it('fall to between 20% and 40% relative detail', () => {
    expect(getDetailAtRank(60)).toBeGreaterThan(0.2);
    expect(getDetailAtRank(60)).toBeLessThan(0.4);
  });

  it('show distinct percentages in the top 12 ranks', () => {
    const percentages = createIndices(12).map(index =>
      Math.round(100 * getDetailAtRank(index + 1)),
    );
    expect(new Set(percentages).size).toBe(12);
  });

  it('have a low noiseRatio in the best frame', () => {
    expect(measureRegion(getBestFrame(), LITTLE_ENDIAN, FULL_FRAME).noiseRatio).toBeLessThan(0.35);
  });

  it('decode as noise in the wrong byte order', () => {
    expect(measureRegion(getBestFrame(), BIG_ENDIAN, FULL_FRAME).noiseRatio).toBeGreaterThan(0.9);
  });

  it('have a midtone median', () => {
    const pixels = decodeSortedPixels(getBestFrame());
    const median = pixels[pixels.length / 2] / 65535;
    expect(median).toBeGreaterThan(0.3);
    expect(median).toBeLessThan(0.55);
  });

  it('stay clear of both ends of the 16-bit range', () => {
    const pixels = decodeSortedPixels(getBestFrame());
    expect(pixels.at(0)).toBeGreaterThan(500);
    expect(pixels.at(-1)).toBeLessThan(65000);
  });
});
