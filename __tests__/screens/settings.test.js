import { screen } from '@testing-library/react-native';
import {
  findButton,
  getButton,
  getStoredReview,
  openReview,
  press,
  saveAndRescore,
  toggleFrame,
  typeInto,
  waitForContactSheet,
} from '../support/appHarness';
import { RISING_DETAIL } from '../support/screenCaptures';

const LARGE_FRAMES = { width: 400, height: 300, frameCount: 2 };
const getSmoothPixel = ({ x, y }) => Math.round(128 + 100 * Math.sin(x / 3) * Math.sin(y / 3));

async function openSettings(captureOptions) {
  const adapters = await openReview(captureOptions);
  await press('Settings');
  return adapters;
}

const getRegionTexts = () =>
  ['X', 'Y', 'Width', 'Height'].map(name => screen.getByLabelText(name).props.value);

describe('region fields', () => {
  test('an invalid value names the allowed range and disables saving', async () => {
    await openSettings();
    typeInto('Keep percent', 50);
    typeInto('Width', 38);
    expect(screen.getByText('Width: Use 8 to 37')).toBeOnTheScreen();
    expect(getButton('Save and rescore')).toBeDisabled();
  });

  test('half-typed text is left as typed', async () => {
    await openSettings();
    typeInto('X', '');
    typeInto('Width', '1');
    typeInto('Height', '020');
    expect(getRegionTexts()).toEqual(['', '0', '1', '020']);
  });
});

describe('presets', () => {
  test('Center takes half of each side, and at least 192 px', async () => {
    await openSettings(LARGE_FRAMES);
    await press('Center');
    expect(getRegionTexts()).toEqual(['100', '54', '200', '192']);
  });

  test('Full frame replaces invalid text', async () => {
    await openSettings(LARGE_FRAMES);
    typeInto('X', 'abc');
    await press('Full frame');
    expect(getRegionTexts()).toEqual(['0', '0', '400', '300']);
  });

  test('Fit target puts the region around a disc', async () => {
    const getPixel = ({ x, y }) => (Math.hypot(x - 370, y - 30) < 25 ? 200 : 10);
    await openSettings({ ...LARGE_FRAMES, getPixel });
    await press('Fit target');
    await screen.findByDisplayValue('208');
    expect(getRegionTexts()).toEqual(['208', '0', '192', '192']);
  });

  test('Fit target says when there is none, and changes nothing', async () => {
    await openSettings({ ...LARGE_FRAMES, getPixel: () => 10 });
    await press('Fit target');
    await screen.findByText(/No bright target found/);
    expect(getRegionTexts()).toEqual(['0', '0', '400', '300']);
  });
});

describe('guidance', () => {
  test.each([
    ['smooth detail', getSmoothPixel, 'A good size. Scored on 96 × 96 samples.'],
    ['a blank frame', () => 0, /^No detail here/],
    ['noise', undefined, /^Mostly noise/],
  ])('describes %s', async (_, getPixel, expectedText) => {
    await openSettings({ ...LARGE_FRAMES, getPixel });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('finds no detail in bare noise, once noise is being reduced', async () => {
    await openSettings(LARGE_FRAMES);
    await press('Reduce noise when scoring', 'switch');
    expect(await screen.findByText(/^No detail here/)).toBeOnTheScreen();
  });

  test('passes no judgement while a field is invalid', async () => {
    await openSettings({ ...LARGE_FRAMES, getPixel: getSmoothPixel });
    await screen.findByText(/^A good size/);
    typeInto('Width', 2);
    expect(screen.queryByText(/^A good size/)).toBeNull();
  });

  test('calls a small region too small, never noisy', async () => {
    await openSettings(LARGE_FRAMES);
    await screen.findByText(/^Mostly noise/);
    typeInto('Width', 50);
    expect(screen.getByText(/^Too small to rank well.* 50 × 96 samples/)).toBeOnTheScreen();
  });
});

describe('export options', () => {
  test('the timestamp switch is disabled, with its reason, when the source has none', async () => {
    await openSettings({ timestampStep: null });
    expect(screen.getByRole('switch', { name: 'Include timestamps' })).toBeDisabled();
    expect(screen.getByText('This capture has no timestamps')).toBeOnTheScreen();
  });

  test('the frame count and output size follow the keep percent', async () => {
    await openSettings(RISING_DETAIL);
    typeInto('Keep percent', 100);
    expect(screen.getByText('30 of 30 frames')).toBeOnTheScreen();
    expect(screen.getByText('25 KiB')).toBeOnTheScreen();
  });

  test('a switch alone saves without asking and keeps the decisions', async () => {
    const adapters = await openReview(RISING_DETAIL);
    await toggleFrame(adapters, 29);
    await press('Settings');
    await press('Include timestamps', 'switch');
    await press('Save');
    await waitForContactSheet();
    expect(getStoredReview(adapters)).toMatchObject({
      includeTimestamps: false,
      manualDecisions: { dropped: [29] },
    });
  });
});

describe('saving', () => {
  test('the confirmation names how many manual decisions will be cleared', async () => {
    const adapters = await openReview(RISING_DETAIL);
    await toggleFrame(adapters, 29);
    await toggleFrame(adapters, 28);
    await press('Settings');
    typeInto('Keep percent', 50);
    await press('Save and rescore');
    expect(screen.getByText(/2 manual decisions will be cleared/)).toBeOnTheScreen();
  });

  test('a keep percent alone reuses the scores file', async () => {
    const adapters = await openSettings();
    const { scoresPath } = getStoredReview(adapters);
    typeInto('Keep percent', 50);
    await saveAndRescore();
    expect(getStoredReview(adapters)).toMatchObject({ keepPercent: 50, scoresPath });
  });

  test('a mistaken byte order can be corrected', async () => {
    const adapters = await openSettings({ bitDepth: 16 });
    await press('Big-endian', 'radio');
    await saveAndRescore();
    expect(getStoredReview(adapters).byteOrder).toBe('big');
  });

  test('cancelling a rescore keeps the stored review and the edits', async () => {
    const adapters = await openSettings();
    const reviewBefore = getStoredReview(adapters);
    typeInto('Width', 20);
    await press('Save and rescore');
    jest.spyOn(adapters.fileStore, 'readBase64').mockReturnValue(new Promise(() => {}));
    await press('Rescore');
    await press('Cancel');
    await findButton('Save and rescore');
    expect(getStoredReview(adapters)).toEqual(reviewBefore);
    expect(getRegionTexts()).toEqual(['0', '0', '20', '23']);
  });
});

describe('leaving with unsaved changes', () => {
  test('Keep editing stays on the screen', async () => {
    await openSettings();
    typeInto('Width', 20);
    await press('Back');
    await press('Keep editing');
    expect(getRegionTexts()).toEqual(['0', '0', '20', '23']);
  });

  test('Discard changes leaves without saving', async () => {
    const adapters = await openSettings();
    typeInto('Width', 20);
    await press('Back');
    await press('Discard changes');
    await waitForContactSheet();
    expect(getStoredReview(adapters).region.w).toBe(37);
  });
});
