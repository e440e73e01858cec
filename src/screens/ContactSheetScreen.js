import { ContactSheet } from '../components/contactSheet/ContactSheet';
import { Header, Screen } from '../components/layout';
import { SelectionLoader } from '../components/reviews/SelectionLoader';
import { IconButton } from '../components/ui';
import { useGoBack } from '../hooks/useGoBack';
import { useReview } from '../hooks/useReview';
import { useReviewMenu } from '../hooks/useReviewMenu';
import { text } from '../i18n';

export function ContactSheetScreen({ route }) {
  const { review, source } = useReview(route.params.reviewId);
  const { openMenu } = useReviewMenu({ onDeleted: useGoBack() });
  return (
    <Screen>
      <Header title={review.name} subtitle={source.fileName}>
        <IconButton
          icon="ellipsis-horizontal"
          label={text.menu.open(review.name)}
          onPress={anchor => openMenu(review.id, anchor)}
        />
      </Header>
      <SelectionLoader review={review}>
        {selection => <ContactSheet review={review} source={source} selection={selection} />}
      </SelectionLoader>
    </Screen>
  );
}
