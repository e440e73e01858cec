import { Footer, Header, MessageView, Screen } from '../components/layout';
import { Button } from '../components/ui';
import { useGoBack } from '../hooks/useGoBack';
import { useReview } from '../hooks/useReview';
import { useReviewMenu } from '../hooks/useReviewMenu';
import { describeError, text } from '../i18n';
import { AppError } from '../utils/errors';

export function MissingSourceScreen({ route }) {
  const { review, source } = useReview(route.params.reviewId);
  const { deleteReview } = useReviewMenu({ onDeleted: useGoBack() });
  return (
    <Screen>
      <Header title={review.name} subtitle={source.fileName} />
      <MessageView {...describeError(new AppError('sourceMissing'))} />
      <Footer>
        <Button title={text.menu.delete} variant="danger" onPress={() => deleteReview(review.id)} />
      </Footer>
    </Screen>
  );
}
