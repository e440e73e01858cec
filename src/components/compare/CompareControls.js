import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { Button, IconButton, Text } from '../ui';

/** One row on a wide window, where the panes need the width more than a side panel does. */
export function CompareControls({
  frameResult,
  adjacent,
  hint,
  onShowRegion,
  onShowFrame,
  onStep,
  onToggle,
}) {
  const { isWide, isTablet } = useLayout();
  const { index, keep } = frameResult;
  const renderStepButton = (icon, label, frameIndex) => (
    <IconButton
      icon={icon}
      size={20}
      isFilled
      label={label}
      disabled={frameIndex === null}
      onPress={() => onStep(frameIndex)}
      style={styles.stepButton}
    />
  );
  const renderZoomButton = (icon, title, onPress) => (
    <Button
      title={title}
      icon={icon}
      variant="secondary"
      isCompact
      onPress={onPress}
      style={styles.wideButton}
    />
  );
  const hintText = (
    <Text size="caption" color="textMuted" align="center">
      {hint}
    </Text>
  );

  return (
    <View style={styles.controls}>
      {isTablet && hintText}
      <View style={isWide ? styles.wideGroups : styles.groups}>
        <View style={[styles.row, isWide && styles.group]}>
          {renderZoomButton('scan-outline', text.compare.region, onShowRegion)}
          {renderZoomButton('expand-outline', text.compare.wholeFrame, onShowFrame)}
        </View>
        {!isWide && hintText}
        <View style={[styles.row, isWide && styles.group]}>
          {renderStepButton('chevron-back', text.compare.previous, adjacent.previousIndex)}
          <Button
            role="checkbox"
            label={text.common.keepFrame(index)}
            aria-checked={keep}
            title={keep ? text.compare.kept : text.compare.notKept}
            icon={keep ? 'checkmark-circle' : 'ellipse-outline'}
            variant={keep ? 'primary' : 'secondary'}
            onPress={() => onToggle(index)}
            style={styles.wideButton}
          />
          {renderStepButton('chevron-forward', text.compare.next, adjacent.nextIndex)}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  groups: { gap: SPACING.md },
  wideGroups: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xxl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  group: { flex: 1, maxWidth: 420 },
  wideButton: { flexGrow: 1 },
  stepButton: { width: 56, height: 50 },
});
