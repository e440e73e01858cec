import { useCallback, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CONTACT_COLUMN_COUNT,
  CONTACT_FRAME_COUNT,
  CONTACT_IMAGE_SIZE,
} from '../../constants/exportFiles';
import { getOutputRegion } from '../../core/review/output';
import { THUMBNAIL_SIDE, usePreview } from '../../hooks/usePreview';
import { text } from '../../i18n';
import { COLORS } from '../../theme';
import { formatPercent } from '../../utils/format';
import { createIndices } from '../../utils/math';
import { SteadyImage } from '../frames/SteadyImage';
import { Text } from '../ui';

// Lengths in pixels of contact.png; the grid scales them to its width.
const GAP = 3;
const CAPTION_HEIGHT = 48;
const CAPTION_PADDING = 14;
const FONT_SIZE = 27;
const ROW_COUNT = CONTACT_FRAME_COUNT / CONTACT_COLUMN_COUNT;
const CELL_WIDTH =
  (CONTACT_IMAGE_SIZE.width - GAP * (CONTACT_COLUMN_COUNT - 1)) / CONTACT_COLUMN_COUNT;
const CELL_HEIGHT = (CONTACT_IMAGE_SIZE.height - GAP * (ROW_COUNT - 1)) / ROW_COUNT;

function ContactFrame({ frame, request, scale, fontSize, onLoad, onError }) {
  const { image, error } = usePreview(request);
  const reportError = useEffectEvent(() => onError?.(error));
  useEffect(() => {
    if (error) {
      reportError();
    }
  }, [error]);
  const handleLoad = useCallback(() => onLoad?.(frame.index), [onLoad, frame.index]);
  const handleError = useCallback(
    event => onError?.(new Error(event.nativeEvent.error)),
    [onError],
  );

  const labelProps = {
    weight: 'semibold',
    allowFontScaling: false,
    style: { fontSize, lineHeight: CAPTION_HEIGHT * scale },
  };
  return (
    <>
      <View style={styles.picture}>
        {image && <SteadyImage image={image} onLoad={handleLoad} onError={handleError} />}
      </View>
      <View style={[styles.caption, { paddingHorizontal: CAPTION_PADDING * scale }]}>
        <Text {...labelProps}>{text.common.frameNumber(frame.index)}</Text>
        <Text {...labelProps} color="textSecondary">
          {formatPercent(frame.relative)}
        </Text>
      </View>
    </>
  );
}

/** The labeled 3×2 grid of `frames`, as shown on the Export screen and captured as contact.png. */
export function ContactGrid({
  ref,
  review,
  source,
  frames,
  width,
  maxFontSize = FONT_SIZE,
  onLoad,
  onError,
}) {
  const scale = width / CONTACT_IMAGE_SIZE.width;
  const region = getOutputRegion(source, review);
  const { byteOrder } = review;
  const getCellStyle = position => ({
    left: (position % CONTACT_COLUMN_COUNT) * (CELL_WIDTH + GAP) * scale,
    top: Math.floor(position / CONTACT_COLUMN_COUNT) * (CELL_HEIGHT + GAP) * scale,
    width: CELL_WIDTH * scale,
    height: CELL_HEIGHT * scale,
  });
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.grid, { width, height: CONTACT_IMAGE_SIZE.height * scale }]}
    >
      {createIndices(CONTACT_FRAME_COUNT).map(position => {
        const frame = frames[position];
        return (
          <View key={position} style={[styles.cell, getCellStyle(position)]}>
            {frame && (
              <ContactFrame
                frame={frame}
                request={{
                  source,
                  byteOrder,
                  frameIndex: frame.index,
                  region,
                  maxSide: THUMBNAIL_SIDE,
                }}
                scale={scale}
                fontSize={Math.min(FONT_SIZE * scale, maxFontSize)}
                onLoad={onLoad}
                onError={onError}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { backgroundColor: COLORS.border },
  cell: { position: 'absolute', backgroundColor: COLORS.surface },
  picture: { flex: 1, backgroundColor: COLORS.frameBackground },
  caption: { flexDirection: 'row', justifyContent: 'space-between' },
});
