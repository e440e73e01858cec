import { useServices } from '../../hooks/useAppState';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useReview } from '../../hooks/useReview';
import { text } from '../../i18n';
import { ConfirmationSheet } from '../app/MessageSheets';
import { Button } from '../ui';

function describeDeletion({ source, isSourceMissing }) {
  if (isSourceMissing) {
    return text.menu.deleteMissingMessage;
  }
  return source.refCount > 1 ? text.menu.deleteSharedMessage : text.menu.deleteLastMessage;
}

/** Stays open until the review is gone, so that no screen can be opened on it in the meantime. */
export function DeleteSheet({ reviewId, onClose }) {
  const { reviews } = useServices();
  const entry = useReview(reviewId);
  const [shareOriginal, isSharing] = useExclusiveAction(anchor =>
    reviews.shareOriginal(reviewId, anchor),
  );
  const [deleteReview, isDeleting] = useExclusiveAction(async () => {
    await reviews.deleteReview(reviewId);
    onClose(true);
  });
  return (
    <ConfirmationSheet
      icon="trash-outline"
      tone="danger"
      title={text.menu.deleteTitle(entry.review.name)}
      message={describeDeletion(entry)}
      confirmLabel={text.menu.deleteConfirm}
      isBusy={isDeleting}
      onConfirm={deleteReview}
      onClose={onClose}
    >
      {!entry.isSourceMissing && (
        <Button
          title={text.common.shareOriginal}
          icon="share-outline"
          variant="secondary"
          isBusy={isSharing}
          disabled={isDeleting}
          onPress={shareOriginal}
        />
      )}
    </ConfirmationSheet>
  );
}
