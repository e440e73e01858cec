import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { FakePdfViewer } from '../../dev/fakes/FakePdfViewer';
import { FakeViewCapturer } from '../../dev/fakes/FakeViewCapturer';
import { App } from '../../src/App';
import { LIBRARY_KEY } from '../../src/services/storage/libraryStorage';
import { launchServices } from './serviceHarness';
import { createTestAdapters } from './testAdapters';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const getButton = name => screen.getByRole('button', { name });
export const findButton = name => screen.findByRole('button', { name });

/** Lets the promises that an event started settle, and React render their results. */
const waitForPromises = () => waitFor(() => {});

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitForPromises();
}

export function typeInto(name, value) {
  const field = screen.getAllByLabelText(name).find(element => element.type === 'TextInput');
  fireEvent.changeText(field, String(value));
}

export const waitForContactSheet = () => findButton('Next page');

export function createAppAdapters(options) {
  return {
    ...createTestAdapters(options),
    viewCapturer: new FakeViewCapturer(),
    PdfViewer: FakePdfViewer,
  };
}

export function renderApp(adapters) {
  render(<App adapters={adapters} initialMetrics={METRICS} />);
}

/** Launches the app on `adapters`, closing any running one, and waits for the Reviews screen. */
export async function launchApp(adapters = createAppAdapters()) {
  renderApp(adapters);
  await findButton('Import SER');
  return adapters;
}

export function restartApp(adapters) {
  screen.unmount();
  return launchApp(adapters);
}

/** Returns adapters whose storage holds what `prepare(services)` made in an earlier launch. */
export async function prepareAdapters(prepare, options) {
  const adapters = createAppAdapters(options);
  await prepare(await launchServices(adapters));
  return adapters;
}

/** Launches the app with one analyzed review named Moon, and opens its contact sheet. */
export async function openReview(captureOptions, { settings, purchase } = {}) {
  const adapters = await prepareAdapters(
    services => services.createReadyReview(captureOptions, settings),
    { purchase },
  );
  await launchApp(adapters);
  await press('Open Moon');
  await waitForContactSheet();
  return adapters;
}

export async function importFile(adapters, bytes, name = 'Moon.ser') {
  adapters.documentPicker.nextDocument = { name, bytes };
  await press('Import SER');
}

export function getStoredReviews({ keyValueStore }) {
  return JSON.parse(keyValueStore.items.get(LIBRARY_KEY) ?? '{"reviews":[]}').reviews;
}

export const getStoredReview = adapters => getStoredReviews(adapters)[0];

/** Returns `{ index, keep }` for each cell of the current page. */
export function listCells() {
  return screen.queryAllByRole('checkbox').map(({ props }) => ({
    index: Number(props.accessibilityLabel.replace('Keep frame ', '')),
    keep: props.accessibilityState.checked,
  }));
}

export const listCellIndices = () => listCells().map(cell => cell.index);

/** Presses a frame's keep mark and waits until the decision is stored. */
export async function toggleFrame(adapters, frameIndex) {
  const { revision } = getStoredReview(adapters);
  await press(`Keep frame ${frameIndex}`, 'checkbox');
  await waitFor(() => expect(getStoredReview(adapters).revision).toBe(revision + 1));
}

export async function saveAndRescore() {
  await press('Save and rescore');
  await press('Rescore');
  await waitForContactSheet();
}

/** Returns the hidden contact grid's images, once `count` of them have their pixels. */
export async function findContactImages(count) {
  const hidden = { includeHiddenElements: true };
  const capture = await screen.findByTestId('contact-capture', hidden);
  const listImages = () =>
    capture.findAll(({ type, props }) => type === 'Image' && props.testID === 'frame-image');
  // Comparing the number spares each failed poll from printing whole element trees.
  await waitFor(() => expect(listImages().length).toBe(count));
  return listImages();
}

/** Builds the export from its screen, reporting the contact images as loaded as a phone would. */
export async function buildExport(contactFrameCount) {
  await press('Build export');
  (await findContactImages(contactFrameCount)).forEach(image => fireEvent(image, 'load'));
  await findButton('Share ZIP');
}

export async function findSharedFile({ sharer }) {
  await waitFor(() => expect(sharer.sharedFiles).toHaveLength(1));
  return sharer.sharedFiles[0];
}

export function changeAppState(appState) {
  const activeCalls = AppState.addEventListener.mock.calls.filter(
    (_, index) =>
      AppState.addEventListener.mock.results[index].value.remove.mock.calls.length === 0,
  );
  return act(async () => activeCalls.forEach(([, listener]) => listener(appState)));
}

/** Makes every write to `store` fail until the returned function is called. */
export function failWrites(store) {
  store.onOperation = ({ isWrite }) => {
    if (isWrite) {
      throw new Error('EIO');
    }
  };
  return () => {
    store.onOperation = () => {};
  };
}
