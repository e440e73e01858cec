import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACING } from '../../theme';

export function Card({ style, ...viewProps }) {
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children, style }) {
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: COLORS.surface, borderRadius: RADIUS.lg, overflow: 'hidden' },
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: COLORS.surfaceRaised },
});
