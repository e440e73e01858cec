import { useEffect } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { COLORS, RADIUS, SPACING, TRANSITION_DURATION } from '../../theme';
import { IconTile } from './Icon';
import { Text } from './Text';

const SWIPE_DISMISS_DISTANCE = 32;
const MIN_HEIGHT_FOR_GRAPHIC = 600;
const MAX_LARGE_TITLE_LENGTH = 36;

function useAndroidBackButton(onPress) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress?.();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

/**
 * A bottom sheet on phones and a centered dialog on tablets. It is drawn in the app's own view tree,
 * because iOS cannot present a share sheet while a native modal is closing.
 * Without `onDismiss` the user cannot close it; with `holdsInput`, a stray tap or swipe cannot.
 */
export function Sheet({ onDismiss, holdsInput = false, children }) {
  const insets = useSafeAreaInsets();
  const { isTablet: isDialog, isShort } = useLayout();
  const onLightDismiss = holdsInput ? undefined : onDismiss;
  useAndroidBackButton(onDismiss);
  useEffect(() => {
    if (!holdsInput) {
      Keyboard.dismiss();
    }
  }, [holdsInput]);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationY }) => translationY > SWIPE_DISMISS_DISTANCE && onLightDismiss?.());

  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION)}
      exiting={onDismiss && FadeOut.duration(TRANSITION_DURATION)}
      style={styles.scrim}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onLightDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.area, isDialog && styles.dialogArea, { marginTop: insets.top }]}>
          <Animated.View
            role="dialog"
            aria-modal
            onAccessibilityEscape={onDismiss}
            entering={FadeInDown.duration(TRANSITION_DURATION)}
            style={[styles.panel, isDialog && styles.dialogPanel, isShort && styles.shortPanel]}
          >
            <GestureDetector gesture={swipe}>
              <View style={styles.handleArea}>
                {onLightDismiss && !isDialog && <View style={styles.handle} />}
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: Math.max(isDialog ? 0 : insets.bottom, SPACING.xl) },
              ]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** `graphic` replaces the icon. A low window has room for neither. */
export function SheetHeading({ icon, tone, graphic, title, message }) {
  const { height } = useLayout();
  const titleSize = title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <View style={styles.heading}>
      {height >= MIN_HEIGHT_FOR_GRAPHIC &&
        (graphic ?? (icon && <IconTile name={icon} tone={tone} size={56} />))}
      <Text role="heading" size={titleSize} weight="bold" align="center" style={styles.headingText}>
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" align="center" style={styles.headingText}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: COLORS.scrim },
  keyboardArea: { flex: 1 },
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: SPACING.sm,
    pointerEvents: 'box-none',
  },
  dialogArea: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 460,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: COLORS.surface,
  },
  dialogPanel: { borderRadius: RADIUS.xl },
  shortPanel: { maxWidth: 640 },
  handleArea: { height: SPACING.xxl, alignItems: 'center', paddingTop: SPACING.sm },
  handle: { width: 40, height: 4, borderRadius: RADIUS.pill, backgroundColor: COLORS.chartBar },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  heading: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  headingText: { alignSelf: 'stretch' },
});
