import { StyleSheet } from 'react-native';
import { BrandHeader, Footer, Screen } from '../components/layout';
import { EmptyLibrary } from '../components/reviews/EmptyLibrary';
import { ImportSheet } from '../components/reviews/ImportSheet';
import { ReviewList, ReviewListSkeleton } from '../components/reviews/ReviewList';
import { Button, IconButton } from '../components/ui';
import { useBrowseStore, useReviewsStore } from '../hooks/useAppState';
import { useImport } from '../hooks/useImport';
import { useLayout } from '../hooks/useLayout';
import { useReviewMenu } from '../hooks/useReviewMenu';
import { text } from '../i18n';

export function ReviewsScreen({ navigation }) {
  const { isWide } = useLayout();
  const isReady = useReviewsStore(state => state.status === 'ready');
  const library = useReviewsStore(state => state.library);
  const resetPosition = useBrowseStore(state => state.resetPosition);
  const { activity, startImport, startSample } = useImport();
  const { openMenu } = useReviewMenu();
  const isEmpty = library.reviews.length === 0;
  const isRow = isWide || !isEmpty;

  function openReview({ review, isSourceMissing }) {
    const routeName = review.state === 'ready' ? 'ContactSheet' : 'Validation';
    resetPosition();
    navigation.navigate(isSourceMissing ? 'MissingSource' : routeName, { reviewId: review.id });
  }

  return (
    <>
      <Screen collapsable={false} aria-hidden={activity !== null}>
        <BrandHeader>
          <IconButton
            icon="information-circle-outline"
            size={24}
            color="textSecondary"
            label={text.reviews.about}
            onPress={() => navigation.navigate('About')}
          />
        </BrandHeader>
        {!isReady && <ReviewListSkeleton />}
        {isReady && isEmpty && <EmptyLibrary />}
        {isReady && !isEmpty && (
          <ReviewList library={library} onOpen={openReview} onOpenMenu={openMenu} />
        )}
        {isReady && (
          <Footer isRow={isRow}>
            <Button
              title={text.reviews.import}
              icon="add"
              onPress={startImport}
              style={isRow && styles.importButton}
            />
            <Button
              title={isEmpty || isWide ? text.reviews.sample : text.reviews.sampleShort}
              label={text.reviews.sample}
              icon="moon-outline"
              variant="secondary"
              onPress={startSample}
              style={isRow && styles.sampleButton}
            />
          </Footer>
        )}
      </Screen>
      {activity && <ImportSheet activity={activity} />}
    </>
  );
}

const styles = StyleSheet.create({
  importButton: { flexGrow: 5, flexShrink: 1 },
  sampleButton: { flexGrow: 1 },
});
