import { buildContactPng, launchWithReview } from '../../support/exportHarness';
import { launchServices } from '../../support/serviceHarness';

async function launchWithExport() {
  const app = await launchWithReview();
  await app.buildExport();
  return app;
}

async function expectStaleExport({ exports, reviewId, sharer }) {
  const staleError = { code: 'exportStale' };
  await expect(exports.shareZip(reviewId)).rejects.toMatchObject(staleError);
  await expect(exports.shareExportFile(reviewId, 'report.pdf')).rejects.toMatchObject(staleError);
  await expect(exports.getReportPath(reviewId)).rejects.toMatchObject(staleError);
  expect(sharer.sharedFiles).toEqual([]);
}

describe('sharing an export', () => {
  it('shares the ZIP under the name of the review', async () => {
    const app = await launchWithReview();
    await app.reviews.renameReview(app.reviewId, 'Clavius: R/G');
    await app.buildExport();
    await app.exports.shareZip(app.reviewId);

    expect(app.sharer.sharedFiles).toMatchObject([
      { fileName: 'Clavius_ R_G.zip', mimeType: 'application/zip' },
    ]);
  });

  it('shares one file with its type and the anchor', async () => {
    const app = await launchWithExport();
    const shareFile = jest.spyOn(app.sharer, 'shareFile');
    const anchor = { current: 'button' };
    await app.exports.shareExportFile(app.reviewId, 'decisions.csv', anchor);

    expect(shareFile).toHaveBeenCalledWith({
      path: `exports/${app.getExportRecord().id}/decisions.csv`,
      mimeType: 'text/csv',
      anchor,
    });
  });

  it('returns the path of the report', async () => {
    const app = await launchWithExport();
    const path = await app.exports.getReportPath(app.reviewId);
    expect(app.fileStore.getBytes(path).toString('latin1', 0, 5)).toBe('%PDF-');
  });

  it('refuses before the first build', async () => {
    await expectStaleExport(await launchWithReview());
  });

  it('refuses after the review changed', async () => {
    const app = await launchWithExport();
    await app.reviews.toggleFrame(app.reviewId, 0);
    await expectStaleExport(app);
  });

  it('refuses after the system purged a file', async () => {
    const app = await launchWithExport();
    await app.fileStore.remove(`exports/${app.getExportRecord().id}/contact.png`);
    await expectStaleExport(app);
  });

  it('refuses when the review changes while the files are checked', async () => {
    const app = await launchWithExport();
    jest.spyOn(app.fileStore, 'exists').mockImplementationOnce(async () => {
      await app.reviews.saveNotes(app.reviewId, 'Changed');
      return true;
    });
    await expectStaleExport(app);
  });
});

describe('the latest export', () => {
  it('is complete after a restart', async () => {
    const app = await launchWithExport();
    const restartedApp = await launchServices(app.adapters);
    expect(await restartedApp.exports.verifyExport(app.reviewId)).toBe(true);
  });

  it('is discarded whole when its ZIP was purged', async () => {
    const app = await launchWithExport();
    await app.fileStore.remove(app.getExportRecord().zipPath);

    expect(await app.exports.verifyExport(app.reviewId)).toBe(false);
    expect(app.getExportRecord()).toBeNull();
    expect(app.listExportEntries()).toEqual([]);
  });

  it('is replaced by the export of another review', async () => {
    const app = await launchWithExport();
    const copyId = await app.reviews.duplicateReview(app.reviewId);
    await app.exports.buildExport(copyId, { captureContactImage: async () => buildContactPng() });

    expect(await app.exports.verifyExport(app.reviewId)).toBe(false);
    expect(await app.exports.verifyExport(copyId)).toBe(true);
  });

  it('is removed before the next build checks the free space', async () => {
    const app = await launchWithExport();
    let entriesAtCheck;
    app.fileStore.onOperation = ({ name }) => {
      if (name === 'getFreeBytes') {
        entriesAtCheck = app.listExportEntries();
      }
    };
    await app.buildExport();
    expect(entriesAtCheck).toEqual([]);
  });
});
