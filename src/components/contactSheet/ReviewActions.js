import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { isFullRegion } from '../../core/region/region';
import { useLayout } from '../../hooks/useLayout';
import { text } from '../../i18n';
import { SPACING, TOUCH_TARGET } from '../../theme';
import { Footer } from '../layout';
import { Button, Icon, ListCard, ListRow, Text, Touchable } from '../ui';

function useActions({ review, source, isLocked, onCompare }) {
  const navigation = useNavigation();
  const labels = text.contactSheet;
  const region = isFullRegion(review.region, source) ? null : review.region;
  return [
    {
      title: labels.settings,
      detail: labels.settingsDetail(review.keepPercent, region),
      icon: 'options-outline',
      onPress: () => navigation.navigate('Settings', { reviewId: review.id }),
    },
    {
      title: labels.compare,
      detail: labels.compareDetail,
      icon: 'git-compare-outline',
      isLocked,
      onPress: onCompare,
    },
    {
      title: labels.notes,
      detail: review.notes.trim().replace(/\s+/g, ' ') || labels.notesDetail,
      icon: 'create-outline',
      onPress: () => navigation.navigate('Notes', { reviewId: review.id }),
    },
  ];
}

export function ReviewActionList(props) {
  return (
    <ListCard>
      {useActions(props).map(action => (
        <ListRow key={action.title} {...action} />
      ))}
    </ListCard>
  );
}

function ToolbarButton({ title, icon, isLocked, onPress }) {
  return (
    <Touchable
      label={title}
      accessibilityHint={isLocked ? text.common.lockedHint : undefined}
      onPress={onPress}
      style={styles.toolbarButton}
    >
      <View>
        <Icon name={icon} size={22} color="textSecondary" />
        {isLocked && (
          <View style={styles.lock}>
            <Icon name="lock-closed" size={11} color="accent" />
          </View>
        )}
      </View>
      <Text size="micro" weight="medium" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    </Touchable>
  );
}

/** The Export button, after the other actions unless ReviewActionList shows them. */
export function ReviewToolbar({ hasActions, ...props }) {
  const navigation = useNavigation();
  const { isNarrow, isWide } = useLayout();
  const actions = useActions(props);
  return (
    <Footer isRow hasDivider={hasActions}>
      {hasActions && actions.map(action => <ToolbarButton key={action.title} {...action} />)}
      <Button
        title={text.contactSheet.export}
        icon={hasActions && (isNarrow || isWide) ? undefined : 'share-outline'}
        onPress={() => navigation.navigate('Export', { reviewId: props.review.id })}
        style={styles.exportButton}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  toolbarButton: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  lock: { position: 'absolute', top: -2, right: -SPACING.md },
  exportButton: { flexGrow: 4 },
});
