import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { THUMBNAIL_SIDE } from '../../hooks/usePreview';
import { text } from '../../i18n';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET } from '../../theme';
import { formatPercent } from '../../utils/format';
import { FramePicture } from '../frames/FramePicture';
import { Badge, CheckMark, Icon, Text, Touchable } from '../ui';

const MIN_WIDTH_FOR_CAPTION_SIZE = 96;

/** Its props are primitives or stable references, so a toggle re-renders only the toggled cell. */
export const FrameCell = memo(function FrameCellView(props) {
  const { index, relative, rank, keep, manual, source, byteOrder, region } = props;
  const { cellWidth, pictureHeight, captionHeight, isLocked, onOpen, onToggle } = props;
  const textSize = cellWidth < MIN_WIDTH_FOR_CAPTION_SIZE ? 'micro' : 'caption';
  return (
    <View style={{ width: cellWidth }}>
      <Touchable
        label={text.contactSheet.openFrame({ index, relative, manual })}
        accessibilityHint={isLocked ? text.common.lockedHint : text.contactSheet.openFrameHint}
        onPress={() => onOpen(index)}
        style={styles.cell}
      >
        <FramePicture
          request={{ source, byteOrder, frameIndex: index, region, maxSide: THUMBNAIL_SIDE }}
          style={{ height: pictureHeight }}
        >
          <View style={styles.badges}>
            {rank === 1 && relative > 0 && (
              <Badge title={text.contactSheet.bestBadge} color="accent" />
            )}
            {manual && <Badge title={text.contactSheet.manualBadge} />}
          </View>
        </FramePicture>
        <View style={[styles.caption, { minHeight: captionHeight }]}>
          <Text size={textSize} weight="semibold" numberOfLines={1}>
            {text.common.frameNumber(index)}
          </Text>
          <Text size={textSize} weight="semibold" color={keep ? 'accent' : 'textMuted'}>
            {formatPercent(relative)}
          </Text>
        </View>
        <View style={styles.edge} />
      </Touchable>
      <Touchable
        role="checkbox"
        label={text.common.keepFrame(index)}
        accessibilityHint={isLocked ? text.common.lockedHint : undefined}
        aria-checked={keep}
        onPress={() => onToggle(index)}
        style={styles.toggle}
      >
        <CheckMark isChecked={keep} size={22} />
        {isLocked && (
          <View style={styles.lock}>
            <Icon name="lock-closed" size={8} />
          </View>
        )}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { borderRadius: RADIUS.sm, backgroundColor: COLORS.surface, overflow: 'hidden' },
  // Separates a black sky from the screen's background.
  edge: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: COLORS.edge,
  },
  badges: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    alignItems: 'flex-start',
    gap: 2,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs + 2,
  },
  toggle: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: SPACING.xs + 1,
  },
  lock: {
    position: 'absolute',
    top: 19,
    right: 2,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.background,
  },
});
