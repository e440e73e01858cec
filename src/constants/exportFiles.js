export const EXPORT_FILES = {
  ser: { name: 'Selected.ser', mimeType: 'application/octet-stream' },
  bestFrame: { name: 'best_frame.png', mimeType: 'image/png' },
  contact: { name: 'contact.png', mimeType: 'image/png' },
  report: { name: 'report.pdf', mimeType: 'application/pdf' },
  decisions: { name: 'decisions.csv', mimeType: 'text/csv' },
  review: { name: 'review.json', mimeType: 'application/json' },
  readme: { name: 'README.txt', mimeType: 'text/plain' },
  manifest: { name: 'SHA256SUMS.txt', mimeType: 'text/plain' },
};

/** contact.png has this size in pixels on every device. */
export const CONTACT_IMAGE_SIZE = { width: 900, height: 600 };
export const CONTACT_COLUMN_COUNT = 3;
export const CONTACT_FRAME_COUNT = 6;
