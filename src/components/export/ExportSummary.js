import { StyleSheet, View } from 'react-native';
import { CONTACT_IMAGE_SIZE } from '../../constants/exportFiles';
import { computeOutputSize, getOutputRegion } from '../../core/review/output';
import { useLayout, useMeasuredSize } from '../../hooks/useLayout';
import { text } from '../../i18n';
import { COLORS, RADIUS, SPACING, TYPE_SCALE } from '../../theme';
import { Icon, Text } from '../ui';
import { ContactGrid } from './ContactGrid';

const ASPECT_RATIO = CONTACT_IMAGE_SIZE.width / CONTACT_IMAGE_SIZE.height;
/** The height that the header, the margins and the summary text take from a landscape phone. */
const SHORT_WINDOW_OVERHEAD = 175;

const STATUS_ICONS = {
  notBuilt: { name: 'cube-outline', color: 'textSecondary' },
  building: { name: 'hourglass-outline', color: 'accent' },
  built: { name: 'checkmark-circle', color: 'success' },
  blocked: { name: 'alert-circle', color: 'danger' },
};

export function ExportSummary({ review, source, frames, status }) {
  const [size, onLayout] = useMeasuredSize();
  const { isLandscape, isShort, height } = useLayout();
  const outputSize = computeOutputSize(source, review, review.keptCount);
  const savedPercent = Math.floor((1 - outputSize / source.sizeBytes) * 100);
  const details = [
    text.export.format(getOutputRegion(source, review), source.bitDepth),
    savedPercent > 0 && frames.length > 0 && text.export.smaller(savedPercent),
  ];
  return (
    <View
      style={[
        styles.card,
        isShort && { maxWidth: (height - SHORT_WINDOW_OVERHEAD) * ASPECT_RATIO },
      ]}
    >
      {(frames.length > 0 || isLandscape) && (
        <View
          accessible
          role="img"
          aria-label={text.export.contactImage}
          onLayout={onLayout}
          style={styles.grid}
        >
          <ContactGrid
            review={review}
            source={source}
            frames={frames}
            width={size.width || 1}
            maxFontSize={TYPE_SCALE.body.fontSize}
          />
        </View>
      )}
      <View style={styles.summary}>
        <View style={styles.titleLine}>
          <Text size="title" weight="bold">
            {text.common.frameCount(review.keptCount)}
          </Text>
          <View style={styles.status}>
            <Icon size={16} {...STATUS_ICONS[status]} />
            <Text
              size="detail"
              weight="semibold"
              color={STATUS_ICONS[status].color}
              accessibilityLiveRegion="polite"
            >
              {text.export.statuses[status]}
            </Text>
          </View>
        </View>
        <Text size="caption" color="textMuted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    alignSelf: 'center',
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.surface,
    overflow: 'hidden',
  },
  grid: {
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
  },
  summary: {
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
});
