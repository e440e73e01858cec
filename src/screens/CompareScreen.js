import { useEffect, useEffectEvent } from 'react';
import { Comparison } from '../components/compare/Comparison';
import { Screen } from '../components/layout';
import { SelectionLoader } from '../components/reviews/SelectionLoader';
import { useGoBack } from '../hooks/useGoBack';
import { usePaidFeatures } from '../hooks/usePaidFeatures';
import { useReview } from '../hooks/useReview';

export function CompareScreen({ route }) {
  const { reviewId, frameIndex } = route.params;
  const { review, source } = useReview(reviewId);
  const { isLocked } = usePaidFeatures();
  const goBack = useEffectEvent(useGoBack());
  // A refund can arrive while this paid screen is open.
  useEffect(() => {
    if (isLocked) {
      goBack();
    }
  }, [isLocked]);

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
