import { formatBytes, formatCount, formatPercent, formatPixelSize } from '../utils/format';

// The text inside exported files.

const APP_NAME = 'Craterlet';
const BYTE_ORDERS = { little: 'Little-endian', big: 'Big-endian' };
const NOT_A_BACKUP = `It is not a backup, and ${APP_NAME} cannot import it.`;

const longDateFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

const formatFrames = count => `${formatCount(count)} ${count === 1 ? 'frame' : 'frames'}`;
const formatRegion = ({ x, y, w, h }) => `${formatPixelSize(w, h)} at x ${x}, y ${y}`;

function formatByteOrderSection({ review, endianFlag }) {
  if (review.byteOrder === null) {
    return `Each pixel is one byte, so byte order does not matter. The header's
endian flag is ${endianFlag}.`;
  }
  return `The pixels are ${BYTE_ORDERS[review.byteOrder].toLowerCase()}, as confirmed in the review, and the
header's endian flag is ${endianFlag}.`;
}

function formatReadme(plan) {
  const { review, source, keptIndices, outputRegion } = plan;
  return `${APP_NAME} export: ${review.name}

Original:  ${source.fileName}
Kept:      ${formatCount(keptIndices.length)} of ${formatFrames(source.frameCount)}
Frames:    ${formatPixelSize(outputRegion.w, outputRegion.h)}, ${source.bitDepth}-bit monochrome
Crop:      ${review.cropExport ? formatRegion(outputRegion) : 'none'}
Exported:  ${plan.createdAt.toISOString()}


FILES

Selected.ser    The kept frames in their original order, pixels unchanged,
                ${review.includeTimestamps ? 'with' : 'without'} timestamps. Open this in your stacking program.
best_frame.png  The frame with the highest detail score, kept or not.
contact.png     The top kept frames by rank, up to six.
report.pdf      A two-page summary of the capture and the review.
decisions.csv   Every frame of the original, with its timestamp, score,
                relative detail, rank, whether it was kept, and whether you
                decided that yourself. Frame numbers start at 0. Timestamps
                count 100 ns ticks from 1 January of the year 1.
review.json     The settings and the full notes, for reference.
                ${NOT_A_BACKUP}
README.txt      This file.
SHA256SUMS.txt  A checksum of each other file. To check them, run
                "sha256sum -c SHA256SUMS.txt", or on a Mac
                "shasum -a 256 -c SHA256SUMS.txt".


BYTE ORDER

${formatByteOrderSection(plan)}

${APP_NAME} writes 0 for little-endian and 1 for big-endian. For 16-bit
files, programs disagree about this flag:

- Siril and SER Player read it as written.
- FFmpeg reads it inverted.
- PlanetarySystemStacker ignores it and assumes little-endian.

If the frames look like static, the program has the byte order wrong.


PREVIEWS AND SCORES

The PNG and PDF images are 8-bit, unstretched previews, not masters.
The detail score is only a guide: noise, exposure, content and sampling
affect it. Nothing was aligned, stacked or sharpened. Keep your original.
`;
}

export const exportText = {
  appName: APP_NAME,
  language: 'en',
  byteOrders: BYTE_ORDERS,
  fallbackZipName: `${APP_NAME} export`,
  reviewNotice: `This file records the settings of a review. ${NOT_A_BACKUP}`,
  formatReadme,
  report: {
    formatByline: date => `Frame review · ${longDateFormat.format(date)}`,
    formatSampleName: fileName => `${fileName} · synthetic sample, not a real capture`,

    formatKeptLabel: frameCount => `Kept of ${formatFrames(frameCount)}`,
    manualDecisions: 'Manual decisions',
    lowestKeptDetail: 'Lowest detail kept',
    outputSize: 'Selected.ser',

    bestFrame: 'Best frame',
    formatBestFrame: (index, isKept) => `Frame ${index} · rank 1 · ${isKept ? 'kept' : 'not kept'}`,

    capture: 'Capture',
    captureTime: 'Captured',
    frameFormat: 'Frames',
    formatFrameFormat: ({ width, height, bitDepth }) =>
      `${formatPixelSize(width, height)} · ${bitDepth}-bit mono`,
    sourceSize: 'Original',
    formatSourceSize: ({ frameCount, sizeBytes }) =>
      `${formatFrames(frameCount)} · ${formatBytes(sizeBytes)}`,
    telescope: 'Telescope',
    instrument: 'Instrument',
    observer: 'Observer',
    notRecorded: 'Not recorded',

    settings: 'Settings',
    keepPercent: 'Keep',
    formatKeepPercent: keepPercent => `Top ${keepPercent}% by detail score`,
    region: 'Scoring region',
    fullFrame: 'Full frame',
    formatRegion,
    reduceNoise: 'Reduce noise',
    crop: 'Crop to region',
    on: 'On',
    off: 'Off',
    timestamps: 'Timestamps',
    included: 'Included',
    omitted: 'Left out',
    byteOrder: 'Byte order',
    noByteOrder: 'One byte per pixel',

    notes: 'Notes',
    noNotes: 'No notes.',
    notesTruncated: 'The notes continue in review.json, which holds them in full.',

    contact: 'Top kept frames',
    formatContactFrames: indices =>
      indices.length === 1 ? `Frame ${indices[0]}` : `By rank: frames ${indices.join(', ')}`,
    chart: 'Detail through the capture',
    formatChartKey: lowestDetail =>
      `Amber is kept · the scale starts at the lowest frame, ${formatPercent(lowestDetail)} of the best`,
    formatFrame: index => `Frame ${index}`,
    keptFrames: 'Kept frames',
    formatKeptCaption: count => `${formatFrames(count)} · numbered from 0, as in the original`,
    formatOmittedFrames: count => `… and ${formatCount(count)} more. decisions.csv lists them all.`,

    previewNotice: 'Previews are 8-bit and unstretched. Selected.ser holds the original pixels.',
    scoreNotice:
      'The detail score is only a guide: noise, exposure, content and sampling affect it.',
    formatPlaceholderNotice: placeholder =>
      `${placeholder} stands for a character that this report cannot print. review.json has the exact text.`,
    formatPageNumber: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
  },
};
