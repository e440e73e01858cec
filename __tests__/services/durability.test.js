import { dirname } from 'node:path/posix';
import { buildCapture } from '../support/captureBuilder';
import { launchServices } from '../support/serviceHarness';
import {
  clearFaults,
  fillDiskAtWrite,
  killAtWrite,
  recordOperations,
} from '../support/storageFaults';

const RESCORE_SETTINGS = { region: { x: 3, y: 5, w: 20, h: 10 }, keepPercent: 80 };
const GENERATED_FIELDS = { id: null, sourceId: null, createdAt: null, updatedAt: null };

/** Returns a library with an unconfirmed review, a ready one, and two that share their files. */
async function prepareLibrary() {
  const app = await launchServices();
  const unconfirmedId = await app.importBytes(buildCapture({ frameCount: 3 }));
  const readyId = await app.createReadyReview({ frameCount: 4 });
  await app.reviews.toggleFrame(readyId, 0);
  const sharingId = await app.reviews.duplicateReview(await app.createReadyReview());
  return { app, unconfirmedId, readyId, sharingId };
}

/** Returns all that a user can open, without the ids and times that differ between runs. */
function readState(app) {
  const readReview = async review => ({
    ...review,
    ...GENERATED_FIELDS,
    scoresPath: null,
    scores: review.scoresPath && (await app.reviews.loadRanking(review.id)).scores,
    sourceContent: app.fileStore.files.get(app.getSource(review.id).localPath),
  });
  return Promise.all(app.storage.getLibrary().reviews.map(readReview));
}

function expectConsistentStorage(app) {
  const { reviews, sources } = app.storage.getLibrary();
  const countReferences = source => reviews.filter(({ sourceId }) => sourceId === source.id).length;
  expect(sources.map(source => source.refCount)).toEqual(sources.map(countReferences));

  const sourcePaths = sources.map(source => source.localPath);
  const scoresPaths = reviews.flatMap(review => review.scoresPath ?? []);
  expect(new Set(app.listFiles())).toEqual(new Set([...sourcePaths, ...scoresPaths]));
  const subdirectories = [...app.fileStore.directories].filter(path => path.includes('/'));
  expect(new Set(subdirectories)).toEqual(new Set(sourcePaths.map(dirname)));
}

/** Runs `operation` without a fault, and returns the states around it and its writes. */
async function traceOperation(operation) {
  const context = await prepareLibrary();
  const oldState = await readState(context.app);
  const operations = recordOperations(context.app);
  await operation(context);
  const writes = operations.filter(({ isWrite }) => isWrite);
  const commitIndex = writes.findIndex(({ name }) => name === 'setItem');
  return { oldState, newState: await readState(context.app), writes, commitIndex };
}

async function runWithFault(operation, injectFault, writeIndex) {
  const context = await prepareLibrary();
  injectFault(context.app, writeIndex);
  const [{ reason }] = await Promise.allSettled([operation(context)]);
  clearFaults(context.app);
  return { app: context.app, error: reason };
}

describe.each([
  ['import', ({ app }) => app.importBytes(buildCapture({ frameCount: 5 }))],
  ['analysis', ({ app, unconfirmedId }) => app.analysis.analyzeReview(unconfirmedId, {})],
  ['rescore', ({ app, readyId }) => app.analysis.analyzeReview(readyId, RESCORE_SETTINGS)],
  ['toggle', ({ app, readyId }) => app.reviews.toggleFrame(readyId, 1)],
  ['duplicate', ({ app, readyId }) => app.reviews.duplicateReview(readyId)],
  ['delete', ({ app, readyId }) => app.reviews.deleteReview(readyId)],
  ['delete of a duplicate', ({ app, sharingId }) => app.reviews.deleteReview(sharingId)],
])('%s', (_, operation) => {
  let trace;
  beforeAll(async () => {
    trace = await traceOperation(operation);
  });

  const getExpectedState = writeIndex =>
    writeIndex > trace.commitIndex ? trace.newState : trace.oldState;

  test('changes the state in exactly one key-value write', () => {
    expect(trace.newState).not.toEqual(trace.oldState);
    expect(trace.writes.filter(({ name }) => name === 'setItem')).toHaveLength(1);
  });

  test.each([
    ['a kill', killAtWrite],
    ['a full disk', fillDiskAtWrite],
  ])('restarts in the old or the new state after %s at each write', async (_name, injectFault) => {
    for (const writeIndex of trace.writes.keys()) {
      const { app } = await runWithFault(operation, injectFault, writeIndex);
      const restartedApp = await launchServices(app.adapters);
      expect(await readState(restartedApp)).toEqual(getExpectedState(writeIndex));
      expectConsistentStorage(restartedApp);
    }
  });

  test('reports a full disk at each write, and cleans up without a restart', async () => {
    for (const writeIndex of trace.writes.keys()) {
      const { app, error } = await runWithFault(operation, fillDiskAtWrite, writeIndex);
      expect(error?.code).toBe(writeIndex > trace.commitIndex ? undefined : 'storageFull');
      expect(await readState(app)).toEqual(getExpectedState(writeIndex));
      expectConsistentStorage(app);
    }
  });
});
