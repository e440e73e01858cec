import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Buffer } from 'buffer';
import {
  failWrites,
  findButton,
  getButton,
  getStoredReview,
  getStoredReviews,
  importFile,
  launchApp,
  press,
  restartApp,
  waitForContactSheet,
} from '../support/appHarness';
import { buildCapture, buildSerHeader } from '../support/captureBuilder';

describe('Validation', () => {
  test('lists every header field', async () => {
    await importFile(await launchApp(), buildCapture({ endianFlag: 1, headerText: 'Équatoriale' }));
    await findButton('Analyze 14 frames');
    for (const value of [
      '37 × 23 px',
      '8-bit mono',
      '14',
      '1',
      'Present',
      '25 May 2026, 22:30 UTC',
    ]) {
      expect(screen.getByText(value)).toBeOnTheScreen();
    }
    expect(screen.getAllByText('Équatoriale')).toHaveLength(3);
  });

  test('shows a missing date and missing timestamps as not recorded', async () => {
    await importFile(await launchApp(), buildCapture({ dateTicks: 0n, timestampStep: null }));
    expect(await screen.findAllByText('Not recorded')).toHaveLength(2);
  });

  test('preselects neither byte order', async () => {
    await importFile(await launchApp(), buildCapture({ bitDepth: 12, endianFlag: 1 }));
    expect(await screen.findAllByRole('radio', { checked: false })).toHaveLength(2);
  });

  test.each([
    ['an empty file', Buffer.alloc(0), /too short to be a SER file/],
    ['an AVI', Buffer.from('RIFF\0\x01\0\0AVI LIST'.padEnd(300, 'hdrl')), /not a SER file/],
    ['17 bits', buildSerHeader({ bitDepth: 17 }), /bit depth must be 1 to 16/],
    ['a width of 7', buildSerHeader({ width: 7 }), /8 to 2048 pixels/],
    ['0 frames', buildSerHeader({ frameCount: 0 }), /recording was not finished/],
    ['6,001 frames', buildSerHeader({ frameCount: 6001 }), /The limit is 6,000/],
  ])('names the rule that refuses %s', async (_, bytes, expectedMessage) => {
    await importFile(await launchApp(), bytes);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('suggests trimming a file over 256 MiB', async () => {
    const { documentPicker } = await launchApp();
    documentPicker.nextDocument = { name: 'Long.ser', bytes: [], sizeBytes: 256 * 2 ** 20 + 1 };
    await press('Import SER');
    await screen.findByText('This file is 257 MiB. The limit is 256 MiB.');
    expect(screen.getByText(/PIPP or SER Player/)).toBeOnTheScreen();
  });

  test('Discard returns to the empty list', async () => {
    await importFile(await launchApp(), buildCapture({ colorId: 8 }));
    await press('Discard');
    expect(await screen.findByText('Keep the sharp frames')).toBeOnTheScreen();
  });
});

describe('Import', () => {
  test('a cancelled picker changes nothing', async () => {
    const adapters = await launchApp();
    await press('Import SER');
    expect(screen.getByText('Keep the sharp frames')).toBeOnTheScreen();
    expect(getStoredReviews(adapters)).toEqual([]);
  });

  test('shows a busy state while the file is copied', async () => {
    const adapters = await launchApp();
    adapters.documentPicker.copyDocument = () => new Promise(() => {});
    await importFile(adapters, buildCapture());
    expect(await screen.findByText('Copying the capture')).toBeOnTheScreen();
  });

  test('a double tap opens the picker once', async () => {
    const { documentPicker } = await launchApp();
    const pickDocument = jest.spyOn(documentPicker, 'pickDocument');
    const button = getButton('Import SER');
    await act(async () => [button, button].forEach(element => fireEvent.press(element)));
    expect(pickDocument).toHaveBeenCalledTimes(1);
  });

  test('a full disk says how much space is needed', async () => {
    const adapters = await launchApp();
    adapters.fileStore.capacityBytes = 1000;
    await importFile(adapters, buildCapture());
    expect(await screen.findByText(/needs 8.1 MiB of free space/)).toBeOnTheScreen();
  });
});

describe('Analysis', () => {
  async function startStalledAnalysis() {
    const adapters = await launchApp();
    await importFile(adapters, buildCapture());
    await findButton('Analyze 14 frames');
    const stalledRead = jest.spyOn(adapters.fileStore, 'readBase64');
    stalledRead.mockReturnValue(new Promise(() => {}));
    await press('Analyze 14 frames');
    stalledRead.mockRestore();
    return adapters;
  }

  test('shows frames done of the total', async () => {
    await startStalledAnalysis();
    expect(screen.getByText('0 of 14 frames')).toBeOnTheScreen();
  });

  test('after Cancel the card reopens Validation', async () => {
    await startStalledAnalysis();
    await press('Cancel');
    await press('Open Moon');
    expect(await findButton('Analyze 14 frames')).toBeOnTheScreen();
  });

  test('after a kill the review is still unconfirmed', async () => {
    await restartApp(await startStalledAnalysis());
    expect(screen.getByText('Not analyzed')).toBeOnTheScreen();
  });

  test('a failed save can be tried again', async () => {
    const adapters = await launchApp();
    await importFile(adapters, buildCapture());
    await findButton('Analyze 14 frames');
    const stopFailing = failWrites(adapters.keyValueStore);
    await press('Analyze 14 frames');
    await screen.findByText('Analysis stopped');
    stopFailing();
    await press('Try again');
    await waitForContactSheet();
    await waitFor(() => expect(getStoredReview(adapters).state).toBe('ready'));
  });
});
