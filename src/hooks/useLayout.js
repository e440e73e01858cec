import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme';
import { clamp } from '../utils/math';

const MIN_TABLET_WIDTH = 700;
const MAX_SHORT_HEIGHT = 500;
const MAX_NARROW_WIDTH = 360;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= MIN_TABLET_WIDTH || width > height;
  const isShort = height < MAX_SHORT_HEIGHT;
  return {
    /** Tablets and landscape phones, which put controls in a side panel. */
    isWide,
    isLandscape: width > height,
    isShort,
    isTablet: isWide && !isShort,
    /** Too little width, at the user's text size, for an icon beside every label. */
    isNarrow: width / fontScale < MAX_NARROW_WIDTH,
    panelWidth: clamp(Math.round(width * (width > height ? 0.4 : 0.37)), 280, 380),
    fontScale: clamp(fontScale, 1, MAX_FONT_SCALE),
    width,
    height,
  };
}

/** Returns `[size, onLayout]`. The size is 0 × 0 until the view has been laid out. */
export function useMeasuredSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    // A screen that the navigator hides reports a width of 0.
    setSize(previous =>
      width === 0 || (width === previous.width && height === previous.height)
        ? previous
        : { width, height },
    );
  }, []);
  return [size, onLayout];
}
