// Adds the service worker to an exported web build.
import { generateSW } from 'workbox-build';

await generateSW({
  globDirectory: 'dist/web',
  globPatterns: ['**/*'],
  // The default would skip the icon font, which is exported under assets/node_modules.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 2 ** 25,
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  navigateFallback: 'index.html',
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: 'dist/web/sw.js',
});
