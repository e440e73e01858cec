import { text } from '../i18n';
import { useServices, useSheetStore, useToastStore } from './useAppState';
import { useExclusiveAction } from './useExclusiveAction';

/**
 * `openMenu(reviewId, anchor)` shows a review's menu and runs the chosen action;
 * `deleteReview(reviewId)` goes straight to the delete confirmation.
 */
export function useReviewMenu({ onDeleted = () => {} } = {}) {
  const { reviews } = useServices();
  const openSheet = useSheetStore(state => state.openSheet);
  const showToast = useToastStore(state => state.showToast);

  const actions = {
    rename: reviewId => openSheet('rename', { reviewId }),
    share: reviews.shareOriginal,
    async duplicate(reviewId) {
      await reviews.duplicateReview(reviewId);
      showToast(text.menu.duplicated);
    },
    async delete(reviewId) {
      if (await openSheet('delete', { reviewId })) {
        showToast(text.menu.deleted);
        onDeleted();
      }
    },
  };

  const [openMenu] = useExclusiveAction(async (reviewId, anchor) => {
    const actionName = await openSheet('reviewMenu', { reviewId });
    await actions[actionName]?.(reviewId, anchor);
  });
  const [deleteReview] = useExclusiveAction(actions.delete);
  return { openMenu, deleteReview };
}
