import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { APP_PATH } from '../common/addresses.js';

const HASHED = '(_expo|assets)/';

/** Writes the service worker, which opens the app from its own copy and never sees data. */
export async function writeWorker(folder) {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    mode: 'production',
    sourcemap: false,
    inlineWorkboxRuntime: true,
    globDirectory: folder,
    globPatterns: ['index.html', 'favicon.ico', '_expo/**/*.js', 'assets/**'],
    // The defaults leave out libraries' assets, and a large script.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: new RegExp(`^${HASHED}`),
    navigateFallback: 'index.html',
    // A release takes over at once. Tabs that are still on another find its files set aside.
    skipWaiting: true,
    clientsClaim: true,
    importScripts: ['earlierReleases.js'],
    runtimeCaching: [
      {
        urlPattern: new RegExp(`${APP_PATH}/${HASHED}`),
        handler: 'CacheFirst',
        options: { cacheName: 'earlier-releases' },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
