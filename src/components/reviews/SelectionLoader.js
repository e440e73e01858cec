import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelection } from '../../hooks/useReview';
import { describeError, text } from '../../i18n';
import { RADIUS, SPACING } from '../../theme';
import { Footer, MessageView, ScrollBody } from '../layout';
import { Button, Skeleton } from '../ui';

/** Calls `children(selection)` once the review's scores are loaded, and shows the states before. */
export function SelectionLoader({ review, children }) {
  const navigation = useNavigation();
  const { selection, error } = useSelection(review);
  if (selection) {
    return children(selection);
  }
  if (error) {
    const analyzeAgain = () =>
      navigation.navigate('Analysis', { reviewId: review.id, settings: {} });
    return (
      <>
        <MessageView {...describeError(error)} />
        <Footer>
          <Button title={text.contactSheet.analyzeAgain} onPress={analyzeAgain} />
        </Footer>
      </>
    );
  }
  return (
    <ScrollBody aria-label={text.common.loading} aria-busy contentStyle={styles.skeletons}>
      <Skeleton style={styles.summary} />
      <Skeleton style={styles.body} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: SPACING.sm },
  summary: { height: 108, borderRadius: RADIUS.lg },
  body: { flexGrow: 1, borderRadius: RADIUS.lg },
});
