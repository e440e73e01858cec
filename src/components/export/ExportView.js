import { useMemo } from 'react';
import { listContactFrames } from '../../core/export/contactFrames';
import {
  computeOutputSize,
  findExportBlocker,
  findHighestKeepPercent,
} from '../../core/review/output';
import { useServices } from '../../hooks/useAppState';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useExport } from '../../hooks/useExport';
import { describeError, text } from '../../i18n';
import { DetailView } from '../layout';
import { ListCard, ListRow } from '../ui';
import { ContactCapture } from './ContactCapture';
import { ExportFileList } from './ExportFileList';
import { BuildFooter, ProgressFooter, ShareFooter } from './ExportFooter';
import { ExportSummary } from './ExportSummary';

function getStatus({ isRunning, exportRecord }, blocker) {
  if (isRunning) {
    return 'building';
  }
  if (blocker) {
    return 'blocked';
  }
  return exportRecord ? 'built' : 'notBuilt';
}

function describeProblem({ review, source, blocker, serSize, error }) {
  if (blocker === 'noKeptFrames') {
    return text.export.noKeptFrames;
  }
  if (blocker === 'outputTooLarge') {
    return text.export.outputTooLarge(serSize, findHighestKeepPercent(source, review));
  }
  const description = error && describeError(error);
  return description && `${description.title}. ${description.message}`;
}

export function ExportView({ review, source, selection }) {
  const { exports, reviews } = useServices();
  const build = useExport(review.id);
  const [shareOriginal] = useExclusiveAction(anchor => reviews.shareOriginal(review.id, anchor));
  const [shareFile] = useExclusiveAction((fileName, anchor) =>
    exports.shareExportFile(review.id, fileName, anchor),
  );
  const frames = useMemo(() => listContactFrames(selection), [selection]);
  const blocker = findExportBlocker(source, review);
  const status = getStatus(build, blocker);
  useDoubleTapGuard(status);
  const serSize = computeOutputSize(source, review, review.keptCount);
  const gridProps = { review, source, frames };

  const originalRow = (
    <ListCard>
      <ListRow
        icon="archive-outline"
        title={text.common.shareOriginal}
        detail={text.common.unchangedFile(source.sizeBytes)}
        onPress={shareOriginal}
      />
    </ListCard>
  );
  const buildFooter = (
    <BuildFooter
      isBlocked={status === 'blocked'}
      problem={describeProblem({ review, source, blocker, serSize, error: build.error })}
      onBuild={build.buildExport}
    />
  );
  const footers = {
    notBuilt: buildFooter,
    blocked: buildFooter,
    building: <ProgressFooter progress={build.progress} onCancel={build.cancelTask} />,
    built: <ShareFooter reviewId={review.id} />,
  };

  return (
    <>
      {build.captureRequest && <ContactCapture request={build.captureRequest} {...gridProps} />}
      <DetailView
        picture={<ExportSummary status={status} {...gridProps} />}
        footer={footers[status]}
      >
        {status === 'blocked' && originalRow}
        <ExportFileList
          exportRecord={status === 'built' ? build.exportRecord : null}
          serSize={serSize}
          onShare={shareFile}
        />
        {status !== 'blocked' && originalRow}
      </DetailView>
    </>
  );
}
