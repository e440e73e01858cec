import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isValidName } from '../../core/review/review';
import { useServices } from '../../hooks/useAppState';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useReview } from '../../hooks/useReview';
import { describeError, text } from '../../i18n';
import { SPACING } from '../../theme';
import { Button, Sheet, SheetHeading, TextField } from '../ui';

export function RenameSheet({ reviewId, onClose }) {
  const { reviews } = useServices();
  const { review } = useReview(reviewId);
  const [name, setName] = useState(review.name);
  const [saveError, setSaveError] = useState(null);
  const isValid = isValidName(name);
  const close = () => onClose();

  // A failure shows at the field, because the error sheet would replace this one and its text.
  const [saveName] = useExclusiveAction(
    () => isValid && reviews.renameReview(reviewId, name).then(close, setSaveError),
  );
  const saveErrorText = saveError ? describeError(saveError).message : undefined;

  return (
    <Sheet onDismiss={close} holdsInput>
      <SheetHeading title={text.menu.renameTitle} />
      <TextField
        title={text.menu.nameLabel}
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveName}
        errorText={isValid ? saveErrorText : text.menu.nameRule}
        autoFocus
        selectTextOnFocus
      />
      <View style={styles.actions}>
        <Button
          title={text.common.cancel}
          variant="secondary"
          onPress={close}
          style={styles.action}
        />
        <Button
          title={text.common.save}
          disabled={!isValid}
          onPress={saveName}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
  action: { flex: 1 },
});
