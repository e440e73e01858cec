import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  getButton,
  listCellIndices,
  listCells,
  openReview,
  press,
  toggleFrame,
} from '../support/appHarness';
import { RISING_DETAIL } from '../support/screenCaptures';

const getChosenIndex = () => listCells()[0].index;

test('a thumbnail opens its frame beside the best one', async () => {
  await openReview(RISING_DETAIL);
  await press(/^Frame 20,/);
  for (const label of ['#20', '49%', 'Rank 10 of 30', '#29', '100%']) {
    expect(screen.getAllByText(label)[0]).toBeOnTheScreen();
  }
});

test('the Compare button skips the best frame', async () => {
  await openReview(RISING_DETAIL);
  await press('Compare');
  expect(getChosenIndex()).toBe(28);
});

test('Next follows the contact sheet’s order', async () => {
  await openReview(RISING_DETAIL);
  await press('Sequence', 'radio');
  await press(/^Frame 3,/);
  await press('Next frame');
  expect(getChosenIndex()).toBe(4);
});

test('Next stops at the last frame that the filter lists', async () => {
  await openReview(RISING_DETAIL);
  await press('Kept only', 'radio');
  await press(/^Frame 21,/);
  expect(getButton('Next frame')).toBeDisabled();
});

test('dropping a frame under Kept only keeps the position', async () => {
  const adapters = await openReview(RISING_DETAIL);
  await press('Kept only', 'radio');
  await press(/^Frame 25,/);
  await toggleFrame(adapters, 25);
  await screen.findByText('Not kept');
  await press('Next frame');
  expect(getChosenIndex()).toBe(24);
});

test('going back lands on the chosen frame’s page', async () => {
  await openReview(RISING_DETAIL);
  await press(/^Frame 18,/);
  await press('Next frame');
  await press('Back');
  await screen.findByText('Page 2 of 3');
  expect(listCellIndices()[0]).toBe(17);
});

test('the previous picture stays while the next one is read', async () => {
  const { fileStore } = await openReview({ width: 400, height: 8 });
  jest.spyOn(fileStore, 'readBase64');
  await press('Compare');
  const pane = within(screen.getByRole('img', { name: 'Chosen frame' }));
  fireEvent(await pane.findByTestId('frame-image'), 'load');
  fileStore.readBase64.mockReturnValue(new Promise(() => {}));
  await press('Next frame');
  await press('Next frame');
  expect(pane.getAllByTestId('frame-image')).not.toHaveLength(0);
});

test('says when the chosen frame is the best one', async () => {
  await openReview(RISING_DETAIL);
  await press(/^Frame 29,/);
  expect(screen.getByText(/This is the best frame/)).toBeOnTheScreen();
});

test('a one-frame capture has nowhere to step', async () => {
  await openReview({ frameCount: 1 });
  await press('Compare');
  expect(screen.getByText('This capture has only one frame.')).toBeOnTheScreen();
  expect(getButton('Previous frame')).toBeDisabled();
  expect(getButton('Next frame')).toBeDisabled();
});
