// Drives the preview's fakes, which dev/preview/main.js exposes as window.preview.

/** Holds every call to `methodName` of an adapter until the returned function is called. */
export async function holdCalls(page, adapterName, methodName) {
  await page.evaluate(
    names => {
      const adapter = window.preview.adapters[names.adapterName];
      const method = adapter[names.methodName].bind(adapter);
      const released = new Promise(resolve => (window.releaseCalls = resolve));
      adapter[names.methodName] = (...callArguments) =>
        released.then(() => method(...callArguments));
    },
    { adapterName, methodName },
  );
  return () => page.evaluate(() => window.releaseCalls());
}

export function setFakeProperty(page, adapterName, propertyName, value) {
  return page.evaluate(
    change => {
      window.preview.adapters[change.adapterName][change.propertyName] = change.value;
    },
    { adapterName, propertyName, value },
  );
}

export function setRecordWritesFailing(page, isFailing) {
  return page.evaluate(shouldFail => {
    window.preview.adapters.keyValueStore.onOperation = ({ isWrite }) => {
      if (isWrite && shouldFail) {
        throw new Error('The disk is busy.');
      }
    };
  }, isFailing);
}

export function removeFiles(page, path) {
  return page.evaluate(removedPath => window.preview.adapters.fileStore.remove(removedPath), path);
}

export function setLibraryRecord(page, record) {
  return page.evaluate(
    value => window.preview.adapters.keyValueStore.setItem('library', value),
    record,
  );
}

export function breakPdfViewer(page) {
  return page.evaluate(() => {
    window.preview.adapters.PdfViewer = () => {
      throw new Error('PdfViewer failed to render');
    };
  });
}

/** Starts the app again on the same fakes. */
export const relaunchApp = page =>
  page.evaluate(() => window.preview.launchApp(window.preview.adapters));
