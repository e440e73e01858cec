import sanitizeFileName from 'sanitize-filename';
import { exportText } from '../../i18n/exportText';

// An unpaired surrogate has no UTF-8 form, and a direction control can disguise the extension.
const UNSAFE_CHARACTER = /^[\uD800-\uDFFF\u202A-\u202E\u2066-\u2069\u007F]$/;
// A leading dot hides a file, and commands read a leading hyphen as an option.
const UNSAFE_PREFIX = /^[.\s-]+/;
const ONLY_REPLACEMENTS = /^[_\s]*$/;

/** Returns a name that is valid on Android, iOS, Windows, macOS and Linux. */
export function getZipName(reviewName) {
  const characters = Array.from(reviewName, character => character.replace(UNSAFE_CHARACTER, '_'));
  const baseName = sanitizeFileName(characters.join('').replace(UNSAFE_PREFIX, ''), {
    replacement: '_',
  });
  return `${ONLY_REPLACEMENTS.test(baseName) ? exportText.fallbackZipName : baseName}.zip`;
}
