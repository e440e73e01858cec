import { StyleSheet, View } from 'react-native';
import { getFrameResult } from '../../core/scoring/selection';
import { useLayout } from '../../hooks/useLayout';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { Button, IconTile, Text } from '../ui';
import { FrameCell } from './FrameCell';
import { CELL_GAP, computeGridLayout } from './gridLayout';

const MIN_HEIGHT_FOR_ICON = 240;

/** `size` is the area that a whole page should fit; the other props go to each FrameCell. */
export function FrameGrid({ selection, frameIndices, size, onShowAll, ...cellProps }) {
  const { fontScale } = useLayout();
  if (frameIndices.length === 0) {
    return (
      <View style={styles.empty}>
        {size.height >= MIN_HEIGHT_FOR_ICON && <IconTile name="checkmark-done-outline" size={56} />}
        <Text size="heading" weight="bold">
          {text.contactSheet.noKeptTitle}
        </Text>
        <Text color="textSecondary" align="center">
          {text.contactSheet.noKeptMessage}
        </Text>
        <Button title={text.contactSheet.showAll} variant="secondary" onPress={onShowAll} />
      </View>
    );
  }
  const aspectRatio = cellProps.region.w / cellProps.region.h;
  const layout = computeGridLayout({ ...size, aspectRatio, fontScale });
  return (
    <View style={[styles.grid, size.width <= 0 && styles.unmeasured]}>
      {frameIndices.map((frameIndex, position) => (
        // Keyed by position: a cell then skips the pages that a drag on the chart passes over.
        <FrameCell
          key={position}
          {...getFrameResult(selection, frameIndex)}
          {...layout}
          {...cellProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP },
  unmeasured: { opacity: 0 },
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
