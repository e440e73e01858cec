import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPage } from '../../core/scoring/paging';
import { listFrameIndices } from '../../core/scoring/selection';
import { useBrowseStore } from '../../hooks/useAppState';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useFrameToggle } from '../../hooks/useFrameToggle';
import { useLayout, useMeasuredSize } from '../../hooks/useLayout';
import { usePaidFeatures } from '../../hooks/usePaidFeatures';
import { SPACING, TOUCH_TARGET } from '../../theme';
import { ScrollBody, SplitView } from '../layout';
import { DetailChart } from './DetailChart';
import { FrameGrid } from './FrameGrid';
import { PageControls } from './PageControls';
import { ReviewActionList, ReviewToolbar } from './ReviewActions';
import { ReviewNotices } from './ReviewNotices';
import { SelectionSummary } from './SelectionSummary';
import { ViewControls } from './ViewControls';

const TABLET_CHART_HEIGHT = 120;

export function ContactSheet({ review, source, selection }) {
  const navigation = useNavigation();
  const { isWide, isShort, isTablet } = useLayout();
  const { filter, order, pageIndex, setFilter, setPageIndex } = useBrowseStore(state => state);
  const { isLocked, requestCompare } = usePaidFeatures();
  const toggleFrame = useFrameToggle(review.id);
  const [bodySize, onBodyLayout] = useMeasuredSize();
  const [controlsSize, onControlsLayout] = useMeasuredSize();

  const frameIndices = useMemo(
    () => listFrameIndices(selection, { filter, order }),
    [selection, filter, order],
  );
  const page = getPage(frameIndices, pageIndex);
  // Under Kept only, dropping a frame moves the next one under the finger.
  useDoubleTapGuard(frameIndices.length);

  const openCompare = useCallback(
    async frameIndex => {
      if (await requestCompare()) {
        navigation.navigate('Compare', { reviewId: review.id, frameIndex });
      }
    },
    [navigation, requestCompare, review.id],
  );
  const firstOtherIndex = page.frameIndices.find(index => index !== review.bestFrameIndex);
  const onCompare = () => openCompare(firstOtherIndex ?? review.bestFrameIndex);
  const actionProps = { review, source, isLocked, onCompare };

  const notices = <ReviewNotices review={review} source={source} selection={selection} />;
  const controls = (
    <View onLayout={onControlsLayout} style={isTablet ? styles.tabletControls : styles.controls}>
      <SelectionSummary review={review} source={source} selection={selection}>
        <DetailChart
          selection={selection}
          frameIndices={frameIndices.length > 0 ? frameIndices : selection.indicesByRank}
          page={page}
          height={isTablet ? TABLET_CHART_HEIGHT : TOUCH_TARGET}
          onPageChange={setPageIndex}
        />
      </SelectionSummary>
      {!isShort && notices}
      <ViewControls hasLabels={isTablet} />
      {isTablet && <ReviewActionList {...actionProps} />}
    </View>
  );
  const pageControls = <PageControls page={page} onPageChange={setPageIndex} />;
  const panel = (
    <>
      {isWide && <ScrollBody contentStyle={styles.body}>{controls}</ScrollBody>}
      {isShort && pageControls}
      <ReviewToolbar hasActions={!isTablet} {...actionProps} />
    </>
  );
  const gridSize = {
    width: bodySize.width - 2 * SPACING.lg,
    height: bodySize.height - SPACING.md - (isWide ? 0 : controlsSize.height + SPACING.sm),
  };

  return (
    <SplitView panel={panel}>
      <ScrollBody onLayout={onBodyLayout} contentStyle={styles.body}>
        {!isWide && controls}
        {isShort && notices}
        <FrameGrid
          selection={selection}
          frameIndices={page.frameIndices}
          size={gridSize}
          source={source}
          byteOrder={review.byteOrder}
          region={review.region}
          isLocked={isLocked}
          onOpen={openCompare}
          onToggle={toggleFrame}
          onShowAll={() => setFilter('all')}
        />
      </ScrollBody>
      {!isShort && pageControls}
    </SplitView>
  );
}

const styles = StyleSheet.create({
  body: { maxWidth: '100%', gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: 0 },
  controls: { gap: SPACING.sm },
  tabletControls: { gap: SPACING.lg },
});
