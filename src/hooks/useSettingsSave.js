import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { text } from '../i18n';
import { useServices, useSheetStore } from './useAppState';
import { useExclusiveAction } from './useExclusiveAction';
import { useLeaveGuard } from './useLeaveGuard';
import { usePaidFeatures } from './usePaidFeatures';
import { useRescoreConfirmation } from './useRescoreConfirmation';

/** Returns `saveSettings()` for the form, and asks before the screen closes with unsaved changes. */
export function useSettingsSave(review, source, { settings, change, isValid }) {
  const navigation = useNavigation();
  const { reviews } = useServices();
  const { requestRegion } = usePaidFeatures();
  const confirmRescore = useRescoreConfirmation();
  const openSheet = useSheetStore(state => state.openSheet);
  const isSavedRef = useRef(false);

  useLeaveGuard(
    change !== 'none' || !isValid,
    () =>
      isSavedRef.current ||
      // A finished rescore closes this screen from the Analysis screen above it.
      !navigation.isFocused() ||
      openSheet('confirmation', {
        icon: 'arrow-undo-outline',
        tone: 'danger',
        title: text.settings.discardTitle,
        message: text.settings.discardMessage,
        confirmLabel: text.settings.discard,
        cancelLabel: text.settings.keepEditing,
      }),
  );

  const [saveSettings] = useExclusiveAction(async () => {
    const isConfirmed =
      (await requestRegion(review, source, settings.region)) &&
      (change === 'exportOptions' || (await confirmRescore(review, change)));
    if (!isConfirmed) {
      return;
    }
    if (change === 'rescore') {
      navigation.navigate('Analysis', { reviewId: review.id, settings });
      return;
    }
    await reviews.saveSettings(review.id, settings);
    isSavedRef.current = true;
    navigation.goBack();
  });
  return saveSettings;
}
