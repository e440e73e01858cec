import { StyleSheet, View } from 'react-native';
import { MAX_REVIEW_COUNT, MAX_SOURCE_BYTES } from '../../constants/limits';
import { computeSourceBytes } from '../../core/review/library';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { formatBytes, formatCount } from '../../utils/format';
import { Card, ProgressBar, Text } from '../ui';

const WARNING_FRACTION = 0.95;

function Quota({ title, used, limit, formatAmount }) {
  const fraction = used / limit;
  return (
    <View accessible style={styles.quota}>
      <Text size="caption" color="textMuted">
        {title}
      </Text>
      <Text size="detail" weight="semibold" style={styles.amount}>
        {text.reviews.usage(formatAmount(used), formatAmount(limit))}
      </Text>
      <ProgressBar
        fraction={Math.max(fraction, 0.02)}
        color={fraction >= WARNING_FRACTION ? 'danger' : 'accent'}
      />
    </View>
  );
}

export function StorageMeter({ library }) {
  return (
    <Card style={styles.meter}>
      <Quota
        title={text.reviews.captures}
        used={computeSourceBytes(library)}
        limit={MAX_SOURCE_BYTES}
        formatAmount={formatBytes}
      />
      <Quota
        title={text.reviews.reviews}
        used={library.reviews.length}
        limit={MAX_REVIEW_COUNT}
        formatAmount={formatCount}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: SPACING.xl, paddingBottom: SPACING.lg },
  quota: { flex: 1 },
  amount: { flexGrow: 1, marginBottom: SPACING.sm },
});
