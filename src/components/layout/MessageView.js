import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme';
import { IconTile, Text } from '../ui';
import { ScrollBody } from './Screen';

/** A centered icon, title and explanation, for a state that fills the screen. */
export function MessageView({
  icon = 'alert-circle-outline',
  tone = 'danger',
  title,
  message,
  children,
}) {
  const { isShort } = useLayout();
  return (
    <ScrollBody contentStyle={styles.content}>
      <View style={styles.heading}>
        {!isShort && <IconTile name={icon} tone={tone} size={64} />}
        <Text role="heading" size="title" weight="bold" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 560, justifyContent: 'center' },
  heading: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  title: { marginTop: SPACING.sm },
});
