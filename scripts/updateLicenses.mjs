// Rewrites the About screen's license list from the packages in the release bundles.
import { writeFileSync } from 'node:fs';
import { LICENSES_PATH, serializeNotices } from './licenseNotices.mjs';
import { PLATFORMS, buildReleaseBundle } from './releaseBundle.mjs';

const modulePaths = PLATFORMS.flatMap(platform => buildReleaseBundle(platform).modulePaths);
writeFileSync(LICENSES_PATH, serializeNotices(modulePaths));
