import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { Text } from '../ui';
import { IntegerField } from './IntegerField';

/** Above this text scale, four digits no longer fit a quarter of the row. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

/** A field is too narrow for its message, so the messages take the full width under the row. */
export function RegionFields({ texts, errors, onEdit }) {
  const { fontScale } = useLayout();
  const fieldStyle = fontScale > MAX_SINGLE_ROW_FONT_SCALE ? styles.halfField : styles.field;
  const fields = Object.entries(text.settings.fields);
  const messages = fields
    .filter(([name]) => errors[name])
    .map(([name, title]) => `${title}: ${text.settings.range(errors[name])}`);
  return (
    <View style={styles.fields}>
      {fields.map(([name, title]) => (
        <IntegerField
          key={name}
          title={title}
          value={texts[name]}
          error={errors[name]}
          showsError={false}
          onChangeText={fieldText => onEdit(name, fieldText)}
          style={fieldStyle}
        />
      ))}
      {messages.length > 0 && (
        <Text role="alert" size="caption" color="danger" style={styles.messages}>
          {messages.join('\n')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
  field: { flexGrow: 1, width: '20%' },
  halfField: { flexGrow: 1, width: '40%' },
  // As tall as the guidance that it replaces, so that the controls below stay put.
  messages: { width: '100%', minHeight: 36 },
});
