import { getCaptureTime } from '../../core/ser/timestamps';
import { text } from '../../i18n';
import { formatCaptureTime, formatCount, formatPixelSize } from '../../utils/format';
import { ListCard, Section, ValueRow } from '../ui';

export function HeaderTable({ source }) {
  const labels = text.validation;
  const captureTime = getCaptureTime(source);
  const rows = [
    [labels.frameSize, formatPixelSize(source.width, source.height)],
    [labels.bitDepth, labels.bitDepthValue(source.bitDepth)],
    [labels.frames, formatCount(source.frameCount)],
    [labels.endianFlag, String(source.endianFlag)],
    [labels.timestamps, source.hasTimestamps && labels.present],
    [labels.captured, captureTime && formatCaptureTime(captureTime)],
    [labels.observer, source.observer],
    [labels.instrument, source.instrument],
    [labels.telescope, source.telescope],
  ];
  return (
    <Section title={labels.header}>
      <ListCard>
        {rows.map(([label, value]) => (
          <ValueRow
            key={label}
            label={label}
            value={value || labels.notRecorded}
            valueColor={value ? 'textPrimary' : 'textMuted'}
          />
        ))}
      </ListCard>
    </Section>
  );
}
