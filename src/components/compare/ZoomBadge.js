import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { text } from '../../i18n';
import { COLORS, RADIUS, SPACING } from '../../theme';
import { Text } from '../ui';

export function ZoomBadge({ viewport }) {
  const [percent, setPercent] = useState(100);
  useAnimatedReaction(
    () => Math.round(viewport.get().scale * 100),
    (nextPercent, previousPercent) => {
      if (nextPercent !== previousPercent) {
        scheduleOnRN(setPercent, nextPercent);
      }
    },
  );
  return (
    <View style={styles.badge}>
      <Text size="detail" weight="semibold" isNumeric aria-label={text.compare.zoom(percent)}>
        {`${percent}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    marginRight: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.surfaceRaised,
  },
});
