import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { findExportBlocker } from '../../core/review/output';
import { countManualDecisions } from '../../core/review/review';
import { isNoiseDominant } from '../../core/scoring/regionQuality';
import { useServices } from '../../hooks/useAppState';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRescoreConfirmation } from '../../hooks/useRescoreConfirmation';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { IconButton, Notice } from '../ui';

function NoiseNotice({ review }) {
  const navigation = useNavigation();
  const { reviews } = useServices();
  const confirmRescore = useRescoreConfirmation();
  const [dismissNotice] = useExclusiveAction(() => reviews.dismissNoiseNotice(review.id));
  const [reduceNoise] = useExclusiveAction(async () => {
    if (countManualDecisions(review) === 0 || (await confirmRescore(review, 'rescore'))) {
      navigation.navigate('Analysis', { reviewId: review.id, settings: { reduceNoise: true } });
    }
  });
  return (
    <Notice
      message={text.contactSheet.noise}
      actionTitle={text.contactSheet.reduceNoise}
      onAction={reduceNoise}
    >
      <IconButton
        icon="close"
        size={18}
        color="textSecondary"
        label={text.contactSheet.dismiss}
        onPress={dismissNotice}
        style={styles.dismissButton}
      />
    </Notice>
  );
}

export function ReviewNotices({ review, source, selection }) {
  return (
    <>
      {findExportBlocker(source, review) === 'outputTooLarge' && (
        <Notice tone="danger" message={text.contactSheet.tooLarge} />
      )}
      {selection.bestScore === 0 && <Notice message={text.contactSheet.noDetail} />}
      {isNoiseDominant(review) && !review.isNoiseNoticeDismissed && <NoiseNotice review={review} />}
    </>
  );
}

const styles = StyleSheet.create({
  dismissButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
