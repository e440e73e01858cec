import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import licenses from '../../assets/licenses.json';
import { Header, Screen, ScrollBody } from '../components/layout';
import { ListCard, ListRow, Text } from '../components/ui';
import { text } from '../i18n';
import { SPACING } from '../theme';

export function LicensesScreen() {
  const [expandedName, setExpandedName] = useState(null);
  return (
    <Screen>
      <Header title={text.about.licenses} />
      <ScrollBody
        as={FlatList}
        data={licenses}
        keyExtractor={({ name }) => name}
        extraData={expandedName}
        initialNumToRender={16}
        contentStyle={styles.list}
        renderItem={({ item: { name, license, notice } }) => (
          <ListCard>
            <ListRow
              title={name}
              detail={license}
              aria-expanded={name === expandedName}
              trailingIcon={name === expandedName ? 'chevron-up' : 'chevron-down'}
              onPress={() => setExpandedName(name === expandedName ? null : name)}
            />
            {name === expandedName && (
              <Text size="caption" color="textSecondary" style={styles.notice}>
                {notice}
              </Text>
            )}
          </ListCard>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { maxWidth: 820, gap: SPACING.sm },
  notice: { padding: SPACING.lg },
});
