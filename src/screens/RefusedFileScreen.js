import { StyleSheet } from 'react-native';
import { Footer, Header, MessageView, Screen } from '../components/layout';
import { Button, Card, Text } from '../components/ui';
import { useGoBack } from '../hooks/useGoBack';
import { text } from '../i18n';
import { COLORS, SPACING } from '../theme';

export function RefusedFileScreen({ route }) {
  const { pickedDocument, failedRule } = route.params;
  const goBack = useGoBack();
  return (
    <Screen>
      <Header
        title={text.validation.title}
        subtitle={text.common.fileSummary(pickedDocument.name, pickedDocument.sizeBytes)}
      />
      <MessageView title={text.validation.refusedTitle} message={failedRule.advice}>
        <Card style={styles.rule}>
          <Text size="caption" weight="semibold" color="danger" style={styles.ruleTitle}>
            {failedRule.title.toUpperCase()}
          </Text>
          <Text selectable>{failedRule.message}</Text>
        </Card>
        <Text size="caption" color="textMuted" align="center">
          {text.validation.fileUnchanged}
        </Text>
      </MessageView>
      <Footer>
        <Button title={text.validation.discard} variant="secondary" onPress={goBack} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rule: { gap: SPACING.xs, borderWidth: 1, borderColor: COLORS.dangerBorder },
  ruleTitle: { letterSpacing: 0.8 },
});
