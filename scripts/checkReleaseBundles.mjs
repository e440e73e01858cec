// Builds both release bundles, compiles them with hermesc, and checks what they contain.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LICENSES_PATH, serializeNotices } from './licenseNotices.mjs';
import { PLATFORMS, PROJECT_DIRECTORY, buildReleaseBundle } from './releaseBundle.mjs';

const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC_PATH = join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);

function checkBundle(platform) {
  const { bundlePath, modulePaths } = buildReleaseBundle(platform);
  assert.ok(modulePaths.includes('src/App.js'), `The ${platform} source map lacks src/App.js`);
  const devPaths = modulePaths.filter(path => path.startsWith('dev/'));
  assert.deepEqual(devPaths, [], `The ${platform} release bundle contains modules from dev/`);
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  console.log(`${platform}: ${modulePaths.length} modules compiled, none from dev/`);
  return modulePaths;
}

const modulePaths = PLATFORMS.flatMap(checkBundle);
assert.ok(
  readFileSync(LICENSES_PATH, 'utf8') === serializeNotices(modulePaths),
  'assets/licenses.json does not match the bundled packages; run `npm run licenses`',
);
