import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTapStore } from '../../hooks/useAppState';

const SHIELD_DURATION = 320;
const SHIELD_SIDE = 64;

/**
 * When a tap replaces the controls under the finger, briefly covers that spot. Otherwise a double
 * tap on Analyze would press Cancel, and one on Compare would drop a frame.
 */
export function DoubleTapGuard({ children }) {
  const { shieldedPoint, recordTouch, lowerShield } = useTapStore(state => state);

  useEffect(() => {
    const timeoutId = shieldedPoint && setTimeout(lowerShield, SHIELD_DURATION);
    return () => clearTimeout(timeoutId);
  }, [shieldedPoint, lowerShield]);

  function observeTouch({ nativeEvent }) {
    recordTouch({ x: nativeEvent.pageX, y: nativeEvent.pageY });
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={observeTouch} style={styles.root}>
      {children}
      {shieldedPoint && (
        <View
          collapsable={false}
          style={[styles.shield, { left: shieldedPoint.x, top: shieldedPoint.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  shield: {
    position: 'absolute',
    width: SHIELD_SIDE,
    height: SHIELD_SIDE,
    margin: -SHIELD_SIDE / 2,
  },
});
