import { countManualDecisions } from '../core/review/review';
import { text } from '../i18n';
import { useSheetStore } from './useAppState';

/** Returns `confirmRescore(review, change)`, for a change of 'rescore' or 'reselect'. */
export function useRescoreConfirmation() {
  const openSheet = useSheetStore(state => state.openSheet);
  return (review, change) => {
    const effect =
      change === 'rescore' ? text.settings.confirmRescore : text.settings.confirmReselect;
    return openSheet('confirmation', {
      icon: 'refresh',
      title: text.settings.confirmTitle,
      message: `${effect} ${text.settings.decisionsCleared(countManualDecisions(review))}`,
      confirmLabel: text.settings.rescore,
    });
  };
}
