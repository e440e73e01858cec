import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { IntegerField } from './IntegerField';

/** Above this text scale, four digits no longer fit a quarter of the row. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

export function RegionFields({ texts, errors, onEdit }) {
  const { fontScale } = useLayout();
  const fieldStyle = fontScale > MAX_SINGLE_ROW_FONT_SCALE ? styles.halfField : styles.field;
  return (
    <View style={styles.fields}>
      {Object.entries(text.settings.fields).map(([name, title]) => (
        <IntegerField
          key={name}
          title={title}
          value={texts[name]}
          error={errors[name]}
          onChangeText={fieldText => onEdit(name, fieldText)}
          style={fieldStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flex: 1 },
  halfField: { flexGrow: 1, width: '40%' },
});
