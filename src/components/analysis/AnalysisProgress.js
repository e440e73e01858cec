import { StyleSheet, View } from 'react-native';
import { isFullRegion } from '../../core/region/region';
import { useLayout } from '../../hooks/useLayout';
import { PICTURE_SIDE } from '../../hooks/usePreview';
import { text } from '../../i18n';
import { COLORS, RADIUS, SPACING } from '../../theme';
import { formatCount, formatPercent } from '../../utils/format';
import { clamp } from '../../utils/math';
import { FramePicture } from '../frames/FramePicture';
import { ProgressBar, Text } from '../ui';

export function AnalysisProgress({ source, settings: { region, byteOrder }, doneCount }) {
  const { isShort } = useLayout();
  const fraction = doneCount / source.frameCount;
  const aspectRatio = clamp(region.w / region.h, 1, 2);
  return (
    <View style={[styles.content, isShort && styles.shortContent]}>
      <FramePicture
        request={{ source, byteOrder, frameIndex: 0, region, maxSide: PICTURE_SIDE }}
        style={[styles.picture, isShort ? styles.shortPicture : { aspectRatio }]}
      />
      <View style={[styles.status, isShort && styles.shortStatus]}>
        <View style={styles.counts}>
          <Text color="textSecondary" style={styles.frames}>
            <Text size="display" weight="bold" isNumeric>
              {formatCount(doneCount)}
            </Text>
            {text.analysis.ofFrames(source.frameCount)}
          </Text>
          <Text weight="bold" color="accent" isNumeric>
            {formatPercent(fraction)}
          </Text>
        </View>
        <ProgressBar fraction={fraction} label={text.analysis.progress} height={8} />
        <Text size="detail" color="textSecondary">
          {isFullRegion(region, source)
            ? text.analysis.measuringFrame
            : text.analysis.measuringRegion(region)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.lg,
  },
  shortContent: { maxWidth: 760, flexDirection: 'row' },
  picture: {
    flexShrink: 1,
    minWidth: '40%',
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: COLORS.surfaceRaised,
  },
  shortPicture: { flex: 2 },
  status: { gap: SPACING.md },
  shortStatus: { flex: 3, justifyContent: 'center' },
  counts: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  frames: { flex: 1, lineHeight: 32 },
});
