import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const ACTION_TIMEOUT = 30000;

/** Warnings that libraries print about the browser, and that say nothing about the app. */
const LIBRARY_WARNINGS = [
  /\[Reanimated\] Reduced motion setting is enabled/,
  /props\.pointerEvents is deprecated/,
];

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is unset`,
    );
  }
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}

/** Opens the preview on a touch screen. `consoleProblems` collects the page's warnings and errors. */
export async function openPreview(
  browser,
  {
    width = 390,
    height = 844,
    purchase = 'unlocked',
    fontScale = 1,
    insets = {},
    ...contextOptions
  } = {},
) {
  const page = await browser.newPage({
    viewport: { width, height },
    hasTouch: true,
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  const consoleProblems = [];
  page.setDefaultTimeout(ACTION_TIMEOUT);
  page.on('pageerror', error => consoleProblems.push(error.message));
  page.on('console', message => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !LIBRARY_WARNINGS.some(pattern => pattern.test(message.text()))) {
      consoleProblems.push(message.text());
    }
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(`${process.env.PREVIEW_URL}?purchase=${purchase}&fontScale=${fontScale}`);
  return { page, consoleProblems };
}
