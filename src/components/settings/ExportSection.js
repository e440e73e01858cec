import { isFullRegion } from '../../core/region/region';
import {
  computeOutputSize,
  findHighestKeepPercent,
  isOutputTooLarge,
} from '../../core/review/output';
import { computeKeepCount } from '../../core/scoring/selection';
import { text } from '../../i18n';
import { formatBytes } from '../../utils/format';
import { ListCard, Notice, Section, SwitchRow, ValueRow } from '../ui';

export function ExportSection({
  review,
  source,
  form: { settings, resetsDecisions, updateSettings },
}) {
  const labels = text.settings;
  const keptCount = resetsDecisions
    ? computeKeepCount(source.frameCount, settings.keepPercent)
    : review.keptCount;
  const computeSize = cropExport =>
    computeOutputSize(source, { ...settings, cropExport }, keptCount);
  const outputSize = computeSize(settings.cropExport);
  const isTooLarge = isOutputTooLarge(outputSize);
  return (
    <Section title={labels.export}>
      <ListCard>
        <SwitchRow
          title={labels.crop}
          detail={
            isFullRegion(settings.region, source)
              ? labels.cropFullFrame
              : labels.cropSaving(computeSize(true), computeSize(false))
          }
          isOn={settings.cropExport}
          onChange={cropExport => updateSettings({ cropExport })}
        />
        <SwitchRow
          title={labels.timestamps}
          detail={source.hasTimestamps ? labels.timestampsDetail : labels.noTimestamps}
          isOn={settings.includeTimestamps}
          disabled={!source.hasTimestamps}
          onChange={includeTimestamps => updateSettings({ includeTimestamps })}
        />
        <ValueRow
          label={labels.outputSize}
          value={formatBytes(outputSize, { roundsUp: isTooLarge })}
          valueColor={isTooLarge ? 'danger' : 'textPrimary'}
        />
      </ListCard>
      {isTooLarge && (
        <Notice tone="danger" message={labels.tooLarge(findHighestKeepPercent(source, settings))} />
      )}
    </Section>
  );
}
