import { screen, waitFor } from '@testing-library/react-native';
import {
  changeAppState,
  failWrites,
  getStoredReview,
  openReview,
  press,
  typeInto,
  waitForContactSheet,
} from '../support/appHarness';

async function openNotes() {
  const adapters = await openReview();
  await press('Notes');
  return adapters;
}

test('notes are saved automatically', async () => {
  const adapters = await openNotes();
  typeInto('Notes', 'Steady seeing');
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  await screen.findByText('Saved');
  expect(getStoredReview(adapters).notes).toBe('Steady seeing');
});

test('counts characters against the limit of 4,000', async () => {
  await openNotes();
  typeInto('Notes', 'x'.repeat(1234));
  expect(screen.getByText('1,234 / 4,000')).toBeOnTheScreen();
  expect(screen.getByPlaceholderText(/Seeing/).props.maxLength).toBe(4000);
});

test('the last keystroke survives leaving the screen', async () => {
  const adapters = await openNotes();
  typeInto('Notes', 'Clavius');
  await press('Back');
  await waitForContactSheet();
  expect(getStoredReview(adapters).notes).toBe('Clavius');
});

test('backgrounding the app starts the save at once', async () => {
  const { keyValueStore } = await openNotes();
  const setItem = jest.spyOn(keyValueStore, 'setItem');
  typeInto('Notes', 'Tycho');
  await changeAppState('background');
  expect(setItem).toHaveBeenCalledWith('library', expect.stringContaining('Tycho'));
});

test('a failed save is shown and can be tried again', async () => {
  const adapters = await openNotes();
  const stopFailing = failWrites(adapters.keyValueStore);
  typeInto('Notes', 'Plato');
  await screen.findByText('Not saved');
  stopFailing();
  await press('Try again');
  await waitFor(() => expect(getStoredReview(adapters).notes).toBe('Plato'));
});

test('leaving with notes that cannot be saved asks first', async () => {
  failWrites((await openNotes()).keyValueStore);
  typeInto('Notes', 'Plato');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Plato')).toBeOnTheScreen();
});
