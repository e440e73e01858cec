import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { describeError, text } from '../i18n';
import { useServices, useSheetStore } from './useAppState';
import { useLeaveGuard } from './useLeaveGuard';

const SAVE_DELAY = 400;
const MAX_SAVE_DELAY = 2000;

/** Saves notes shortly after each edit, and at once when the app or the screen is left. */
export function useNotesDraft(review) {
  const navigation = useNavigation();
  const { reviews } = useServices();
  const openSheet = useSheetStore(state => state.openSheet);
  const [draft, setDraft] = useState(review.notes);
  const [error, setError] = useState(null);
  const isSaved = draft === review.notes;

  /** Resolves to the failure, or to null once saved. */
  async function saveNotes(notes) {
    const [{ reason = null }] = await Promise.allSettled([reviews.saveNotes(review.id, notes)]);
    setError(reason);
    return reason;
  }

  const scheduleSave = useDebouncedCallback(saveNotes, SAVE_DELAY, {
    maxWait: MAX_SAVE_DELAY,
    flushOnExit: true,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', scheduleSave.flush);
    return () => subscription.remove();
  }, [scheduleSave]);

  useLeaveGuard(!isSaved, async () => {
    scheduleSave.cancel();
    const failure = await saveNotes(draft);
    const canLeave =
      failure === null ||
      (await openSheet('confirmation', {
        icon: 'alert-circle-outline',
        tone: 'danger',
        title: text.notes.leaveTitle,
        message: describeError(failure).message,
        confirmLabel: text.notes.leave,
        cancelLabel: text.notes.stay,
      }));
    return canLeave && navigation.isFocused();
  });

  function editNotes(notes) {
    setDraft(notes);
    scheduleSave(notes);
  }

  const unsavedStatus = error ? 'failed' : 'saving';
  return {
    draft,
    error,
    status: isSaved ? 'saved' : unsavedStatus,
    editNotes,
    retrySave: () => saveNotes(draft),
  };
}
