import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Header, Screen } from '../components/layout';
import { Icon, Notice, Text, ThemedInput } from '../components/ui';
import { MAX_NOTES_LENGTH } from '../constants/limits';
import { useNotesDraft } from '../hooks/useNotesDraft';
import { useReview } from '../hooks/useReview';
import { describeError, text } from '../i18n';
import { COLORS, RADIUS, SPACING, TYPE_SCALE } from '../theme';

const STATUS_ICONS = {
  saved: { name: 'checkmark-circle', color: 'success' },
  saving: { name: 'ellipsis-horizontal-circle', color: 'textMuted' },
  failed: { name: 'alert-circle', color: 'danger' },
};

export function NotesScreen({ route }) {
  const { review } = useReview(route.params.reviewId);
  const { draft, status, error, editNotes, retrySave } = useNotesDraft(review);
  const countColor = draft.length >= MAX_NOTES_LENGTH ? 'accent' : 'textMuted';
  return (
    <Screen>
      <Header title={text.notes.title} subtitle={review.name} />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <View style={styles.editor}>
          {status === 'failed' && (
            <Notice
              tone="danger"
              message={describeError(error).message}
              actionTitle={text.common.tryAgain}
              onAction={retrySave}
            />
          )}
          <ThemedInput
            aria-label={text.notes.title}
            multiline
            autoFocus={draft === ''}
            maxLength={MAX_NOTES_LENGTH}
            placeholder={text.notes.placeholder}
            value={draft}
            onChangeText={editNotes}
            style={styles.input}
          />
          <View style={styles.statusLine}>
            <Icon size={16} {...STATUS_ICONS[status]} />
            <Text size="caption" color="textSecondary" style={styles.status}>
              {text.notes.statuses[status]}
            </Text>
            <Text size="caption" color={countColor} isNumeric>
              {text.notes.count(draft.length, MAX_NOTES_LENGTH)}
            </Text>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  editor: {
    flex: 1,
    width: '100%',
    maxWidth: 820,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  input: {
    flex: 1,
    padding: SPACING.lg,
    paddingTop: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.surface,
    ...TYPE_SCALE.heading,
    verticalAlign: 'top',
  },
  statusLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.xs,
  },
  status: { flex: 1 },
});
