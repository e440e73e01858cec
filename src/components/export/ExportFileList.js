import { StyleSheet, View } from 'react-native';
import { EXPORT_FILES } from '../../constants/exportFiles';
import { text } from '../../i18n';
import { SPACING, TOUCH_TARGET } from '../../theme';
import { formatBytes } from '../../utils/format';
import { Icon, IconButton, ListCard, Section, Text } from '../ui';

const FILE_ICONS = {
  ser: 'film-outline',
  bestFrame: 'image-outline',
  contact: 'grid-outline',
  report: 'document-text-outline',
  decisions: 'list-outline',
  review: 'code-slash-outline',
  readme: 'reader-outline',
  manifest: 'shield-checkmark-outline',
};

/** Before a build, when `exportRecord` is null, only the SER's size is known. */
export function ExportFileList({ exportRecord, serSize, onShare }) {
  const descriptions = { ...text.export.fileDetails, ser: text.export.exactSize(serSize) };
  return (
    <Section title={text.export.files} detail={exportRecord && formatBytes(exportRecord.zipBytes)}>
      <ListCard>
        {Object.entries(EXPORT_FILES).map(([fileKey, { name }]) => {
          const builtFile = exportRecord?.files.find(file => file.name === name);
          return (
            <View key={name} style={[styles.row, builtFile && styles.builtRow]}>
              <Icon name={FILE_ICONS[fileKey]} size={18} color="textMuted" />
              <View style={styles.labels}>
                <Text size="detail" weight="medium">
                  {name}
                </Text>
                <Text size="caption" color="textMuted">
                  {builtFile ? formatBytes(builtFile.bytes) : descriptions[fileKey]}
                </Text>
              </View>
              {builtFile && (
                <IconButton
                  icon="share-outline"
                  size={20}
                  color="accent"
                  label={text.export.shareFile(name)}
                  onPress={anchor => onShare(name, anchor)}
                  style={styles.shareButton}
                />
              )}
            </View>
          );
        })}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  builtRow: { paddingRight: SPACING.xs },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  shareButton: { marginLeft: -SPACING.sm },
});
