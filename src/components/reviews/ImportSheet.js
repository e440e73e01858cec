import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { text } from '../../i18n';
import { COLORS, SPACING } from '../../theme';
import { ProgressBar, Sheet, SheetHeading, Text } from '../ui';

/** Shows the `activity` of useImport. The system's copy reports no progress. */
export function ImportSheet({ activity }) {
  const { pickedDocument, fraction } = activity;
  if (!pickedDocument) {
    const { generating, generatingDetail } = text.reviews;
    return (
      <Sheet>
        <SheetHeading icon="moon-outline" title={generating} message={generatingDetail} />
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} label={generating} height={6} />
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet>
      <SheetHeading
        icon="download-outline"
        title={text.reviews.copying}
        message={text.reviews.copyingDetail}
      />
      <View style={[styles.progress, styles.file]}>
        <ActivityIndicator color={COLORS.accent} aria-label={text.reviews.copying} />
        <Text size="detail" numberOfLines={1} ellipsizeMode="middle" style={styles.fileName}>
          {text.common.fileSummary(pickedDocument.name, pickedDocument.sizeBytes)}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: SPACING.md },
  file: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  fileName: { flexShrink: 1 },
});
