import { StyleSheet } from 'react-native';
import { useReview } from '../../hooks/useReview';
import { text } from '../../i18n';
import { ListRow, Sheet, SheetHeading } from '../ui';

/** Closes with the name of the chosen action. */
export function ReviewMenuSheet({ reviewId, onClose }) {
  const { review, source, isSourceMissing } = useReview(reviewId);
  const sourceActions = [
    { name: 'rename', icon: 'pencil-outline', title: text.menu.rename },
    {
      name: 'duplicate',
      icon: 'copy-outline',
      title: text.menu.duplicate,
      detail: text.menu.duplicateDetail,
    },
    {
      name: 'share',
      icon: 'share-outline',
      title: text.common.shareOriginal,
      detail: text.common.unchangedFile(source.sizeBytes),
    },
  ];
  const actions = [
    ...(isSourceMissing ? [] : sourceActions),
    { name: 'delete', icon: 'trash-outline', tone: 'danger', title: text.menu.delete },
  ];
  return (
    <Sheet onDismiss={() => onClose()}>
      <SheetHeading title={review.name} />
      {actions.map(({ name, ...rowProps }) => (
        <ListRow key={name} {...rowProps} onPress={() => onClose(name)} style={styles.row} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 4 },
});
