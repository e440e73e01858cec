import { MIB } from '../../../src/constants/limits';
import { patchReview } from '../../../src/core/review/library';
import { buildContactPng, launchWithReview } from '../../support/exportHarness';
import { launchServices } from '../../support/serviceHarness';

const STEPS = ['frames', 'previews', 'report', 'checksums', 'archive'];
const FREE_SPACE_MARGIN = 8 * MIB;

function setOperationHandler(app, onOperation) {
  app.fileStore.onOperation = onOperation;
  app.keyValueStore.onOperation = onOperation;
}

/** Returns build options that call `action` once, when the build reaches `step`. */
function runAtStep(step, action) {
  let hasRun = false;
  return {
    onProgress(event) {
      if (event.step === step && !hasRun) {
        hasRun = true;
        action();
      }
    },
  };
}

async function expectCleanFailure(app, buildOptions, expectedError) {
  const reviewBefore = app.getReview(app.reviewId);
  await expect(app.buildExport(buildOptions)).rejects.toMatchObject(expectedError);
  expect(app.listExportEntries()).toEqual([]);
  expect(app.getExportRecord()).toBeNull();
  expect(app.getReview(app.reviewId)).toEqual(reviewBefore);
}

describe('a blocked export', () => {
  it('fails when no frame is kept', async () => {
    const app = await launchWithReview({ frameCount: 1 });
    await app.reviews.toggleFrame(app.reviewId, 0);
    await expectCleanFailure(app, {}, { code: 'noKeptFrames' });
  });

  it('fails when the output is over 128 MiB', async () => {
    const app = await launchWithReview({ width: 200, height: 200, frameCount: 1 });
    await app.storage.commitUpdate(library =>
      patchReview(library, app.reviewId, { keptCount: 6000 }),
    );
    await expectCleanFailure(app, {}, { code: 'outputTooLarge' });
  });
});

describe('a failed write', () => {
  it('leaves no file, whichever write it is', async () => {
    const countingApp = await launchWithReview();
    let writeCount = 0;
    setOperationHandler(countingApp, ({ isWrite }) => (writeCount += Number(isWrite)));
    await countingApp.buildExport();
    expect(writeCount).toBeGreaterThan(20);

    const app = await launchWithReview();
    for (let failingIndex = 0; failingIndex < writeCount; failingIndex++) {
      let writeIndex = 0;
      setOperationHandler(app, ({ isWrite }) => {
        if (isWrite && writeIndex++ === failingIndex) {
          throw new Error('EIO');
        }
      });
      await expectCleanFailure(app, {}, { code: 'writeFailed', details: { reason: 'EIO' } });
    }
  });

  it('does not prevent the next build', async () => {
    const app = await launchWithReview();
    jest.spyOn(app.fileStore, 'appendBase64').mockRejectedValueOnce(new Error('EIO'));
    await expectCleanFailure(app, {}, { code: 'writeFailed' });

    await app.buildExport();
    expect(await app.exports.verifyExport(app.reviewId)).toBe(true);
  });
});

describe('a full disk', () => {
  it('is refused before any write', async () => {
    const app = await launchWithReview();
    app.fileStore.capacityBytes = FREE_SPACE_MARGIN;
    const makeDirectory = jest.spyOn(app.fileStore, 'makeDirectory');

    await expectCleanFailure(app, {}, { code: 'storageFull' });
    expect(makeDirectory).not.toHaveBeenCalled();
  });

  it('asks for enough space for all files and the ZIP', async () => {
    const app = await launchWithReview(
      { width: 1100, height: 1100, frameCount: 3 },
      { keepPercent: 100 },
    );
    const usedBytes = app.fileStore.capacityBytes - app.fileStore.countFreeBytes();
    app.fileStore.capacityBytes = usedBytes;
    const { details } = await app.buildExport().catch(error => error);

    app.fileStore.capacityBytes = usedBytes + details.requiredBytes;
    await app.buildExport();
    expect(app.fileStore.countFreeBytes()).toBeGreaterThanOrEqual(FREE_SPACE_MARGIN);
  });

  it.each(STEPS)('is reported when it fills up during the %s step', async step => {
    const app = await launchWithReview();
    const options = runAtStep(step, () => (app.fileStore.capacityBytes = 0));
    await expectCleanFailure(app, options, { code: 'storageFull' });
  });
});

describe('an allocation failure', () => {
  it.each(STEPS)('is reported during the %s step', async step => {
    const app = await launchWithReview();
    const options = runAtStep(step, () =>
      jest
        .spyOn(app.fileStore, 'appendBase64')
        .mockRejectedValueOnce(new RangeError('Cannot allocate a data block for the ArrayBuffer')),
    );
    await expectCleanFailure(app, options, { code: 'outOfMemory' });
  });
});

describe('a failed read', () => {
  it.each(['frames', 'previews', 'report', 'archive'])(
    'is reported when it is short during the %s step',
    async step => {
      const app = await launchWithReview();
      const options = runAtStep(step, () => (app.fileStore.maxReadLength = 200));
      await expectCleanFailure(app, options, { code: 'shortRead' });
    },
  );

  it('is reported when the source is missing', async () => {
    const app = await launchWithReview();
    await app.fileStore.remove(app.getSource(app.reviewId).localPath);
    await expectCleanFailure(app, {}, { code: 'sourceMissing' });
  });

  it('does not blame the source when the system purges an exported file', async () => {
    const app = await launchWithReview();
    const options = runAtStep('archive', () =>
      app.fileStore.files.delete(app.listFiles().find(path => path.endsWith('report.pdf'))),
    );
    await expectCleanFailure(app, options, { code: 'writeFailed' });
  });
});

describe('the contact image', () => {
  it('fails the build when its capture fails', async () => {
    const captureContactImage = () => Promise.reject(new Error('No view'));
    await expectCleanFailure(
      await launchWithReview(),
      { captureContactImage },
      { code: 'writeFailed' },
    );
  });

  it('fails the build when it is not a PNG', async () => {
    const captureContactImage = async () => btoa('not a PNG image');
    await expectCleanFailure(
      await launchWithReview(),
      { captureContactImage },
      { code: 'writeFailed' },
    );
  });
});

describe('cancelling', () => {
  it.each(STEPS)('stops the build during the %s step', async step => {
    const controller = new AbortController();
    const options = { ...runAtStep(step, () => controller.abort()), signal: controller.signal };
    await expectCleanFailure(await launchWithReview(), options, { code: 'cancelled' });
  });

  it('stops the build after its last file was written', async () => {
    const controller = new AbortController();
    const onProgress = ({ fraction }) => fraction === 1 && controller.abort();
    const options = { onProgress, signal: controller.signal };
    await expectCleanFailure(await launchWithReview(), options, { code: 'cancelled' });
  });

  it('ends the wait for a contact image that never arrives', async () => {
    const controller = new AbortController();
    const captureContactImage = () => new Promise(() => setImmediate(() => controller.abort()));
    const options = { captureContactImage, signal: controller.signal };
    await expectCleanFailure(await launchWithReview(), options, { code: 'cancelled' });
  });
});

describe('an interrupted build', () => {
  it.each(STEPS)('is removed by the launch after a kill during the %s step', async step => {
    const app = await launchWithReview();
    // A killed process makes no further progress, and runs no cleanup.
    await new Promise(resolve => {
      const haltProcess = () => new Promise(() => resolve());
      app.buildExport(
        runAtStep(step, () =>
          jest.spyOn(app.fileStore, 'appendBase64').mockImplementationOnce(haltProcess),
        ),
      );
    });
    expect(app.listExportEntries()).not.toEqual([]);

    const restartedApp = await launchServices(app.adapters);
    expect(app.listExportEntries()).toEqual([]);
    expect(restartedApp.getReview(app.reviewId).state).toBe('ready');
    expect(await restartedApp.exports.verifyExport(app.reviewId)).toBe(false);
  });

  it('is discarded when the review changes meanwhile', async () => {
    const app = await launchWithReview();
    const options = runAtStep('report', () => app.reviews.saveNotes(app.reviewId, 'Changed'));

    await expect(app.buildExport(options)).rejects.toMatchObject({ code: 'exportStale' });
    expect(app.listExportEntries()).toEqual([]);
  });

  it('is discarded when the review is deleted meanwhile', async () => {
    const app = await launchWithReview();
    const options = runAtStep('archive', () => app.reviews.deleteReview(app.reviewId));

    await expect(app.buildExport(options)).rejects.toMatchObject({ code: 'reviewMissing' });
    expect(app.listFiles()).toEqual([]);
  });
});

describe('a suspended build', () => {
  afterEach(() => jest.useRealTimers());

  it('carries on although an hour passes during every operation', async () => {
    const app = await launchWithReview();
    jest.useFakeTimers({ advanceTimers: 1, doNotFake: ['setImmediate', 'nextTick'] });
    const advanceOneHour = () => jest.advanceTimersByTime(60 * 60 * 1000);
    setOperationHandler(app, advanceOneHour);
    async function captureContactImage() {
      await new Promise(setImmediate);
      advanceOneHour();
      return buildContactPng();
    }

    await app.buildExport({ captureContactImage });
    expect(await app.exports.verifyExport(app.reviewId)).toBe(true);
  });
});
