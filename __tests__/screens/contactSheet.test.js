import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as usePreviewModule from '../../src/hooks/usePreview';
import {
  failWrites,
  findButton,
  getButton,
  getStoredReview,
  launchApp,
  listCellIndices,
  listCells,
  openReview,
  prepareAdapters,
  press,
  restartApp,
  toggleFrame,
  waitForContactSheet,
} from '../support/appHarness';
import { RISING_DETAIL } from '../support/screenCaptures';

const NOISY_CAPTURE = { width: 200, height: 200, frameCount: 4 };
const NOISE_NOTICE = 'Noise is driving this ranking.';

test('summarizes the kept count, the keep percent and the output size', async () => {
  await openReview(RISING_DETAIL);
  expect(screen.getByText('9 of 30 kept · top 30%')).toBeOnTheScreen();
  expect(screen.getByText('8 KiB')).toBeOnTheScreen();
});

test('Sequence lists frames in their original order', async () => {
  await openReview(RISING_DETAIL);
  await press('Sequence', 'radio');
  expect(listCellIndices()).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});

test('Kept only hides the dropped frames', async () => {
  await openReview(RISING_DETAIL);
  await press('Kept only', 'radio');
  expect(listCellIndices()).toEqual([29, 28, 27, 26, 25, 24, 23, 22, 21]);
});

test('the last page holds the remainder and has no next page', async () => {
  await openReview(RISING_DETAIL);
  await press('Next page');
  await press('Next page');
  expect(listCellIndices()).toEqual([5, 4, 3, 2, 1, 0]);
  expect(getButton('Next page')).toBeDisabled();
});

test('a screen reader turns pages on the chart', async () => {
  await openReview(RISING_DETAIL);
  fireEvent(screen.getByLabelText('Detail chart'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
});

test('a manual decision survives a restart', async () => {
  const adapters = await openReview(RISING_DETAIL);
  await toggleFrame(adapters, 29);
  await restartApp(adapters);
  await press('Open Moon');
  await findButton('Frame 29, 100% detail, manual decision');
  expect(listCells()[0]).toEqual({ index: 29, keep: false });
});

test('a toggle re-renders only its own cell', async () => {
  const adapters = await openReview(RISING_DETAIL);
  await waitFor(() => expect(screen.queryAllByTestId('frame-image').length).toBe(12));
  const usePreview = jest.spyOn(usePreviewModule, 'usePreview');
  await toggleFrame(adapters, 25);
  const renderedIndices = usePreview.mock.calls.map(([request]) => request.frameIndex);
  usePreview.mockRestore();
  // Frame 29 is the thumbnail of the review's card, on the screen underneath.
  expect(new Set(renderedIndices.filter(index => index !== 29))).toEqual(new Set([25]));
});

test('a toggle that cannot be saved is reported and not shown as made', async () => {
  const adapters = await openReview(RISING_DETAIL);
  failWrites(adapters.keyValueStore);
  await press('Keep frame 29', 'checkbox');
  await press('OK');
  expect(listCells()[0]).toEqual({ index: 29, keep: true });
});

test('with nothing kept, Kept only offers the way back', async () => {
  const adapters = await openReview({ frameCount: 1 });
  await press('Kept only', 'radio');
  await toggleFrame(adapters, 0);
  await press('Show all frames');
  expect(listCells()).toEqual([{ index: 0, keep: false }]);
});

test('says when no detail was found', async () => {
  await openReview({ getPixel: () => 0 });
  expect(screen.getByText(/No detail was found/)).toBeOnTheScreen();
});

test('unreadable scores are restored by analyzing again, with the decisions kept', async () => {
  const adapters = await prepareAdapters(async services => {
    const reviewId = await services.createReadyReview(RISING_DETAIL);
    await services.reviews.toggleFrame(reviewId, 29);
    services.fileStore.files.set(services.getReview(reviewId).scoresPath, '{');
  });
  await launchApp(adapters);
  await press('Open Moon');
  await press('Analyze again');
  await waitForContactSheet();
  expect(listCells()[0]).toEqual({ index: 29, keep: false });
});

describe('the noise notice', () => {
  test('rescores with reduceNoise in one tap', async () => {
    const adapters = await openReview(NOISY_CAPTURE);
    await press('Reduce noise');
    await waitForContactSheet();
    expect(getStoredReview(adapters).reduceNoise).toBe(true);
    expect(screen.queryByText(NOISE_NOTICE)).toBeNull();
  });

  test('asks first when manual decisions would be lost', async () => {
    await toggleFrame(await openReview(NOISY_CAPTURE), 0);
    await press('Reduce noise');
    expect(screen.getByText(/1 manual decision will be cleared/)).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await openReview(NOISY_CAPTURE);
    await press('Dismiss');
    await waitFor(() => expect(screen.queryByText(NOISE_NOTICE)).toBeNull());
  });

  test('is absent for a region under 128 px', async () => {
    await openReview(NOISY_CAPTURE, { settings: { region: { x: 0, y: 0, w: 127, h: 200 } } });
    expect(screen.queryByText(NOISE_NOTICE)).toBeNull();
  });
});
