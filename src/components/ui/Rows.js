import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { text } from '../../i18n';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET } from '../../theme';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function RowText({ title, detail, color, detailLineCount }) {
  return (
    <View style={styles.rowText}>
      <Text weight="medium" color={color}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text size="caption" color="textMuted" numberOfLines={detailLineCount}>
          {detail}
        </Text>
      )}
    </View>
  );
}

/** Without `onPress`, the row only informs. `onPress` receives the row's ref, as a Button's does. */
export function ListRow({
  icon,
  tone,
  title,
  detail,
  isLocked = false,
  trailingIcon = 'chevron-forward',
  onPress,
  style,
  ...touchableProps
}) {
  const ref = useRef(null);
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <RowText
        title={title}
        detail={detail}
        color={tone === 'danger' ? tone : undefined}
        detailLineCount={2}
      />
    </>
  );
  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      ref={ref}
      label={title}
      accessibilityHint={isLocked ? text.common.lockedHint : detail}
      onPress={() => onPress(ref)}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {content}
      <Icon name={isLocked ? 'lock-closed' : trailingIcon} size={16} color="textMuted" />
    </Touchable>
  );
}

export function ValueRow({ label, value, valueColor }) {
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text color={valueColor} align="right" style={styles.rowText}>
        {value}
      </Text>
    </View>
  );
}

export function SwitchRow({ title, detail, isOn, disabled, onChange }) {
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={detail}
      aria-checked={isOn}
      // The row stays opaque when disabled, because its detail gives the reason.
      dimsWhenDisabled={false}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowText title={title} detail={detail} color={disabled ? 'textMuted' : undefined} />
      <View style={[styles.track, isOn && styles.trackOn, disabled && styles.trackDisabled]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md - 2,
  },
  rowText: { flex: 1 },
  track: {
    width: 48,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.chartBar,
    alignItems: 'flex-start',
  },
  trackOn: { backgroundColor: COLORS.accent, alignItems: 'flex-end' },
  trackDisabled: { opacity: 0.35 },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: COLORS.textPrimary },
});
