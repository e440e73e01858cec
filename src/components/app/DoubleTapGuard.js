import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTapStore } from '../../hooks/useAppState';

const BLOCK_DURATION = 320;
const BLOCKED_AREA_SIDE = 64;

/**
 * When a tap replaces the controls under the finger, briefly covers that spot. Otherwise a double
 * tap on Analyze would press Cancel, and one on Compare would drop a frame.
 */
export function DoubleTapGuard({ children }) {
  const { blockedPoint, recordTouch, unblockTaps } = useTapStore(state => state);

  useEffect(() => {
    const timeoutId = blockedPoint && setTimeout(unblockTaps, BLOCK_DURATION);
    return () => clearTimeout(timeoutId);
  }, [blockedPoint, unblockTaps]);

  function observeTouch({ nativeEvent }) {
    recordTouch({ x: nativeEvent.pageX, y: nativeEvent.pageY });
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={observeTouch} style={styles.root}>
      {children}
      {blockedPoint && (
        <View
          collapsable={false}
          style={[styles.blockedArea, { left: blockedPoint.x, top: blockedPoint.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  blockedArea: {
    position: 'absolute',
    width: BLOCKED_AREA_SIDE,
    height: BLOCKED_AREA_SIDE,
    margin: -BLOCKED_AREA_SIDE / 2,
  },
});
