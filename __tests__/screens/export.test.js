import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  buildExport,
  findButton,
  findContactImages,
  findSharedFile,
  getButton,
  openReview,
  press,
  restartApp,
  toggleFrame,
  waitForContactSheet,
} from '../support/appHarness';
import { RISING_DETAIL } from '../support/screenCaptures';

async function openExport(captureOptions) {
  const adapters = await openReview(captureOptions);
  await press('Export');
  return adapters;
}

function listContactLabels() {
  const grid = within(screen.getByRole('img', { name: 'The best kept frames' }));
  return grid.getAllByText(/^#/).map(label => label.props.children);
}

const listExportPaths = ({ fileStore }) =>
  [...fileStore.files.keys()].filter(path => path.startsWith('exports/'));

describe('the contact grid', () => {
  test('holds the top six kept frames by rank', async () => {
    await toggleFrame(await openReview(RISING_DETAIL), 28);
    await press('Export');
    expect(listContactLabels()).toEqual(['#29', '#27', '#26', '#25', '#24', '#23']);
  });

  test('copes with fewer than six', async () => {
    await openExport({ ...RISING_DETAIL, frameCount: 5 });
    await buildExport(2);
    expect(listContactLabels()).toEqual(['#4', '#3']);
  });

  test('is captured only once all its images have loaded', async () => {
    const { viewCapturer } = await openExport();
    await press('Build export');
    const [lastImage, ...otherImages] = await findContactImages(5);
    otherImages.forEach(image => fireEvent(image, 'load'));
    await findContactImages(5);
    expect(viewCapturer.requestedSizes).toEqual([]);
    fireEvent(lastImage, 'load');
    await findButton('Share ZIP');
    expect(viewCapturer.requestedSizes).toEqual([{ width: 900, height: 600 }]);
  });
});

test('shows the SER’s exact size before the build', async () => {
  await openExport();
  expect(screen.getByText('4,473 bytes')).toBeOnTheScreen();
});

test('each of the eight files can be shared after the build', async () => {
  await openExport();
  await buildExport(5);
  expect(screen.getAllByRole('button', { name: /^Share \w+\.\w+$/ })).toHaveLength(8);
});

test('Preview PDF opens the built report', async () => {
  const { fileStore } = await openExport();
  await buildExport(5);
  await press('Preview PDF');
  const { path } = (await screen.findByTestId('pdf-viewer')).props;
  expect(fileStore.getBytes(path).subarray(0, 5).toString()).toBe('%PDF-');
});

test('Cancel removes the partial files', async () => {
  const adapters = await openExport();
  await press('Build export');
  await findContactImages(5);
  await press('Cancel');
  await findButton('Build export');
  expect(listExportPaths(adapters)).toEqual([]);
});

test('going back during a build asks before stopping it', async () => {
  const adapters = await openExport();
  await press('Build export');
  await findContactImages(5);
  await press('Back');
  await press('Stop export');
  await waitForContactSheet();
  expect(listExportPaths(adapters)).toEqual([]);
});

test('the question about stopping closes when the build ends', async () => {
  await openExport();
  await press('Build export');
  const images = await findContactImages(5);
  await press('Back');
  images.forEach(image => fireEvent(image, 'load'));
  await findButton('Share ZIP');
  expect(screen.queryByText('Stop the export?')).toBeNull();
});

test('a full disk is shown with the space needed', async () => {
  (await openExport()).fileStore.capacityBytes = 20000;
  await press('Build export');
  expect(await screen.findByText(/^Not enough space\. This needs [\d.]+ MiB/)).toBeOnTheScreen();
});

describe('with no kept frames', () => {
  async function openBlockedExport() {
    const adapters = await openReview({ frameCount: 1 });
    await toggleFrame(adapters, 0);
    await press('Export');
    return adapters;
  }

  test('the build is blocked and the way out is named', async () => {
    await openBlockedExport();
    expect(getButton('Build export')).toBeDisabled();
    expect(screen.getByText(/tick at least one/)).toBeOnTheScreen();
  });

  test('the original can still be shared', async () => {
    const adapters = await openBlockedExport();
    await press('Share original');
    expect((await findSharedFile(adapters)).fileName).toBe('Moon.ser');
  });
});

describe('a built export', () => {
  async function buildAndGoBack() {
    const adapters = await openExport(RISING_DETAIL);
    await buildExport(6);
    await press('Back');
    await waitForContactSheet();
    return adapters;
  }

  test('is still there after a restart', async () => {
    await restartApp(await buildAndGoBack());
    await press('Open Moon');
    await press('Export');
    expect(await findButton('Share ZIP')).toBeOnTheScreen();
  });

  test('must be built again after a decision changes', async () => {
    await toggleFrame(await buildAndGoBack(), 29);
    await press('Export');
    expect(getButton('Build export')).toBeEnabled();
  });

  test('must be built again after the system purges the cache', async () => {
    const adapters = await buildAndGoBack();
    await adapters.fileStore.remove(listExportPaths(adapters)[0]);
    await press('Export');
    expect(await findButton('Build export')).toBeEnabled();
  });
});
