import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { preview } from 'vite';

const resolvePath = relativePath => fileURLToPath(new URL(relativePath, import.meta.url));

/** Bundles the preview once, with React's development warnings, and serves it on a free port. */
export default async function startPreview() {
  const configFile = resolvePath('../../dev/preview/vite.config.mjs');
  // A child process keeps Jest's module hooks away from Vite's Babel plugins.
  execFileSync(
    'npx',
    ['vite', 'build', '--config', configFile, '--mode', 'development', '--logLevel', 'error'],
    {
      env: { ...process.env, NODE_ENV: 'development' },
    },
  );
  globalThis.previewServer = await preview({ configFile, preview: { host: '127.0.0.1', port: 0 } });
  process.env.PREVIEW_URL = globalThis.previewServer.resolvedUrls.local[0];
}
