import { StyleSheet, View } from 'react-native';
import { hasByteOrder } from '../../core/ser/layout';
import { THUMBNAIL_SIDE } from '../../hooks/usePreview';
import { useReview } from '../../hooks/useReview';
import { text } from '../../i18n';
import { COLORS, RADIUS, SPACING } from '../../theme';
import { countCalendarDays, formatCount, formatDay, formatTime } from '../../utils/format';
import { FramePicture } from '../frames/FramePicture';
import { Icon, IconButton, ProgressBar, Text, Touchable } from '../ui';

const THUMBNAIL_SIZE = 88;
export const REVIEW_CARD_HEIGHT = THUMBNAIL_SIZE + 2 * SPACING.md;

function formatModifiedTime(timestamp) {
  const date = new Date(timestamp);
  const now = new Date();
  const dayCount = countCalendarDays(date, now);
  if (dayCount === 0) {
    return text.reviews.today(formatTime(date));
  }
  return dayCount === 1 ? text.reviews.yesterday : formatDay(date, now);
}

function Thumbnail({ review, source, isSourceMissing }) {
  // Without a confirmed byte order, the picture could be static.
  if (isSourceMissing || (hasByteOrder(source) && review.byteOrder === null)) {
    return (
      <View style={[styles.thumbnail, styles.placeholder]}>
        <Icon name={isSourceMissing ? 'help' : 'moon-outline'} size={28} color="textMuted" />
      </View>
    );
  }
  const { byteOrder, region } = review;
  const frameIndex = review.bestFrameIndex ?? 0;
  const request = { source, byteOrder, frameIndex, region, maxSide: THUMBNAIL_SIDE };
  return <FramePicture request={request} style={styles.thumbnail} />;
}

/** Returns the emphasized start of the status line, its color, and the rest of the line. */
function describeStatus({ review, source, isSourceMissing }) {
  if (isSourceMissing) {
    return [text.reviews.sourceMissing, 'danger', ''];
  }
  return review.state === 'ready'
    ? [formatCount(review.keptCount), 'textPrimary', text.reviews.keptOf(source.frameCount)]
    : [text.reviews.notAnalyzed, 'accent', ` · ${text.common.frameCount(source.frameCount)}`];
}

export function ReviewCard({ reviewId, onOpen, onOpenMenu, style }) {
  const entry = useReview(reviewId);
  const { review, source, isSourceMissing } = entry;
  const [statusStart, statusColor, statusEnd] = describeStatus(entry);
  const modifiedTime = formatModifiedTime(review.updatedAt);
  return (
    <View style={style}>
      <Touchable
        label={text.reviews.open(review.name)}
        accessibilityHint={[source.fileName, statusStart + statusEnd, modifiedTime].join(', ')}
        onPress={() => onOpen(entry)}
        onLongPress={() => onOpenMenu(reviewId)}
        style={styles.card}
      >
        <Thumbnail {...entry} />
        <View style={styles.details}>
          <View style={styles.titles}>
            <Text size="heading" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
              {review.name}
            </Text>
            <Text size="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
              {source.fileName}
            </Text>
          </View>
          <View style={styles.statusLine}>
            <Text size="detail" color="textSecondary">
              <Text size="detail" weight="semibold" color={statusColor}>
                {statusStart}
              </Text>
              {statusEnd}
            </Text>
            <Text size="caption" color="textMuted">
              {modifiedTime}
            </Text>
          </View>
          {review.state === 'ready' && !isSourceMissing && (
            <ProgressBar fraction={review.keptCount / source.frameCount} height={3} />
          )}
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        size={20}
        color="textMuted"
        label={text.menu.open(review.name)}
        onPress={anchor => onOpenMenu(reviewId, anchor)}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.surface,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.sm },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.surfaceRaised,
  },
  details: { flex: 1, gap: SPACING.sm },
  titles: { marginRight: SPACING.xxxl },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  menuButton: { position: 'absolute', top: SPACING.xs, right: 0 },
});
