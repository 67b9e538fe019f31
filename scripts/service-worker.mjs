import { generateSW } from 'workbox-build';

/**
 * Lets the web app in `folder` open offline. The page comes from the server whenever that answers, so a new release
 * shows at the next load. The API's answers never pass through this cache.
 * @param {string} folder
 */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**'],
    swDest: `${folder}/service-worker.js`,
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    directoryIndex: null,
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkOnly',
        options: {
          precacheFallback: { fallbackURL: 'index.html' },
          // A network that hangs, or a proxy whose server is down, is as good as none.
          plugins: [
            {
              requestWillFetch: async ({ request }) => new Request(request, { signal: AbortSignal.timeout(3000) }),
              fetchDidSucceed: async ({ response }) =>
                response.status < 500 ? response : Promise.reject(new Error(response.statusText)),
            },
          ],
        },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
