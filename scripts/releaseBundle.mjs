import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const PLATFORMS = ['android', 'ios'];

/** Bundles index.js for release, and returns its path and the project-relative module paths in it. */
export function buildReleaseBundle(platform) {
  const outputDirectory = join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(outputDirectory, { recursive: true });
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': sourceMapPath,
    '--assets-dest': outputDirectory,
  };
  execFileSync('npx', ['react-native', 'bundle', ...Object.entries(options).flat()], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return { bundlePath, modulePaths: sources.map(source => relative(PROJECT_DIRECTORY, source)) };
}
