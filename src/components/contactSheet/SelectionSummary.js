import { StyleSheet, View } from 'react-native';
import { computeOutputSize, isOutputTooLarge } from '../../core/review/output';
import { getLowestDetail } from '../../core/scoring/chart';
import { getRelativeDetail } from '../../core/scoring/ranking';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { formatBytes, formatCount } from '../../utils/format';
import { Card, Text } from '../ui';

/** `children` is the detail chart. */
export function SelectionSummary({ review, source, selection, children }) {
  const outputSize = computeOutputSize(source, review, review.keptCount);
  const isTooLarge = isOutputTooLarge(outputSize);
  const axisLabels = [
    text.contactSheet.best(getRelativeDetail(selection, review.bestFrameIndex)),
    text.contactSheet.cutoff(selection.cutoffDetail),
    text.contactSheet.lowest(getLowestDetail(selection)),
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Text size="detail" color="textSecondary" style={styles.kept}>
          <Text size="title" weight="bold">
            {formatCount(review.keptCount)}
          </Text>
          {text.contactSheet.keptSummary(source.frameCount, review.keepPercent)}
        </Text>
        <Text size="detail" weight="bold" color={isTooLarge ? 'danger' : undefined}>
          {formatBytes(outputSize, { roundsUp: isTooLarge })}
        </Text>
      </View>
      {children}
      <View style={styles.line}>
        {axisLabels.map(label => (
          <Text key={label} size="micro" color="textMuted" style={styles.axisLabel}>
            {label}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: 3,
  },
  axisLabel: { flexShrink: 1 },
  kept: { flex: 1, lineHeight: 26 },
});
