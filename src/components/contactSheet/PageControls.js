import { StyleSheet, View } from 'react-native';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { IconButton, Text } from '../ui';

export function PageControls({ page: { pageIndex, pageCount }, onPageChange }) {
  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-back"
        size={18}
        isFilled
        label={text.contactSheet.previousPage}
        disabled={pageIndex === 0}
        onPress={() => onPageChange(pageIndex - 1)}
      />
      <Text
        size="detail"
        weight="medium"
        color="textSecondary"
        isNumeric
        accessibilityLiveRegion="polite"
      >
        {text.contactSheet.page(pageIndex + 1, pageCount)}
      </Text>
      <IconButton
        icon="chevron-forward"
        size={18}
        isFilled
        label={text.contactSheet.nextPage}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onPageChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
