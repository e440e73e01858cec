import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToastStore } from '../../hooks/useAppState';
import { COLORS, RADIUS, SPACING, TRANSITION_DURATION } from '../../theme';
import { Icon, Text } from '../ui';

const TOAST_DURATION = 3000;
/** Keeps the toast above a footer of two buttons. */
const FOOTER_CLEARANCE = 132;

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);
  const hideToast = useToastStore(state => state.hideToast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timeoutId = setTimeout(hideToast, TOAST_DURATION);
    return () => clearTimeout(timeoutId);
  }, [toast, hideToast]);

  return (
    <View style={[styles.host, { bottom: insets.bottom + FOOTER_CLEARANCE }]}>
      {toast && (
        <Animated.View
          entering={FadeIn.duration(TRANSITION_DURATION)}
          exiting={FadeOut.duration(TRANSITION_DURATION)}
          style={styles.toast}
        >
          <Icon
            name={toast.tone === 'success' ? 'checkmark-circle' : 'information-circle'}
            size={18}
            color={toast.tone}
          />
          <Text size="detail" weight="medium" style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: COLORS.chartBar,
    backgroundColor: COLORS.surfaceRaised,
  },
  message: { flexShrink: 1 },
});
