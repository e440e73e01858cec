import { FlatList, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { text } from '../../i18n';
import { RADIUS, SPACING } from '../../theme';
import { clamp } from '../../utils/math';
import { ScrollBody } from '../layout';
import { Section, Skeleton } from '../ui';
import { REVIEW_CARD_HEIGHT, ReviewCard } from './ReviewCard';
import { StorageMeter } from './StorageMeter';

const MIN_CARD_WIDTH = 370;

/** Lists the most recently changed review first. */
export function ReviewList({ library, onOpen, onOpenMenu }) {
  const { width } = useLayout();
  const columnCount = clamp(Math.floor(width / MIN_CARD_WIDTH), 1, 3);
  const reviews = [...library.reviews].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  const cardStyle = [styles.card, { width: `${100 / columnCount}%` }];
  return (
    <ScrollBody
      as={FlatList}
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      numColumns={columnCount}
      data={reviews}
      initialNumToRender={7}
      contentStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          <StorageMeter library={library} />
          <Section title={text.reviews.reviews} />
        </View>
      }
      renderItem={({ item }) => (
        <ReviewCard reviewId={item.id} onOpen={onOpen} onOpenMenu={onOpenMenu} style={cardStyle} />
      )}
    />
  );
}

export function ReviewListSkeleton() {
  return (
    <ScrollBody aria-label={text.common.loading} aria-busy contentStyle={styles.skeletonList}>
      <Skeleton style={styles.skeletonCard} />
      <Skeleton style={styles.skeletonCard} />
      <Skeleton style={styles.skeletonCard} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  header: { gap: SPACING.lg, paddingHorizontal: SPACING.xs },
  card: { paddingHorizontal: SPACING.xs },
  skeletonList: { gap: SPACING.sm },
  skeletonCard: { height: REVIEW_CARD_HEIGHT, borderRadius: RADIUS.lg },
});
