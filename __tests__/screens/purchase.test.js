import { act, screen, waitFor } from '@testing-library/react-native';
import {
  changeAppState,
  createAppAdapters,
  findButton,
  findSharedFile,
  getButton,
  getStoredReview,
  launchApp,
  listCells,
  openReview,
  press,
  restartApp,
  saveAndRescore,
  toggleFrame,
  typeInto,
} from '../support/appHarness';
import { RISING_DETAIL } from '../support/screenCaptures';

const UNLOCK_BUTTON = 'Unlock · $9.99';

const openLockedReview = (purchase = 'locked', settings = undefined) =>
  openReview(RISING_DETAIL, { purchase, settings });

async function openUnlockSheet(purchase) {
  const adapters = await openLockedReview(purchase);
  await press('Compare');
  return adapters;
}

async function expectComparisonToOpen() {
  await press('Compare');
  expect(await screen.findByText('Chosen frame')).toBeOnTheScreen();
}

describe('a locked user is offered the unlock for', () => {
  test.each([
    ['Compare', () => press('Compare')],
    ['a thumbnail', () => press(/^Frame 20,/)],
    ['a manual decision', () => press('Keep frame 20', 'checkbox')],
    ['an export', () => press('Export').then(() => press('Build export'))],
    [
      'saving a region',
      async () => {
        await press('Settings');
        typeInto('Width', 20);
        await press('Save and rescore');
      },
    ],
  ])('%s', async (_, usePaidFeature) => {
    const adapters = await openLockedReview();
    const reviewBefore = getStoredReview(adapters);
    await usePaidFeature();
    await findButton(UNLOCK_BUTTON);
    await press('Not now');
    expect(getStoredReview(adapters)).toEqual(reviewBefore);
  });
});

describe('a locked user can', () => {
  test('change the keep percent', async () => {
    const adapters = await openLockedReview();
    await press('Settings');
    typeInto('Keep percent', 50);
    await saveAndRescore();
    expect(getStoredReview(adapters).keepPercent).toBe(50);
  });

  test('reduce noise, even on a region saved before a refund', async () => {
    const adapters = await openLockedReview('locked', { region: { x: 0, y: 0, w: 20, h: 20 } });
    await press('Settings');
    await press('Reduce noise when scoring', 'switch');
    await saveAndRescore();
    expect(getStoredReview(adapters).reduceNoise).toBe(true);
  });

  test('share the original', async () => {
    const adapters = await openLockedReview();
    await press('Export');
    await press('Share original');
    expect((await findSharedFile(adapters)).fileName).toBe('Moon.ser');
  });
});

describe('the unlock sheet', () => {
  test('continues the interrupted action after a purchase', async () => {
    await openLockedReview();
    await press('Keep frame 29', 'checkbox');
    await press(UNLOCK_BUTTON);
    await screen.findByText('Craterlet is unlocked');
    await waitFor(() => expect(listCells()[0]).toEqual({ index: 29, keep: false }));
  });

  test('shows that a slow store is being asked for the price', async () => {
    await openUnlockSheet('slow');
    expect(getButton('Getting the price…')).toBeBusy();
  });

  test('offers a retry when the store is unavailable', async () => {
    const { entitlements } = await openUnlockSheet('unreachable');
    await screen.findByText(/^Store unavailable/);
    entitlements.scenario = 'locked';
    await press('Try again');
    expect(await findButton(UNLOCK_BUTTON)).toBeEnabled();
  });

  test.each([
    ['cancelled', /^Cancelled/],
    ['refused', /^The store declined/],
    ['pending', /^Purchase pending/],
  ])('stays locked after a %s purchase', async (scenario, expectedNotice) => {
    await openUnlockSheet(scenario);
    await press(UNLOCK_BUTTON);
    await screen.findByText(expectedNotice);
    await press('Not now');
    expect(screen.queryByText('Chosen frame')).toBeNull();
  });

  test('unlocks when a pending purchase completes', async () => {
    const { entitlements } = await openUnlockSheet('pending');
    await press(UNLOCK_BUTTON);
    await act(async () => entitlements.emitChange(true));
    await press('Continue');
    expect(await screen.findByText('Chosen frame')).toBeOnTheScreen();
  });

  test('is not needed to learn that a pending purchase completed', async () => {
    const { entitlements } = await openUnlockSheet('pending');
    await press(UNLOCK_BUTTON);
    await press('Not now');
    await act(async () => entitlements.emitChange(true));
    expect(screen.getByText('Craterlet is unlocked')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openUnlockSheet();
    await press('Restore purchase');
    expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
  });
});

describe('Restore purchase on the About screen', () => {
  test.each([
    ['restorable', 'Craterlet is unlocked'],
    ['locked', /^Nothing to restore/],
    ['unreachable', /^Store unavailable/],
  ])('reports the outcome for a %s account', async (purchase, expectedText) => {
    await launchApp(createAppAdapters({ purchase }));
    await press('About Craterlet');
    await press('Restore purchase');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('after a purchase', () => {
  test.each(['unreachable', 'slow'])('a launch with a store that is %s is unlocked', async name => {
    const adapters = await openReview(RISING_DETAIL);
    adapters.entitlements.scenario = name;
    await restartApp(adapters);
    await press('Open Moon');
    await expectComparisonToOpen();
  });

  test('a restore that cannot reach the store does not offer the purchase again', async () => {
    const { entitlements } = await launchApp();
    await press('About Craterlet');
    await screen.findByText('Unlocked');
    entitlements.scenario = 'unreachable';
    await press('Restore purchase');
    await screen.findByText(/^Store unavailable/);
    expect(screen.getByText('Craterlet is unlocked')).toBeOnTheScreen();
  });

  test('a refund closes Compare', async () => {
    const { entitlements } = await openReview(RISING_DETAIL);
    await expectComparisonToOpen();
    await act(async () => entitlements.emitChange(false));
    expect(await findButton('Next page')).toBeOnTheScreen();
  });

  test('a refund found on returning to the app relocks and deletes nothing', async () => {
    const adapters = await openReview(RISING_DETAIL);
    await toggleFrame(adapters, 29);
    adapters.entitlements.scenario = 'locked';
    await changeAppState('active');
    await press('Compare');
    await findButton(UNLOCK_BUTTON);
    expect(getStoredReview(adapters).manualDecisions.dropped).toEqual([29]);
  });
});
