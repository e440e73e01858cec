import { StyleSheet, View } from 'react-native';
import { getCenterRegion, getFullRegion } from '../../core/region/region';
import { useServices, useToastStore } from '../../hooks/useAppState';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLayout } from '../../hooks/useLayout';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { Button } from '../ui';

const MIN_PANEL_WIDTH_FOR_ICONS = 360;

export function RegionPresets({ source, settings, onSelect }) {
  const { frameAnalysis } = useServices();
  const { isNarrow, isWide, panelWidth } = useLayout();
  const hasIcons = !isNarrow && (!isWide || panelWidth >= MIN_PANEL_WIDTH_FOR_ICONS);
  const showToast = useToastStore(state => state.showToast);
  const [fitTarget, isFitting] = useExclusiveAction(async () => {
    const { outcome, region } = await frameAnalysis.findTargetRegion(source, settings);
    if (outcome === 'found') {
      onSelect(region);
    } else {
      showToast(text.settings.fitOutcomes[outcome], 'accent');
    }
  });

  const presets = [
    {
      title: text.settings.fullFrame,
      icon: 'expand-outline',
      onPress: () => onSelect(getFullRegion(source)),
    },
    {
      title: text.settings.center,
      icon: 'locate-outline',
      onPress: () => onSelect(getCenterRegion(source)),
    },
    {
      title: text.settings.fitTarget,
      icon: 'planet-outline',
      isBusy: isFitting,
      onPress: fitTarget,
    },
  ];
  return (
    <View style={styles.presets}>
      {presets.map(({ icon, ...preset }) => (
        <Button
          key={preset.title}
          {...preset}
          icon={hasIcons ? icon : undefined}
          variant="secondary"
          isCompact
          style={styles.preset}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  preset: { flexGrow: 1 },
});
