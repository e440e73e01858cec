import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useAppState';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLayout } from '../../hooks/useLayout';
import { usePaidFeatures } from '../../hooks/usePaidFeatures';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { formatPercent } from '../../utils/format';
import { Footer } from '../layout';
import { Button, Notice, ProgressBar, Text } from '../ui';

export function BuildFooter({ isBlocked, problem, onBuild }) {
  const { isLocked } = usePaidFeatures();
  return (
    <Footer hasDivider>
      {problem && <Notice tone="danger" message={problem} />}
      <Button
        title={text.export.build}
        isLocked={isLocked}
        disabled={isBlocked}
        onPress={onBuild}
      />
    </Footer>
  );
}

export function ProgressFooter({ progress, onCancel }) {
  const { step, fraction } = progress ?? { step: 'frames', fraction: 0 };
  return (
    <Footer isRow hasDivider>
      <View style={styles.progress}>
        <View style={styles.progressLabels}>
          <Text size="detail" color="textSecondary" style={styles.step}>
            {text.export.steps[step]}
          </Text>
          <Text size="detail" weight="bold" color="accent" isNumeric>
            {formatPercent(fraction)}
          </Text>
        </View>
        <ProgressBar fraction={fraction} label={text.export.progress} height={6} />
      </View>
      <Button title={text.common.cancel} variant="secondary" onPress={onCancel} />
    </Footer>
  );
}

export function ShareFooter({ reviewId }) {
  const navigation = useNavigation();
  const { exports } = useServices();
  const { isNarrow, isShort } = useLayout();
  const [shareZip] = useExclusiveAction(anchor => exports.shareZip(reviewId, anchor));
  const [previewPdf] = useExclusiveAction(async () =>
    navigation.navigate('Report', { reviewId, path: await exports.getReportPath(reviewId) }),
  );
  return (
    <Footer isRow hasDivider>
      <Button
        title={text.export.previewPdf}
        variant="secondary"
        onPress={previewPdf}
        style={styles.action}
      />
      <Button
        title={text.export.shareZip}
        icon={isNarrow || isShort ? undefined : 'share-outline'}
        onPress={shareZip}
        style={styles.action}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, justifyContent: 'center', gap: SPACING.sm, marginRight: SPACING.sm },
  progressLabels: { flexDirection: 'row', gap: SPACING.sm },
  step: { flex: 1 },
  action: { flexGrow: 1, flexShrink: 1 },
});
