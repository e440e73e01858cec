import { StyleSheet, View } from 'react-native';
import { getFullRegion, isFullRegion } from '../../core/region/region';
import { getFrameResult } from '../../core/scoring/selection';
import { useComparison } from '../../hooks/useComparison';
import { useFrameToggle } from '../../hooks/useFrameToggle';
import { useMeasuredSize } from '../../hooks/useLayout';
import { useViewport } from '../../hooks/useViewport';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { Header } from '../layout';
import { CompareControls } from './CompareControls';
import { ComparePane } from './ComparePane';
import { ZoomBadge } from './ZoomBadge';

function getHint(frameCount, chosen) {
  if (frameCount === 1) {
    return text.compare.onlyFrameHint;
  }
  return chosen.rank === 1 ? text.compare.bestHint : text.compare.hint;
}

export function Comparison({ review, source, selection, initialIndex }) {
  const comparison = useComparison({ review, source, selection, initialIndex });
  const toggleFrame = useFrameToggle(review.id);
  const [size, onLayout] = useMeasuredSize();
  const { region } = review;
  const { viewport, stage, showRegion, showInitialView } = useViewport({
    frame: source,
    size,
    padding: 0,
    initialRegion: region,
    isInitiallyFilled: isFullRegion(region, source),
  });
  const chosen = getFrameResult(selection, comparison.chosenIndex);
  const paneProps = { region, viewport, stage };

  return (
    <>
      <Header
        title={text.compare.title}
        subtitle={text.compare.rank(chosen.rank, source.frameCount)}
      >
        <ZoomBadge viewport={viewport} />
      </Header>
      <View style={styles.panes}>
        <ComparePane
          title={text.compare.chosen}
          frameResult={chosen}
          preview={comparison.chosenPreview}
          onLayout={onLayout}
          {...paneProps}
        />
        <ComparePane
          title={text.compare.best}
          frameResult={getFrameResult(selection, review.bestFrameIndex)}
          preview={comparison.bestPreview}
          {...paneProps}
        />
      </View>
      <CompareControls
        frameResult={chosen}
        adjacent={comparison.adjacent}
        hint={getHint(source.frameCount, chosen)}
        onShowRegion={showInitialView}
        onShowFrame={() => showRegion(getFullRegion(source))}
        onStep={comparison.stepTo}
        onToggle={toggleFrame}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
  },
});
