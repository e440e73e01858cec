import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header, MessageView, Screen } from '../components/layout';
import { IconButton, Skeleton } from '../components/ui';
import { EXPORT_FILES } from '../constants/exportFiles';
import { useAdapters, useServices } from '../hooks/useAppState';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { useReview } from '../hooks/useReview';
import { text } from '../i18n';
import { COLORS, RADIUS, SPACING } from '../theme';

export function ReportScreen({ route }) {
  const { reviewId, path } = route.params;
  const { PdfViewer } = useAdapters();
  const { exports } = useServices();
  const { review } = useReview(reviewId);
  const [status, setStatus] = useState('loading');
  const fileName = EXPORT_FILES.report.name;
  const [shareReport] = useExclusiveAction(anchor =>
    exports.shareExportFile(reviewId, fileName, anchor),
  );
  return (
    <Screen>
      <Header title={text.export.reportTitle} subtitle={review.name}>
        <IconButton
          icon="share-outline"
          color="accent"
          label={text.export.shareFile(fileName)}
          onPress={shareReport}
        />
      </Header>
      {status === 'failed' ? (
        <MessageView title={text.export.reportFailed} message={text.export.reportFailedMessage} />
      ) : (
        <View style={styles.viewer}>
          <PdfViewer
            path={path}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={styles.viewer}
          />
          {status === 'loading' && <Skeleton style={styles.skeleton} />}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.background },
  skeleton: { position: 'absolute', inset: SPACING.lg, borderRadius: RADIUS.sm },
});
