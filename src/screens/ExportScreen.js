import { ExportView } from '../components/export/ExportView';
import { Header, Screen } from '../components/layout';
import { SelectionLoader } from '../components/reviews/SelectionLoader';
import { useReview } from '../hooks/useReview';
import { text } from '../i18n';

export function ExportScreen({ route }) {
  const { review, source } = useReview(route.params.reviewId);
  return (
    <Screen>
      <Header title={text.export.title} subtitle={review.name} />
      <SelectionLoader review={review}>
        {selection => <ExportView review={review} source={source} selection={selection} />}
      </SelectionLoader>
    </Screen>
  );
}
