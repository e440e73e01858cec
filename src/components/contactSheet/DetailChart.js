import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { FRAMES_PER_PAGE } from '../../constants/limits';
import { computeChartBars } from '../../core/scoring/chart';
import { useMeasuredSize } from '../../hooks/useLayout';
import { text } from '../../i18n';
import { COLORS } from '../../theme';
import { clamp } from '../../utils/math';
import { createScrubGesture, getAdjustableProps } from '../ui/scrubbing';

const MAX_BAR_COUNT = 100;
const BAR_GAP = 1;
/** The lowest score is drawn at this fraction of the full height, so that it stays visible. */
const MIN_BAR_FRACTION = 0.12;
const MARKER_BORDER = 1.5;
/** The bars sit this far inside the page marker. */
const INSET = 3;
const MIN_MARKER_WIDTH = 8;

/** Returns two paths. In a bar of several frames, the kept share is drawn at the top. */
function buildBarPaths(bars, width, height) {
  const pitch = width / bars.length;
  const drawBar = (index, top, bottom) =>
    bottom > top ? `M${index * pitch} ${top}h${pitch - BAR_GAP}V${bottom}H${index * pitch}z` : '';
  let keptPath = '';
  let droppedPath = '';
  bars.forEach(({ level, keptFraction }, index) => {
    const barHeight = height * (MIN_BAR_FRACTION + (1 - MIN_BAR_FRACTION) * level);
    const boundary = height - barHeight * (1 - keptFraction);
    keptPath += drawBar(index, height - barHeight, boundary);
    droppedPath += drawBar(index, boundary, height);
  });
  return { keptPath, droppedPath };
}

/** Relative detail of `frameIndices`, with the current page marked. A tap or drag turns to a page. */
export function DetailChart({ selection, frameIndices, page, height, onPageChange }) {
  const [size, onLayout] = useMeasuredSize();
  const barsWidth = Math.max(1, size.width - 2 * INSET);
  const barsHeight = height - 2 * INSET;
  const { keptPath, droppedPath } = useMemo(
    () =>
      buildBarPaths(
        computeChartBars(selection, frameIndices, MAX_BAR_COUNT),
        barsWidth,
        barsHeight,
      ),
    [selection, frameIndices, barsWidth, barsHeight],
  );

  const frameCount = Math.max(1, frameIndices.length);
  const frameWidth = barsWidth / frameCount;
  const markerWidth = Math.max(MIN_MARKER_WIDTH, page.frameIndices.length * frameWidth + 2 * INSET);
  const markerLeft = Math.min(
    page.pageIndex * FRAMES_PER_PAGE * frameWidth,
    size.width - markerWidth,
  );
  const gesture = createScrubGesture({
    trackWidth: barsWidth,
    inset: INSET,
    onScrub: fraction =>
      onPageChange(
        clamp(Math.floor((fraction * frameCount) / FRAMES_PER_PAGE), 0, page.pageCount - 1),
      ),
  });
  const adjustableProps = getAdjustableProps({
    label: text.contactSheet.chart,
    value: page.pageIndex,
    min: 0,
    max: page.pageCount - 1,
    valueText: text.contactSheet.page(page.pageIndex + 1, page.pageCount),
    onChange: onPageChange,
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View onLayout={onLayout} style={[styles.chart, { height }]} {...adjustableProps}>
        <Svg width={barsWidth} height={barsHeight}>
          <Path d={droppedPath} fill={COLORS.chartBar} />
          <Path d={keptPath} fill={COLORS.accent} />
        </Svg>
        {page.pageCount > 1 && (
          <View style={[styles.marker, { left: markerLeft, width: markerWidth }]} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { padding: INSET, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: MARKER_BORDER,
    borderColor: COLORS.textPrimary,
    borderRadius: 4,
  },
});
