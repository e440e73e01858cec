import { useEffect, useEffectEvent } from 'react';
import { AnalysisProgress } from '../components/analysis/AnalysisProgress';
import { Footer, Header, MessageView, Screen } from '../components/layout';
import { Button } from '../components/ui';
import { getSettings } from '../core/review/review';
import { useBrowseStore, useServices } from '../hooks/useAppState';
import { useCancellableTask } from '../hooks/useCancellableTask';
import { useGoBack } from '../hooks/useGoBack';
import { useReview } from '../hooks/useReview';
import { describeError, text } from '../i18n';

export function AnalysisScreen({ navigation, route }) {
  const { reviewId, settings } = route.params;
  const { analysis } = useServices();
  const { review, source } = useReview(reviewId);
  const resetPosition = useBrowseStore(state => state.resetPosition);
  const { progress, error, startTask, cancelTask } = useCancellableTask();
  const goBack = useGoBack();

  async function analyzeReview() {
    const isComplete = await startTask(options =>
      analysis.analyzeReview(reviewId, settings, options),
    );
    if (isComplete && navigation.isFocused()) {
      resetPosition();
      navigation.popTo('ContactSheet', { reviewId });
    }
  }

  const startAnalysis = useEffectEvent(analyzeReview);
  useEffect(() => {
    startAnalysis();
  }, []);
  // Cancel and Android's back button both stop the work before the screen has finished closing.
  useEffect(() => navigation.addListener('beforeRemove', cancelTask), [navigation, cancelTask]);

  return (
    <Screen>
      <Header
        title={error ? text.analysis.failedTitle : text.analysis.title}
        subtitle={review.name}
        hasBackButton={false}
      />
      {error ? (
        <MessageView {...describeError(error)} />
      ) : (
        <AnalysisProgress
          source={source}
          settings={{ ...getSettings(review), ...settings }}
          doneCount={progress ?? 0}
        />
      )}
      <Footer>
        {error && <Button title={text.common.tryAgain} onPress={analyzeReview} />}
        <Button title={text.common.cancel} variant="secondary" onPress={goBack} />
      </Footer>
    </Screen>
  );
}
