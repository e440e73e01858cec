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

export function DeleteSheet({ reviewId, onClose }) {
  const { reviews } = useServices();
  const entry = useReview(reviewId);
  const [shareOriginal, isSharing] = useExclusiveAction(anchor =>
    reviews.shareOriginal(reviewId, anchor),
  );
  return (
    <ConfirmationSheet
      icon="trash-outline"
      tone="danger"
      title={text.menu.deleteTitle(entry.review.name)}
      message={describeDeletion(entry)}
      confirmLabel={text.menu.deleteConfirm}
      onClose={onClose}
    >
      {!entry.isSourceMissing && (
        <Button
          title={text.common.shareOriginal}
          icon="share-outline"
          variant="secondary"
          isBusy={isSharing}
          onPress={shareOriginal}
        />
      )}
    </ConfirmationSheet>
  );
}
