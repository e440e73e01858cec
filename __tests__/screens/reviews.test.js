import { fireEvent, screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import {
  buildExport,
  failWrites,
  findButton,
  findSharedFile,
  getButton,
  getStoredReviews,
  launchApp,
  openReview,
  prepareAdapters,
  press,
  renderApp,
  typeInto,
} from '../support/appHarness';
import { buildCapture } from '../support/captureBuilder';

const prepareReview = () => prepareAdapters(services => services.createReadyReview());

async function chooseMenuAction(actionName) {
  const adapters = await launchApp(await prepareReview());
  await press('More actions for Moon');
  await press(actionName);
  return adapters;
}

test('a card shows the name, file name, counts and modification time', async () => {
  await launchApp(await prepareReview());
  for (const label of ['Moon', 'Moon.ser', '5 of 14 kept', /^(Today, \d\d:\d\d|Yesterday)$/]) {
    expect(screen.getByText(label)).toBeOnTheScreen();
  }
});

test('a long press opens the menu', async () => {
  await launchApp(await prepareReview());
  fireEvent(getButton('Open Moon'), 'longPress');
  expect(await findButton('Rename')).toBeOnTheScreen();
});

test('Share original shares the unchanged file under its own name', async () => {
  const { fileName, bytes } = await findSharedFile(await chooseMenuAction('Share original'));
  expect(fileName).toBe('Moon.ser');
  expect(bytes.equals(buildCapture())).toBe(true);
});

test('duplicates are numbered', async () => {
  await chooseMenuAction('Duplicate');
  await press('More actions for Moon copy');
  await press('Duplicate');
  expect(await findButton('Open Moon copy 2')).toBeOnTheScreen();
});

describe('Rename', () => {
  test('the list shows the new name', async () => {
    await chooseMenuAction('Rename');
    typeInto('Name', '  Clavius, red filter ');
    await press('Save');
    expect(await findButton('Open Clavius, red filter')).toBeOnTheScreen();
  });

  test.each(['   ', 'x'.repeat(61)])('refuses "%s"', async name => {
    await chooseMenuAction('Rename');
    typeInto('Name', name);
    expect(screen.getByText('Use 1 to 60 characters.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('a failed save keeps the typed name', async () => {
    failWrites((await chooseMenuAction('Rename')).keyValueStore);
    typeInto('Name', 'Tycho');
    await press('Save');
    await screen.findByText(/Nothing was changed/);
    expect(screen.getByDisplayValue('Tycho')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('reminds the user to back up the original and offers to share it', async () => {
    const adapters = await chooseMenuAction('Delete');
    expect(screen.getByText(/Back up the original first/)).toBeOnTheScreen();
    await press('Share original');
    expect((await findSharedFile(adapters)).fileName).toBe('Moon.ser');
  });

  test('covers the app until the review is gone', async () => {
    const { fileStore } = await chooseMenuAction('Delete');
    fileStore.remove = () => new Promise(() => {});
    await press('Delete review');
    expect(getButton('Delete review')).toBeBusy();
    expect(screen.queryByRole('button', { name: 'Import SER' })).toBeNull();
  });

  test('Cancel deletes nothing', async () => {
    const adapters = await chooseMenuAction('Delete');
    await press('Cancel');
    expect(getStoredReviews(adapters)).toHaveLength(1);
  });
});

test('a review whose source is missing says so and can be deleted', async () => {
  const adapters = await prepareAdapters(async services => {
    const { localPath } = services.getSource(await services.createReadyReview());
    await services.fileStore.remove(localPath);
  });
  await launchApp(adapters);
  await press('Open Moon');
  await screen.findByText('The capture file is missing');
  await press('Delete');
  await press('Delete review');
  expect(await screen.findByText('Keep the sharp frames')).toBeOnTheScreen();
});

describe('failure screens', () => {
  test.each([
    ['{"schemaVersion":1', 'Your reviews could not be read'],
    ['{"schemaVersion":2}', 'Update Craterlet'],
  ])('the stored record %s is explained and left as it is', async (record, expectedTitle) => {
    const adapters = await prepareReview();
    adapters.keyValueStore.items.set('library', record);
    renderApp(adapters);
    await screen.findByText(expectedTitle);
    expect(adapters.keyValueStore.items.get('library')).toBe(record);
    expect(adapters.fileStore.files.size).toBe(2);
  });

  test('Try again opens the reviews once they can be read', async () => {
    const adapters = await prepareReview();
    const record = adapters.keyValueStore.items.get('library');
    adapters.keyValueStore.items.set('library', '');
    renderApp(adapters);
    await findButton('Try again');
    adapters.keyValueStore.items.set('library', record);
    await press('Try again');
    expect(await findButton('Open Moon')).toBeOnTheScreen();
  });

  test('a render error leads back to the reviews', async () => {
    const adapters = await openReview();
    adapters.PdfViewer = () => {
      throw new Error('PdfViewer failed to render');
    };
    await press('Export');
    await buildExport(5);
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await press('Preview PDF');
    await press('Back to reviews');
    logError.mockRestore();
    expect(await findButton('Open Moon')).toBeOnTheScreen();
  });
});

describe('About', () => {
  test('shows the version, the limits and the backup advice', async () => {
    await launchApp();
    await press('About Craterlet');
    for (const label of [`Version ${version}`, 'Up to 256 MiB', 'Back up your originals']) {
      expect(screen.getByText(label)).toBeOnTheScreen();
    }
  });

  test('shows the font’s license', async () => {
    await launchApp();
    await press('About Craterlet');
    await press('Open-source licenses');
    await press('Inter');
    expect(screen.getByText(/The Inter Project Authors/)).toBeOnTheScreen();
  });
});
