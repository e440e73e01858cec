import { StyleSheet, View } from 'react-native';
import { version } from '../../package.json';
import { Columns, Header, Screen, ScrollBody } from '../components/layout';
import { PurchaseSection } from '../components/purchase/PurchaseSection';
import { AppMark, Icon, ListCard, ListRow, Section, Text, ValueRow } from '../components/ui';
import { text } from '../i18n';
import { SPACING } from '../theme';

export function AboutScreen({ navigation }) {
  const labels = text.about;
  return (
    <Screen>
      <Header title={labels.title} />
      <ScrollBody>
        <View style={styles.identity}>
          <AppMark size={64} />
          <Text size="title" weight="bold">
            {text.appName}
          </Text>
          <Text size="detail" color="textSecondary" align="center">
            {labels.tagline}
          </Text>
          <Text size="caption" color="textMuted">
            {labels.version(version)}
          </Text>
        </View>
        <Columns>
          <Section title={labels.guide}>
            <ListCard>
              {labels.topics.map(({ icon, title, body }) => (
                <View key={title} style={styles.topic}>
                  <View style={styles.topicTitle}>
                    <Icon name={icon} size={18} color="accent" />
                    <Text role="heading" weight="semibold" style={styles.topicTitleText}>
                      {title}
                    </Text>
                  </View>
                  <Text size="detail" color="textSecondary">
                    {body}
                  </Text>
                </View>
              ))}
            </ListCard>
          </Section>
          <>
            <PurchaseSection />
            <Section title={labels.limitsTitle}>
              <ListCard>
                {labels.limits.map(([label, value]) => (
                  <ValueRow key={label} label={label} value={value} />
                ))}
              </ListCard>
            </Section>
            <ListCard>
              <ListRow
                icon="code-slash-outline"
                title={labels.licenses}
                detail={labels.licensesDetail}
                onPress={() => navigation.navigate('Licenses')}
              />
            </ListCard>
          </>
        </Columns>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs + 2, padding: SPACING.sm },
  topic: { gap: SPACING.xs + 2, padding: SPACING.lg },
  topicTitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  topicTitleText: { flex: 1 },
});
