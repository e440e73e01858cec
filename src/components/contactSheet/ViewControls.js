import { StyleSheet, View } from 'react-native';
import { useBrowseStore } from '../../hooks/useAppState';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { Section, SegmentedControl } from '../ui';

export function ViewControls({ hasLabels }) {
  const { filter, order, setFilter, setOrder } = useBrowseStore(state => state);
  const labels = text.contactSheet;
  const controls = [
    { label: labels.show, options: labels.filters, value: filter, onChange: setFilter },
    { label: labels.order, options: labels.orders, value: order, onChange: setOrder },
  ];
  if (hasLabels) {
    return controls.map(control => (
      <Section key={control.label} title={control.label}>
        <SegmentedControl {...control} />
      </Section>
    ));
  }
  return (
    <View style={styles.row}>
      {controls.map(control => (
        <SegmentedControl key={control.label} {...control} style={styles.control} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  control: { flexGrow: 1 },
});
