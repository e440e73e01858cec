import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACING, TINTS, TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  accent: 'information-circle',
  danger: 'alert-circle',
  success: 'checkmark-circle',
};

/** A compact message, with an optional action. `children` follow the action. */
export function Notice({ tone = 'accent', message, actionTitle, onAction, children }) {
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: TINTS[tone] }]}>
      <Icon name={TONE_ICONS[tone]} size={16} color={tone} />
      <Text role="alert" size="caption" weight="medium" style={styles.message}>
        {message}
      </Text>
      {actionTitle && (
        <Touchable label={actionTitle} onPress={onAction} style={styles.action}>
          <Text size="caption" weight="bold" color={tone}>
            {actionTitle}
          </Text>
        </Touchable>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
