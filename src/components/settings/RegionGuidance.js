import { StyleSheet, View } from 'react-native';
import { getFullRegion } from '../../core/region/region';
import { isRegionTooSmall } from '../../core/scoring/regionQuality';
import { getGridSize } from '../../core/scoring/score';
import { useRegionQuality } from '../../hooks/useRegionQuality';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { Icon, Text } from '../ui';

const STATUS_ICONS = {
  measuring: { name: 'grid-outline', color: 'textMuted' },
  good: { name: 'checkmark-circle', color: 'success' },
};
const WARNING_ICON = { name: 'warning', color: 'accent' };

export function RegionGuidance({ source, settings, frameIndex }) {
  const quality = useRegionQuality(source, settings, frameIndex);
  const status = isRegionTooSmall(getFullRegion(source)) ? 'smallFrame' : quality;
  return (
    <View style={styles.guidance}>
      <Icon size={16} {...(STATUS_ICONS[status] ?? WARNING_ICON)} />
      <Text
        size="caption"
        color="textSecondary"
        accessibilityLiveRegion="polite"
        style={styles.message}
      >
        {text.settings.guidance[status](getGridSize(settings.region))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for two lines, so that the controls below stay put during a drag.
  guidance: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});
