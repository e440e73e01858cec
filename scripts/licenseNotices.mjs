import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_DIRECTORY } from './releaseBundle.mjs';

export const LICENSES_PATH = join(PROJECT_DIRECTORY, 'assets/licenses.json');

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

const readText = (...segments) => readFileSync(join(PROJECT_DIRECTORY, ...segments), 'utf8');

/** Drops ruled lines and joins hard-wrapped ones, so that a phone can wrap the paragraphs itself. */
function unwrapParagraphs(text) {
  return text
    .replace(/^[-=]{4,}\r?$/gm, '')
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

function readPackageNotice(directory) {
  const { name, license } = JSON.parse(readText(directory, 'package.json'));
  const fileName = readdirSync(join(PROJECT_DIRECTORY, directory))
    .sort()
    .find(entry => /^licen[cs]e/i.test(entry));
  const notice = fileName
    ? readText(directory, fileName)
    : `Released under the ${license} license.`;
  return { name, license, notice: unwrapParagraphs(notice) };
}

/** Returns the content of licenses.json: the font, then each package among `modulePaths`. */
export function serializeNotices(modulePaths) {
  const directories = new Set(
    modulePaths.flatMap(path => path.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []),
  );
  const packageNotices = [...directories].sort().map(readPackageNotice);
  const noticesByName = new Map(packageNotices.map(notice => [notice.name, notice]));
  const fontNotice = {
    name: 'Inter',
    license: 'OFL-1.1',
    notice: unwrapParagraphs(readText('assets/fonts/OFL.txt')),
  };
  const notices = [...noticesByName.keys()].sort().map(name => noticesByName.get(name));
  return `${JSON.stringify([fontNotice, ...notices], null, 2)}\n`;
}
