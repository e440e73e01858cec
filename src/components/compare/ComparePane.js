import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { panViewport } from '../../core/region/viewport';
import { useLayout } from '../../hooks/useLayout';
import { addZoomGestures } from '../../hooks/useViewport';
import { text } from '../../i18n';
import { COLORS, RADIUS, SPACING } from '../../theme';
import { formatPercent } from '../../utils/format';
import { ProjectedBox, clipToStage } from '../frames/ProjectedBox';
import { ZoomedFrame } from '../frames/ZoomedFrame';
import { Text } from '../ui';

/** Both panes share one `viewport`, so a gesture on either moves both. */
export function ComparePane({ title, frameResult, preview, region, viewport, stage, onLayout }) {
  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        viewport.set(panViewport(viewport.get(), changeX, changeY, stage));
      });
    return addZoomGestures(pan, viewport, stage);
  }, [viewport, stage]);

  const liveRegion = useSharedValue(region);

  const { isNarrow } = useLayout();
  const { index, rank, relative } = frameResult;
  return (
    <View style={styles.pane}>
      <View accessible style={styles.caption}>
        <View style={styles.captionLine}>
          <Text size="caption" color="textMuted" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {!isNarrow && (
            <Text size="caption" color="textMuted" numberOfLines={1}>
              {text.compare.paneRank(rank)}
            </Text>
          )}
        </View>
        <View style={styles.captionLine}>
          <Text size="heading" weight="bold">
            {text.common.frameNumber(index)}
          </Text>
          <Text size="heading" weight="bold" color={rank === 1 ? 'accent' : 'textSecondary'}>
            {formatPercent(relative)}
          </Text>
        </View>
      </View>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={title} onLayout={onLayout} style={styles.picture}>
          <ZoomedFrame preview={preview} frame={stage.frame} viewport={viewport} />
          <ProjectedBox
            testID="region-outline"
            liveRegion={liveRegion}
            viewport={viewport}
            stage={stage}
            getBox={clipToStage}
            style={styles.outline}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, borderRadius: RADIUS.lg, backgroundColor: COLORS.surface, overflow: 'hidden' },
  caption: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  captionLine: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
  title: { flexShrink: 1 },
  picture: { flex: 1, backgroundColor: COLORS.frameBackground, overflow: 'hidden' },
  outline: { borderWidth: 1, borderColor: COLORS.accent },
});
