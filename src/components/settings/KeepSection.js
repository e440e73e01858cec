import { StyleSheet, View } from 'react-native';
import { MAX_KEEP_PERCENT, MIN_KEEP_PERCENT } from '../../constants/limits';
import { computeKeepCount } from '../../core/scoring/selection';
import { useLayout } from '../../hooks/useLayout';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { Card, Section, Slider, Text } from '../ui';
import { IntegerField } from './IntegerField';

const FIELD_WIDTH = 84;

export function KeepSection({ source, form }) {
  const { fontScale } = useLayout();
  const { keepPercent } = form.settings;
  const keepCount = computeKeepCount(source.frameCount, keepPercent);
  return (
    <Section title={text.settings.keep}>
      <Card style={styles.card}>
        <View style={styles.slider}>
          <Text weight="medium" style={styles.count}>
            {text.settings.keepCount(keepCount, source.frameCount)}
          </Text>
          <Slider
            label={text.settings.keepSlider}
            value={keepPercent}
            valueText={`${keepPercent}%`}
            min={MIN_KEEP_PERCENT}
            max={MAX_KEEP_PERCENT}
            onChange={value => form.editKeepPercent(String(value))}
          />
        </View>
        <IntegerField
          title={text.settings.keepField}
          label={text.settings.keepPercent}
          value={form.keepPercentText}
          error={form.errors.keepPercent}
          onChangeText={form.editKeepPercent}
          style={{ width: FIELD_WIDTH * fontScale }}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  slider: { flex: 1 },
  count: { marginLeft: SPACING.md },
});
