import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { text } from '../../i18n';
import { COLORS, RADIUS, SPACING } from '../../theme';
import { AppMark, IconButton, Text } from '../ui';

/** `children` are the actions at the trailing edge. */
export function Header({ title, subtitle, hasBackButton = true, children }) {
  const goBack = useGoBack();
  return (
    <View style={[styles.header, hasBackButton && styles.withBackButton]}>
      {hasBackButton && <IconButton icon="arrow-back" label={text.common.back} onPress={goBack} />}
      <View style={styles.accentBar} />
      <View style={styles.titles}>
        <Text role="heading" size="heading" weight="bold" numberOfLines={1}>
          {title}
        </Text>
        {subtitle && (
          <Text size="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function BrandHeader({ children }) {
  return (
    <View style={styles.header}>
      <AppMark size={30} />
      <Text role="heading" size="title" weight="bold" style={styles.titles}>
        {text.appName}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.surfaceRaised,
  },
  withBackButton: { paddingLeft: SPACING.xs },
  accentBar: { width: 3, height: 20, borderRadius: RADIUS.pill, backgroundColor: COLORS.accent },
  titles: { flex: 1, marginHorizontal: SPACING.md },
});
