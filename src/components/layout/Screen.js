import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { COLORS, SPACING } from '../../theme';

const MAX_CONTENT_WIDTH = 1100;

/** Keeps a screen clear of the status bar, the home indicator and any cutout. */
export function Screen(viewProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return <View style={[styles.screen, padding]} {...viewProps} />;
}

export function ScrollBody({ as: Scroller = ScrollView, contentStyle, ...scrollProps }) {
  return (
    <Scroller
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.fill}
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollProps}
    />
  );
}

/** Places its children side by side on a wide window, and stacks them otherwise. */
export function Columns({ children }) {
  const { isWide } = useLayout();
  return (
    <View style={[styles.columns, isWide && styles.wideColumns]}>
      {children.map((child, index) => (
        <View key={index} style={[styles.columns, isWide && styles.fill]}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** The main area and its controls: a side panel on a wide window, and below it otherwise. */
export function SplitView({ panel, children }) {
  const { isWide, panelWidth } = useLayout();
  return (
    <View style={[styles.fill, isWide && styles.row]}>
      <View style={styles.fill}>{children}</View>
      <View style={isWide && [styles.sidePanel, { width: panelWidth }]}>{panel}</View>
    </View>
  );
}

/** A `picture` with its details and `footer`: in a side panel in landscape, and stacked otherwise. */
export function DetailView({ picture, footer, children }) {
  const { isLandscape } = useLayout();
  const details = (
    <>
      <ScrollBody>
        {!isLandscape && picture}
        {children}
      </ScrollBody>
      {footer}
    </>
  );
  return isLandscape ? (
    <SplitView panel={details}>
      <ScrollBody>{picture}</ScrollBody>
    </SplitView>
  ) : (
    details
  );
}

/** Holds a screen's main actions under its content. */
export function Footer({ isRow = false, hasDivider = false, children }) {
  return (
    <View style={hasDivider && styles.divider}>
      <View style={[styles.footer, isRow && styles.row]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  columns: { gap: SPACING.lg },
  wideColumns: { flexDirection: 'row', gap: SPACING.xxl },
  sidePanel: { borderLeftWidth: 1, borderLeftColor: COLORS.surfaceRaised },
  divider: { borderTopWidth: 1, borderTopColor: COLORS.surfaceRaised },
  footer: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
