import { Comparison } from '../components/compare/Comparison';
import { Screen } from '../components/layout';
import { SelectionLoader } from '../components/reviews/SelectionLoader';
import { useReview } from '../hooks/useReview';

export function CompareScreen({ route }) {
  const { reviewId, frameIndex } = route.params;
  const { review, source } = useReview(reviewId);
  return (
    <Screen>
      <SelectionLoader review={review}>
        {selection => (
          <Comparison
            review={review}
            source={source}
            selection={selection}
            initialIndex={frameIndex}
          />
        )}
      </SelectionLoader>
    </Screen>
  );
}
